import type { ReactNode } from 'react';

import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import type { VerdictLevel } from '@/types/warnings';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const ICONS: Record<VerdictLevel, IconName> = { watch: 'eye', vet: 'warning', urgent: 'medkit' };

interface VerdictBadgeProps {
    level: VerdictLevel;
}

/** Decorative: put the level in words beside it. */
export function VerdictBadge({ level }: VerdictBadgeProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Row style={[styles.badge, { backgroundColor: level === 'watch' ? colors.fair : colors.poor }]}>
            <Icon name={ICONS[level]} size={18} color={colors.ink} />
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    badge: {
        width: 32,
        height: 32,
        justifyContent: 'center',
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.round,
    },
}));
