import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useGallery } from '@/context/GalleryContext';
import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { UploadJob } from '@/types/sharing';

interface JobActionsProps {
    job: UploadJob;
}

export function JobActions({ job }: JobActionsProps): ReactNode {
    const { retryUpload, stopUpload } = useGallery();
    const { t } = useWords();
    const { ask } = useMessages();
    const retry = useSingleRun(() => retryUpload(job.id));
    const stop = useSingleRun(async () => {
        const question = {
            title: t('gallery.stop.title'),
            message: t('gallery.remove.message'),
            yes: t('gallery.stop.button'),
        };
        if ((await ask(question)) === 'yes') await stopUpload(job.id);
    });
    return (
        <Row wraps style={styles.actions}>
            {job.state === 'failed' && (
                <Button
                    small
                    label={t('common.retry')}
                    onPress={retry.run}
                    style={styles.action}
                    testID="upload-retry"
                />
            )}
            <Button
                small
                kind="plain"
                label={t('gallery.stop.button')}
                onPress={stop.run}
                style={styles.action}
                testID="upload-stop"
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    actions: { padding: SPACE.fields, paddingTop: 0 },
    action: { flexGrow: 1 },
});
