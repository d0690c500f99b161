import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { checkOnline, onForeground, onOnlineChange } from '@/services/device/network';
import { onDiaryChange } from '@/services/diary/changes';
import { hasUploadWork } from '@/services/diary/uploadJobs';
import { isGalleryConfigured } from '@/services/gallery/config';

import { galleryQuery } from './galleryQuery';

/** Keeps the upload queue moving. The gallery's code is loaded only once there is a job for it. */
export function useUploadRunner(): void {
    const client = useQueryClient();
    useEffect(() => {
        if (!isGalleryConfigured()) return;
        let mounted = true;
        const wakeQueue = async (): Promise<void> => {
            if (!(await hasUploadWork()) || !(await checkOnline())) return;
            const { queue } = await client.ensureQueryData(galleryQuery);
            if (mounted) await queue.wake();
        };
        // The jobs are stored, so whatever fails here is tried again at the next wake.
        const wake = (): void => void wakeQueue().catch(() => undefined);
        wake();
        const foreground = onForeground(wake);
        const stops = [onDiaryChange(wake), onOnlineChange(wake)];
        return () => {
            mounted = false;
            foreground.remove();
            stops.forEach((stop) => stop());
            client.getQueryData(galleryQuery.queryKey)?.queue.rest();
        };
    }, [client]);
}
