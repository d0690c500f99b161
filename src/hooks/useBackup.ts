import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { pickFile } from '@/services/device/filePicker';
import { isBackupDue } from '@/services/diary/backupDue';

import { DIARY_KEY } from './queryClient';
import { useSingleRun } from './useSingleRun';

export function useBackupDue(): boolean {
    const { lastBackupAt } = useSettings();
    const today = useToday();
    const queryKey = [DIARY_KEY, 'backupDue', lastBackupAt, today];
    return useQuery({ queryKey, queryFn: () => isBackupDue(lastBackupAt, today) }).data ?? false;
}

/** Asks for a file, and opens Restore on it. */
export function usePickBackup(): () => void {
    const navigation = useNavigation();
    const { run } = useSingleRun(async () => {
        const file = await pickFile();
        if (file) navigation.navigate('Restore', { file });
    });
    return () => void run();
}
