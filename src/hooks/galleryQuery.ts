import { queryOptions } from '@tanstack/react-query';

import { DIARY_KEY } from './queryClient';

/** Starts the key of what the device stores about sharing, which changes with the diary and with the gallery. */
export const SHARING_KEY = [DIARY_KEY, 'sharing'] as const;

/** Loads the gallery's code, Supabase included, when it is first needed. By itself it sends no request. */
export const galleryQuery = queryOptions({
    queryKey: ['openGallery'],
    queryFn: async ({ client }) => {
        const { openGallery } = await import('@/services/uploads/openGallery');
        return openGallery(client, () => void client.invalidateQueries({ queryKey: SHARING_KEY }));
    },
    gcTime: Infinity,
});
