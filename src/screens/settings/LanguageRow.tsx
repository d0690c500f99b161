import type { ReactNode } from 'react';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { phoneLanguage } from '@/services/device/phoneLanguage';

import { OptionRow } from './OptionRow';
import { useChangeSettings } from './useChangeSettings';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
    accessibilityLanguage: value,
    testID: `language-${value}`,
}));

export function LanguageRow(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const change = useChangeSettings();
    const followDevice = {
        value: null,
        label: t('settings.deviceLanguage'),
        detail: LANGUAGE_NAMES[phoneLanguage()],
        testID: 'device-language',
    };
    return (
        <OptionRow<Language | null>
            icon="language-outline"
            label={t('settings.language')}
            options={[followDevice, ...LANGUAGE_OPTIONS]}
            value={settings.locale}
            onChange={(locale) => change({ locale })}
            testID="open-language"
        />
    );
}
