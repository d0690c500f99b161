import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen, ScreenScroll } from '@/components/Screen';
import { useWords } from '@/context/WordsContext';
import { isGalleryConfigured } from '@/services/gallery/config';

import { BackupRows } from './BackupRows';
import { GalleryCard } from './GalleryCard';
import { GeneralCard } from './GeneralCard';
import { ImportRow } from './ImportRow';
import { LookCard } from './LookCard';

export function SettingsScreen(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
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
                {isGalleryConfigured() && <GalleryCard />}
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
