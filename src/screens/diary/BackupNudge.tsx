import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { useBackupDue } from '@/hooks/useBackupDue';

export function BackupNudge(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    if (!useBackupDue()) return null;
    return (
        <Tappable
            label={t('backup.nudge')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
            style={styles.line}
            testID="backup-nudge"
        >
            <Icon name="archive-outline" size={18} />
            <AppText size="caption">{t('backup.nudge')}</AppText>
            <Icon name="chevron-forward" size={16} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.tight },
});
