import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

interface SettingBlockProps {
    label?: string;
    last?: boolean;
    children: ReactNode;
}

/** Sits among a flush card's rows, for a control that needs the card's whole width. */
export function SettingBlock({ label, last, children }: SettingBlockProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.block, !last && styles.ruled]}>
            {label !== undefined && <AppText bold>{label}</AppText>}
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    block: { gap: SPACE.tight, paddingHorizontal: SPACE.inset, paddingVertical: SPACE.fields },
    ruled: { borderBottomColor: colors.rule, borderBottomWidth: 1 },
}));
