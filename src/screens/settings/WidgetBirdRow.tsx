import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { birdOptions } from '@/components/OptionSheet';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';

import { OptionRow } from './OptionRow';
import { SettingBlock } from './SettingBlock';
import { useChangeSettings } from './useChangeSettings';

export function WidgetBirdRow(): ReactNode {
    const { t } = useWords();
    const birds = useBirds();
    const settings = useSettings();
    const change = useChangeSettings();
    return (
        <OptionRow<string | null>
            icon="apps-outline"
            label={t('settings.widgetBird')}
            options={[{ value: null, label: t('settings.diaryBird') }, ...birdOptions(birds, t)]}
            value={birds.find(({ id }) => id === settings.widgetBirdId)?.id ?? null}
            onChange={(widgetBirdId) => change({ widgetBirdId })}
            testID="open-widget-bird"
        >
            <SettingBlock last>
                <Notice text={t('settings.widgetHint')} />
            </SettingBlock>
        </OptionRow>
    );
}
