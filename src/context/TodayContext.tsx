import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { getCurrentDay } from '@/services/device/clock';
import type { Day } from '@/types/diary';

import { useRequired } from './useRequired';

const MIDNIGHT_CHECK_MS = 30_000;

const TodayContext = createContext<Day | null>(null);

interface TodayProviderProps {
    initial: Day;
    children: ReactNode;
}

export function TodayProvider({ initial, children }: TodayProviderProps): ReactNode {
    const [today, setToday] = useState(initial);
    useEffect(() => {
        const refresh = (): void => setToday(getCurrentDay());
        const timer = setInterval(refresh, MIDNIGHT_CHECK_MS);
        const subscription = AppState.addEventListener('change', refresh);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);
    return <TodayContext value={today}>{children}</TodayContext>;
}

export const useToday = (): Day => useRequired(TodayContext);
