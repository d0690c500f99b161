import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/States';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

interface ProgressProps {
    share: number;
}

export function Progress({ share }: ProgressProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const percent = Math.floor(share * 100);
    return (
        <EmptyState
            title={t('units.percent', { value: percent })}
            message={t('backup.working')}
            testID="backup-progress"
        >
            <View
                accessible
                role="progressbar"
                aria-label={t('common.loading')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={styles.track}
            >
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
        </EmptyState>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    track: {
        alignSelf: 'stretch',
        height: 20,
        overflow: 'hidden',
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.round,
    },
    fill: { height: '100%', backgroundColor: colors.accent },
}));
