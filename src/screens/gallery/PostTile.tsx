import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useGalleryPost } from '@/hooks/useGalleryPost';
import { useHeart } from '@/hooks/useHeart';
import type { GalleryPost } from '@/types/gallery';
import { knownSpecies } from '@/utils/species';

import { HeartButton } from './HeartButton';
import { PostPicture } from './PostPicture';

interface PostTileProps {
    postId: string;
    canLike: boolean;
}

/** Has its full size before its post is read, so the grid never jumps. */
export const PostTile = memo(function PostTile({ postId, canLike }: PostTileProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const navigation = useNavigation();
    const { data: post } = useGalleryPost(postId);
    return (
        <View style={styles.tile}>
            {post && (
                <>
                    <Tappable
                        label={t('gallery.photoOf', { name: post.birdName })}
                        onPress={() => navigation.navigate('PhotoDetail', { postId })}
                        style={styles.picture}
                        testID="gallery-post"
                    >
                        <PostPicture
                            post={post}
                            fallback={<SpeciesPicture speciesId={knownSpecies(post.speciesId)} size={64} />}
                        />
                        <View style={styles.name}>
                            <AppText bold size="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                                {post.birdName}
                            </AppText>
                        </View>
                    </Tappable>
                    <Row style={styles.heart}>
                        <View style={styles.capsule} />
                        <TileHeart post={post} canLike={canLike} />
                    </Row>
                </>
            )}
        </View>
    );
});

interface TileHeartProps {
    post: GalleryPost;
    canLike: boolean;
}

function TileHeart({ post, canLike }: TileHeartProps): ReactNode {
    return <HeartButton heart={useHeart(post)} birdName={post.birdName} disabled={!canLike} />;
}

const useStyles = themedStyles(({ colors }) => {
    const paper = { backgroundColor: colors.card, borderColor: colors.outline };
    return {
        tile: {
            width: '100%',
            aspectRatio: 1,
            backgroundColor: colors.field,
            borderColor: colors.outline,
            borderWidth: OUTLINE.card,
            borderRadius: RADIUS.card,
        },
        picture: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card - OUTLINE.card },
        name: {
            ...paper,
            alignSelf: 'flex-start',
            maxWidth: '85%',
            paddingHorizontal: SPACE.tight,
            paddingVertical: 2,
            borderEndWidth: OUTLINE.control,
            borderBottomWidth: OUTLINE.control,
            borderBottomEndRadius: RADIUS.card,
        },
        heart: { position: 'absolute', end: 4, bottom: 4, paddingStart: 10 },
        capsule: {
            ...paper,
            position: 'absolute',
            top: 8,
            bottom: 8,
            start: 0,
            end: SIZE.target / 3,
            borderWidth: OUTLINE.control,
            borderRadius: RADIUS.round,
        },
    };
});
