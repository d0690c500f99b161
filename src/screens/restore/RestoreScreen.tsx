import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScroll } from '@/components/Screen';
import { SPACE } from '@/constants/layout';
import { useMessages } from '@/context/MessageContext';
import { useSettingsActions } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { usePickFile } from '@/hooks/usePickFile';
import type { Watcher } from '@/services/backup/progress';
import { inspectBackup, type InspectedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { discardPickedFile } from '@/services/device/filePicker';
import { loadSettings } from '@/services/diary/settings';
import { askReminderPermission } from '@/services/reminder/reminder';
import type { StackProps } from '@/types/routes';

import { BackupContents } from './BackupContents';
import { Job } from './Job';

export function RestoreScreen({ navigation, route }: StackProps<'Restore'>): ReactNode {
    const { file } = route.params;
    const { t } = useWords();
    const { toast, showFailure } = useMessages();
    const { reloadSettings } = useSettingsActions();
    const [agreedTo, setAgreedTo] = useState<InspectedBackup | null>(null);
    const onFailure = { failureTitle: t('restore.failed'), pickFileProps: usePickFile('Restore') };
    useEffect(() => () => discardPickedFile(file.uri), [file]);

    const restore = async (backup: InspectedBackup, watcher: Watcher): Promise<void> => {
        await restoreBackup(backup, watcher);
        // Notification permission is per device, so a restored `reminderTime` has to request it.
        if ((await loadSettings()).reminderTime) await askReminderPermission(t).catch(showFailure);
        await reloadSettings();
        toast(t('restore.done'));
        if (!watcher.signal.aborted) navigation.popTo('Tabs', { screen: 'Diary' });
    };

    const offer = (backup: InspectedBackup): ReactNode =>
        agreedTo === backup ? (
            <Job {...onFailure} work={(watcher) => restore(backup, watcher)}>
                {() => null}
            </Job>
        ) : (
            <>
                <BackupContents backup={backup} />
                <Notice icon="shield-checkmark-outline" text={t('restore.merges')} />
                <Notice icon="images-outline" text={t('restore.gallery')} />
                <View style={styles.actions}>
                    <Button label={t('restore.run')} onPress={() => setAgreedTo(backup)} testID="confirm-yes" />
                    <Button kind="plain" label={t('common.cancel')} onPress={navigation.goBack} testID="confirm-no" />
                </View>
            </>
        );

    return (
        <Screen inner title={t('restore.title')}>
            <ScreenScroll form>
                <Job key={file.uri} {...onFailure} work={(watcher) => inspectBackup(file, watcher)}>
                    {offer}
                </Job>
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.tight } });
