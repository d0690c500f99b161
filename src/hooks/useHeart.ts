import { useState, useSyncExternalStore } from 'react';

import { useGallery } from '@/context/GalleryContext';
import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import type { GalleryPost } from '@/types/gallery';
import { describeFault, faultCodeOf } from '@/utils/galleryFault';
import { heartOf, type Heart } from '@/utils/likes';

export interface HeartControl extends Heart {
    /** How often the keeper has liked it here. Each time plays a burst. */
    bursts: number;
    like: () => void;
    toggle: () => void;
}

export function useShownHeart(post: GalleryPost): Heart {
    const { likes } = useGallery();
    return heartOf(
        post,
        useSyncExternalStore(likes.subscribe, () => likes.wishOf(post.postId)),
    );
}

export function useHeart(post: GalleryPost): HeartControl {
    const { likes } = useGallery();
    const { t } = useWords();
    const { toast } = useMessages();
    const [bursts, setBursts] = useState(0);

    const set = (liked: boolean): void => {
        if (liked) setBursts((count) => count + 1);
        likes.set(post.postId, liked).catch((error: unknown) => {
            const code = faultCodeOf(error);
            toast(code === 'limit' || code === 'notFound' ? describeFault(code, t) : t('gallery.likeFailed'));
        });
    };
    return {
        ...useShownHeart(post),
        bursts,
        like: () => set(true),
        // Not the drawn state: two taps can fall within one frame.
        toggle: () => set(!(likes.wishOf(post.postId) ?? post.liked)),
    };
}
