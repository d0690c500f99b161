import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';

import { Directed } from '@/components/Directed';
import { ErrorState } from '@/components/States';
import { SIZE } from '@/constants/layout';
import { ThemeContext } from '@/context/ThemeContext';
import { useLanguagePack, WordsContext } from '@/context/WordsContext';
import { ENGLISH_PACK } from '@/locales';
import { getCurrentDay } from '@/services/device/clock';
import { phoneLanguage } from '@/services/device/phoneLanguage';
import { DiaryFault } from '@/utils/diaryFault';
import { buildTheme } from '@/utils/theme';
import { createWords } from '@/utils/words';

interface StartupFailureScreenProps {
    error: unknown;
    onRetry: () => void;
}

/** The settings are in the diary that would not open, so this follows the phone's language and appearance. */
export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactNode {
    const pack = useLanguagePack(phoneLanguage(), ENGLISH_PACK);
    const dark = useColorScheme() === 'dark';
    const words = useMemo(() => createWords(pack, 'auto', getCurrentDay()), [pack]);
    const theme = useMemo(() => buildTheme('blue', dark, pack.language), [dark, pack]);
    const message =
        error instanceof DiaryFault
            ? words.t(`failure.${error.reason}`)
            : `${words.t('failure.unreadable')}\n\n${String(error)}`;
    return (
        <WordsContext value={words}>
            <ThemeContext value={theme}>
                <Directed style={{ backgroundColor: theme.colors.page }} testID="startup-failure">
                    <ScrollView contentContainerStyle={styles.page}>
                        <ErrorState
                            error={error}
                            onRetry={onRetry}
                            title={words.t('failure.diaryTitle')}
                            message={message}
                        />
                    </ScrollView>
                </Directed>
            </ThemeContext>
        </WordsContext>
    );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, paddingVertical: SIZE.control } });
