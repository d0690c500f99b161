import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BirdAvatar } from '@/components/BirdAvatar';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SIZE } from '@/constants/layout';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { useBird, useBirds } from '@/hooks/useBirds';

import { SettingBlock } from './SettingBlock';
import { useChangeSettings } from './useChangeSettings';

export function WidgetBirdRow(): ReactNode {
    const { t } = useWords();
    const birds = useBirds();
    const widgetBird = useBird(useSettings().widgetBirdId ?? undefined);
    const change = useChangeSettings();
    const [open, setOpen] = useState(false);
    const choose = (widgetBirdId: string | null): void => {
        setOpen(false);
        change({ widgetBirdId });
    };

    return (
        <>
            <ListRow
                icon="grid-outline"
                label={t('settings.widgetBird')}
                detail={widgetBird?.name ?? t('settings.diaryBird')}
                onPress={() => setOpen(true)}
                testID="open-widget-bird"
            />
            {open && (
                <Sheet title={t('settings.widgetBird')} onClose={() => setOpen(false)}>
                    <View role="radiogroup" aria-label={t('settings.widgetBird')}>
                        <ListRow label={t('settings.diaryBird')} chosen={!widgetBird} onPress={() => choose(null)} />
                        {birds.map((bird) => (
                            <ListRow
                                key={bird.id}
                                label={bird.name}
                                detail={bird.archived ? t('birds.archived') : undefined}
                                picture={<BirdAvatar bird={bird} size={SIZE.target} />}
                                chosen={bird === widgetBird}
                                onPress={() => choose(bird.id)}
                                testID="widget-bird"
                            />
                        ))}
                    </View>
                    <SettingBlock last>
                        <Notice text={t('settings.widgetHint')} />
                    </SettingBlock>
                </Sheet>
            )}
        </>
    );
}
