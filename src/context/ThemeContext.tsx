import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { dressSystem } from '@/services/device/systemLook';
import type { Theme } from '@/types/theme';
import { buildTheme } from '@/utils/theme';

import { useSettings } from './SettingsContext';
import { useRequired } from './useRequired';
import { useWords } from './WordsContext';

export const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
    children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
    const { themeColor, appearance } = useSettings();
    const { language } = useWords();
    const systemScheme = useColorScheme();
    const dark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    const theme = useMemo(() => buildTheme(themeColor, dark, language), [themeColor, dark, language]);
    useEffect(() => dressSystem({ theme, appearance, language }), [theme, appearance, language]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useRequired(ThemeContext);

/** Makes a hook for a style sheet that is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (theme: Theme) => Styles,
): () => Styles {
    const sheets = new WeakMap<Theme, Styles>();
    return function useStyles(): Styles {
        const theme = useTheme();
        const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
        sheets.set(theme, sheet);
        return sheet;
    };
}
