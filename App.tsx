import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/CrashGuard';
import { Directed } from '@/components/Directed';
import { MessageHost } from '@/components/MessageHost';
import { PhoneFollowers } from '@/components/PhoneFollowers';
import { SettingsProvider } from '@/context/SettingsContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { TodayProvider } from '@/context/TodayContext';
import { WordsProvider } from '@/context/WordsContext';
import { createQueryClient } from '@/hooks/queryClient';
import { useStartup } from '@/hooks/useStartup';
import { useUploadRunner } from '@/hooks/useUploadRunner';
import { AppNavigator } from '@/navigation/AppNavigator';
import { StartupFailureScreen } from '@/screens/startup/StartupFailureScreen';
import type { Startup } from '@/services/startup';

export function App(): ReactNode {
    const [queryClient] = useState(createQueryClient);
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <QueryClientProvider client={queryClient}>
                <Launch />
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}

function Launch(): ReactNode {
    const { data: startup, dataUpdatedAt, error, isPending, refetch } = useStartup();
    useEffect(() => {
        if (!isPending) hideSplash();
    }, [isPending]);

    const failure = (cause: unknown): ReactNode => (
        <StartupFailureScreen error={cause} onRetry={() => void refetch()} />
    );
    if (error) return failure(error);
    if (!startup) return null;
    return (
        <CrashGuard key={dataUpdatedAt} fallback={failure}>
            <SettingsProvider initial={startup.settings}>
                <TodayProvider initial={startup.today}>
                    <WordsProvider initial={startup.pack}>
                        <ThemeProvider>
                            <Shell draft={startup.draft} />
                        </ThemeProvider>
                    </WordsProvider>
                </TodayProvider>
            </SettingsProvider>
        </CrashGuard>
    );
}

function Shell({ draft }: Pick<Startup, 'draft'>): ReactNode {
    const { dark } = useTheme();
    useUploadRunner();
    return (
        <Directed>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <PhoneFollowers />
            <MessageHost>
                <AppNavigator draft={draft} />
            </MessageHost>
        </Directed>
    );
}
