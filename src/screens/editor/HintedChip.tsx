import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface HintedChipProps {
    name: string;
    hint: string;
    chosen: boolean;
    statusFill: string;
    onPress: () => void;
    testID: string;
}

/** A chip with a line on what to look for. */
export function HintedChip({ name, hint, chosen, statusFill, ...rest }: HintedChipProps): ReactNode {
    const { colors } = useTheme();
    const color = chosen ? colors.ink : colors.text;
    return (
        <Raised
            {...rest}
            role="checkbox"
            aria-checked={chosen}
            label={`${name}: ${hint}`}
            sunk={chosen}
            fill={chosen ? statusFill : colors.field}
            faceStyle={styles.face}
        >
            <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
            <View style={styles.words}>
                <AppText bold lowered color={color}>
                    {name}
                </AppText>
                <AppText size="caption" color={color}>
                    {hint}
                </AppText>
            </View>
        </Raised>
    );
}

const styles = StyleSheet.create({
    face: { flexDirection: 'row', gap: SPACE.tight, paddingHorizontal: 10, paddingVertical: 6 },
    words: { flex: 1 },
});
