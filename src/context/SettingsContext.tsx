import { createContext, useMemo, useState, type ReactNode } from 'react';

import { loadSettings, saveSettings } from '@/services/diary/settings';
import type { Settings } from '@/types/settings';

import { useRequired } from './useRequired';

interface SettingsActions {
    /** Applies at once. If it cannot be stored, it is undone and the promise rejects. */
    changeSettings: (changes: Partial<Settings>) => Promise<void>;
    /** For after something else wrote the settings row, such as a restore. */
    reloadSettings: () => Promise<void>;
}

const SettingsContext = createContext<Settings | null>(null);
const ActionsContext = createContext<SettingsActions | null>(null);

interface SettingsProviderProps {
    initial: Settings;
    children: ReactNode;
}

export function SettingsProvider({ initial, children }: SettingsProviderProps): ReactNode {
    const [settings, setSettings] = useState(initial);
    const actions = useMemo((): SettingsActions => {
        const reloadSettings = async (): Promise<void> => setSettings(await loadSettings());
        const changeSettings = async (changes: Partial<Settings>): Promise<void> => {
            setSettings((current) => ({ ...current, ...changes }));
            try {
                await saveSettings(changes);
            } catch (error) {
                await reloadSettings();
                throw error;
            }
        };
        return { changeSettings, reloadSettings };
    }, []);

    return (
        <ActionsContext value={actions}>
            <SettingsContext value={settings}>{children}</SettingsContext>
        </ActionsContext>
    );
}

export const useSettings = (): Settings => useRequired(SettingsContext);
export const useSettingsActions = (): SettingsActions => useRequired(ActionsContext);
