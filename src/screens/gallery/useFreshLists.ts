import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useGallery } from '@/context/GalleryContext';
import type { Access } from '@/hooks/useGalleryAccess';
import { onForeground } from '@/services/device/network';

/** Stays true under Photo Detail, so that coming back from a photo is no new visit. */
export function useOnGalleryTab(): boolean {
    return useNavigationState(({ routes, index }) => routes[index]?.name === 'Gallery');
}

/** Reads the list and the keeper's likes again at each visit, on return to the app, and when access comes back. */
export function useFreshLists(access: Access): void {
    const { refreshLists, recountMyLikes } = useGallery();
    const onTab = useOnGalleryTab();
    const opening = useRef(true);
    useEffect(() => {
        const listIsLoading = opening.current;
        opening.current = false;
        if (!onTab || access === 'offline') return;
        if (!listIsLoading) refreshLists();
        recountMyLikes();
        const watchers = [onForeground(refreshLists), onForeground(recountMyLikes)];
        return () => watchers.forEach((watcher) => watcher.remove());
    }, [onTab, access, refreshLists, recountMyLikes]);
}
