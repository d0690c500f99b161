import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen, ScreenScroll } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';

import { BackupRows } from './BackupRows';
import { DeleteGalleryDataRow } from './DeleteGalleryDataRow';
import { GeneralCard } from './GeneralCard';
import { ImportRow } from './ImportRow';
import { LookCard } from './LookCard';
import { useChangeSettings } from './useChangeSettings';

export function SettingsScreen(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const settings = useSettings();
    const change = useChangeSettings();
    return (
        <Screen title={t('tabs.Settings')} testID="settings">
            <ScreenScroll>
                <LookCard />
                <GeneralCard />
                <Card flush title={t('settings.data')}>
                    <BackupRows />
                    <ListRow
                        icon="share-outline"
                        label={t('common.export')}
                        onPress={() => navigation.navigate('Export')}
                        testID="open-export"
                    />
                    <ImportRow last />
                </Card>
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
                <Card title={t('settings.privacy')}>
                    <AppText>{t('settings.privacyDiary')}</AppText>
                    <AppText>{t('settings.privacyGallery')}</AppText>
                </Card>
                <AppText centered size="caption" testID="version">
                    {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
                </AppText>
            </ScreenScroll>
        </Screen>
    );
}
