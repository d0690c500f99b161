import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useWords } from '@/context/WordsContext';
import { askReminderPermission, isReminderAllowed } from '@/services/reminder/reminder';

import { useSingleRun } from './useSingleRun';

const queryKey = ['reminderAllowed'];

interface ReminderPermission {
    /** The reminder is on, and the phone will not show it. */
    refused: boolean;
    request: () => Promise<void>;
}

export function useReminderPermission(reminderOn: boolean): ReminderPermission {
    const client = useQueryClient();
    const { t } = useWords();
    const { data: allowed, refetch } = useQuery({
        queryKey,
        queryFn: isReminderAllowed,
        enabled: reminderOn,
        staleTime: 0,
    });
    const { run: request, running: asking } = useSingleRun(async () => {
        await askReminderPermission(t);
        // A first check that began before the answer would otherwise be taken for this one.
        await client.cancelQueries({ queryKey });
        await refetch();
    });

    // The keeper may be coming back from the phone's settings.
    useEffect(() => {
        if (!reminderOn) return;
        const subscription = AppState.addEventListener('change', () => void refetch());
        return () => subscription.remove();
    }, [reminderOn, refetch]);

    return { refused: reminderOn && allowed === false && !asking, request };
}
