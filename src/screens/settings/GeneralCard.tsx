import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Segments } from '@/components/Segments';
import { WEIGHT_UNITS } from '@/constants/settings';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';

import { LanguageRow } from './LanguageRow';
import { ReminderRows } from './ReminderRows';
import { SettingBlock } from './SettingBlock';
import { useChangeSettings } from './useChangeSettings';
import { WidgetBirdRow } from './WidgetBirdRow';

export function GeneralCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const change = useChangeSettings();
    return (
        <Card flush title={t('settings.general')}>
            <LanguageRow />
            <WidgetBirdRow />
            <ReminderRows />
            <SettingBlock last label={t('settings.weightDisplay')}>
                <Segments
                    label={t('settings.weightDisplay')}
                    segments={WEIGHT_UNITS.map((value) => ({
                        value,
                        label: t(`settings.weightUnits.${value}`),
                        testID: `unit-${value}`,
                    }))}
                    value={settings.weightUnit}
                    onChange={(weightUnit) => change({ weightUnit })}
                />
            </SettingBlock>
        </Card>
    );
}
