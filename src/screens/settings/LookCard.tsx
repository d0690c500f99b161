import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Segments } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';
import { APPEARANCES } from '@/constants/settings';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';

import { SettingBlock } from './SettingBlock';
import { Swatches } from './Swatches';
import { useChangeSettings } from './useChangeSettings';

export function LookCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const change = useChangeSettings();
    return (
        <Card flush title={t('settings.look')}>
            <SettingBlock label={t('settings.themeColor')}>
                <Swatches value={settings.themeColor} onChange={(themeColor) => change({ themeColor })} />
            </SettingBlock>
            <SettingBlock label={t('settings.appearance')}>
                <Segments
                    label={t('settings.appearance')}
                    segments={APPEARANCES.map((value) => ({
                        value,
                        label: t(`settings.appearances.${value}`),
                        testID: `appearance-${value}`,
                    }))}
                    value={settings.appearance}
                    onChange={(appearance) => change({ appearance })}
                />
            </SettingBlock>
            <SwitchRow
                last
                label={t('settings.gradient')}
                value={settings.gradient}
                onChange={(gradient) => change({ gradient })}
                testID="gradient"
            />
        </Card>
    );
}
