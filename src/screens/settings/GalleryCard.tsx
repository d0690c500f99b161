import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';

import { DeleteGalleryDataRow } from './DeleteGalleryDataRow';
import { useChangeSettings } from './useChangeSettings';

export function GalleryCard(): ReactNode {
    const { t } = useWords();
    const settings = useSettings();
    const change = useChangeSettings();
    return (
        <Card flush title={t('tabs.Gallery')}>
            <SwitchRow
                icon="cloud-upload-outline"
                label={t('settings.autoShare')}
                detail={t('settings.autoShareHint')}
                value={settings.autoShare}
                onChange={(autoShare) => change({ autoShare })}
                testID="auto-share"
            />
            <DeleteGalleryDataRow last />
        </Card>
    );
}
