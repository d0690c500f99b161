import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { phoneLanguage } from '@/services/device/phoneLanguage';

import { useChangeSettings } from './useChangeSettings';

export function LanguageRow(): ReactNode {
    const { t } = useWords();
    const { locale } = useSettings();
    const change = useChangeSettings();
    const [open, setOpen] = useState(false);
    const choose = (language: Language | null): void => {
        setOpen(false);
        change({ locale: language });
    };

    return (
        <>
            <ListRow
                icon="language-outline"
                label={t('settings.language')}
                detail={LANGUAGE_NAMES[locale ?? phoneLanguage()]}
                onPress={() => setOpen(true)}
                testID="open-language"
            />
            {open && (
                <Sheet title={t('settings.language')} onClose={() => setOpen(false)}>
                    <View role="radiogroup" aria-label={t('settings.language')}>
                        <ListRow
                            label={t('settings.deviceLanguage')}
                            detail={LANGUAGE_NAMES[phoneLanguage()]}
                            chosen={locale === null}
                            onPress={() => choose(null)}
                            testID="device-language"
                        />
                        {LANGUAGES.map((language, index) => (
                            <ListRow
                                key={language}
                                label={LANGUAGE_NAMES[language]}
                                accessibilityLanguage={language}
                                chosen={language === locale}
                                last={index === LANGUAGES.length - 1}
                                onPress={() => choose(language)}
                                testID={`language-${language}`}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}
