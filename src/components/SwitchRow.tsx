import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { MOTION_MS, OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useGlide } from '@/hooks/useGlide';

import { ListRow, type ListRowProps } from './ListRow';

const KNOB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'chosen'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactNode {
    const styles = useStyles();
    const travel = useTheme().isRtl ? -KNOB_TRAVEL : KNOB_TRAVEL;
    const translateX = useGlide(value ? travel : 0, MOTION_MS.sink);
    return (
        <ListRow
            {...rest}
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View style={[styles.track, value && styles.trackOn]}>
                    <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
                </View>
            }
        />
    );
}

const useStyles = themedStyles(({ colors }) => {
    const outlined = { borderColor: colors.outline, borderWidth: OUTLINE.control, borderRadius: RADIUS.round };
    return {
        track: { ...outlined, width: 30 + KNOB_TRAVEL, padding: 2, backgroundColor: colors.field },
        trackOn: { backgroundColor: colors.accent },
        knob: { ...outlined, width: 22, height: 22, backgroundColor: colors.card },
    };
});
