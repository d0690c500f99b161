import { useQuery } from '@tanstack/react-query';

import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { isBackupDue } from '@/services/diary/backupDue';

import { DIARY_KEY } from './queryClient';

export function useBackupDue(): boolean {
    const { lastBackupAt } = useSettings();
    const today = useToday();
    const queryKey = [DIARY_KEY, 'backupDue', lastBackupAt, today];
    return useQuery({ queryKey, queryFn: () => isBackupDue(lastBackupAt, today) }).data ?? false;
}
