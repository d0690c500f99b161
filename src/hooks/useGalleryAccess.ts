import { useQuery } from '@tanstack/react-query';

import { useGallery } from '@/context/GalleryContext';

import { useOnline } from './useOnline';

export type Access = 'full' | 'readOnly' | 'offline';

/** Signs in when the gallery is opened. Nothing waits for that: it is read-only once sign-in has failed. */
export function useGalleryAccess(): { access: Access; signInAgain: () => void } {
    const { signIn } = useGallery();
    const online = useOnline();
    const { dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
        queryKey: ['identity'],
        queryFn: signIn,
        enabled: online,
    });
    return {
        access: !online ? 'offline' : errorUpdatedAt > dataUpdatedAt ? 'readOnly' : 'full',
        signInAgain: () => void (online && refetch()),
    };
}
