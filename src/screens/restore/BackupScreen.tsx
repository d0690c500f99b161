import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { SPACE } from '@/constants/layout';
import { useSettingsActions } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { makeBackup } from '@/services/backup/makeBackup';
import type { StackProps } from '@/types/routes';

import { Job } from './Job';

export function BackupScreen({ navigation }: StackProps<'Backup'>): ReactNode {
    const { t } = useWords();
    const { reloadSettings } = useSettingsActions();
    return (
        <Screen inner title={t('backup.title')}>
            <ScreenScroll form>
                <Job work={(watcher) => makeBackup(watcher).then(reloadSettings)} failureTitle={t('failure.notSaved')}>
                    {(_, runAgain) => (
                        <>
                            <EmptyState title={t('backup.ready')} message={t('backup.keep')} testID="backup-ready" />
                            <View style={styles.actions}>
                                <Button label={t('common.done')} onPress={navigation.goBack} testID="backup-done" />
                                <Button
                                    kind="plain"
                                    label={t('backup.again')}
                                    onPress={runAgain}
                                    testID="backup-again"
                                />
                            </View>
                        </>
                    )}
                </Job>
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.tight } });
