import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Burst } from '@/components/Burst';
import { DiaryPhoto } from '@/components/DiaryPhoto';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useUploadJob } from '@/hooks/useMyUploads';
import { feel } from '@/services/device/haptics';
import type { GalleryPost } from '@/types/gallery';
import { knownSpecies } from '@/utils/species';

import { PostPicture } from './PostPicture';

const DOUBLE_TAP_MS = 350;

interface DetailPhotoProps {
    post: GalleryPost;
    /** Left out where the photo cannot be liked. */
    onDoubleTap?: () => void;
}

/** Its frame has one size, so the heart under it stays put while the picture loads. The thumbnail shows meanwhile. */
export function DetailPhoto({ post, onDoubleTap }: DetailPhotoProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const { width, height } = useWindowDimensions();
    const file = useUploadJob(post.postId).data?.file;
    const [loaded, setLoaded] = useState(false);
    const [bursts, setBursts] = useState(0);
    const lastTapAt = useRef(-Infinity);

    const tap = (): void => {
        const now = performance.now();
        const isSecond = now - lastTapAt.current < DOUBLE_TAP_MS;
        lastTapAt.current = isSecond ? -Infinity : now;
        if (!isSecond || !onDoubleTap) return;
        feel('tap');
        setBursts(bursts + 1);
        onDoubleTap();
    };

    const standIn = file ? (
        <DiaryPhoto whole file={file} style={styles.local} />
    ) : (
        <SpeciesPicture speciesId={knownSpecies(post.speciesId)} size={140} />
    );
    return (
        // A picture, not a button: the heart does the same for a keyboard or a screen reader.
        <Pressable
            role="img"
            aria-label={t('gallery.photoOf', { name: post.birdName })}
            tabIndex={-1}
            onPress={tap}
            style={[styles.frame, { height: Math.min(width, height * 0.48) }]}
            testID="detail-photo"
        >
            {!loaded && <PostPicture post={post} fallback={standIn} />}
            <PostPicture whole post={post} onLoad={() => setLoaded(true)} />
            {bursts > 0 && <Burst key={bursts} radius={110} />}
        </Pressable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    frame: {
        overflow: 'hidden',
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
    },
    local: { ...StyleSheet.absoluteFill, borderWidth: 0 },
}));
