import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGallery } from '@/context/GalleryContext';
import { useOnline } from '@/hooks/useOnline';
import type { GalleryPost } from '@/types/gallery';

import { CachedImage } from './CachedImage';
import type { CachedImageProps } from './CachedImage.types';

interface PostPictureProps extends Partial<Pick<CachedImageProps, 'onLoad'>> {
    post: GalleryPost;
    /** The whole picture, in place of its square thumbnail. */
    whole?: boolean;
    /** Shown where there is no picture to be had. */
    fallback?: ReactNode;
}

/** Fills its parent. Addresses expire, so a picture that fails asks once for a new one. */
export function PostPicture({ post, whole, fallback, onLoad }: PostPictureProps): ReactNode {
    const { posts } = useGallery();
    const online = useOnline();
    const { postId } = post;
    const url = whole ? post.imageUrl : post.thumbnailUrl;
    // Every reply signs the address anew. A picture that loads keeps its first, so it does not blink.
    const [tried, setTried] = useState({ url, failed: !url });
    if (tried.failed && url && url !== tried.url) setTried({ url, failed: false });

    const asked = useRef(false);
    const needsAddress = tried.failed && tried.url !== null;
    useEffect(() => {
        if (!online) asked.current = false;
        if (!online || !needsAddress || asked.current) return;
        asked.current = true;
        posts.renew(postId).catch(() => undefined);
    }, [online, needsAddress, posts, postId]);

    return (
        <View aria-hidden style={styles.fill}>
            {tried.failed || !tried.url ? (
                fallback
            ) : (
                <CachedImage
                    url={tried.url}
                    cacheKey={`${whole ? 'photos' : 'thumbnails'}/${postId}.jpg`}
                    contentFit={whole ? 'contain' : 'cover'}
                    onLoad={(size) => onLoad?.(size)}
                    onError={() => setTried({ ...tried, failed: true })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
