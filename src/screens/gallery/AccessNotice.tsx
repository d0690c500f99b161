import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useWords } from '@/context/WordsContext';
import type { Access } from '@/hooks/useGalleryAccess';

interface AccessNoticeProps {
    access: Access;
    /** What is shown is the device's copy, because a read failed. */
    outdated?: boolean;
    onRetry: () => void;
}

export function AccessNotice({ access, outdated, onRetry }: AccessNoticeProps): ReactNode {
    const { t } = useWords();
    if (access === 'offline') {
        return (
            <Notice tone="caution" icon="cloud-offline-outline" text={t('gallery.offline')} testID="gallery-notice" />
        );
    }
    if (access === 'full' && !outdated) return null;
    return (
        <Notice
            tone="caution"
            text={t(outdated ? 'gallery.fault.unreachable' : 'gallery.readOnly')}
            testID="gallery-notice"
        >
            <Button small kind="plain" label={t('common.retry')} onPress={onRetry} testID="retry" />
        </Notice>
    );
}
