import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { usePickFile } from '@/hooks/usePickFile';
import { dayOf } from '@/utils/days';

export function BackupRows({ last }: Pick<ListRowProps, 'last'>): ReactNode {
    const { t, day } = useWords();
    const navigation = useNavigation();
    const { lastBackupAt } = useSettings();
    const pickFileProps = usePickFile('Restore');
    return (
        <>
            <ListRow
                icon="archive-outline"
                label={t('backup.title')}
                detail={
                    lastBackupAt ? t('backup.last', { day: day(dayOf(new Date(lastBackupAt))) }) : t('backup.never')
                }
                onPress={() => navigation.navigate('Backup')}
                testID="backup-run"
            />
            <ListRow
                last={last}
                icon="refresh-outline"
                label={t('restore.title')}
                {...pickFileProps}
                testID="restore-pick"
            />
        </>
    );
}
