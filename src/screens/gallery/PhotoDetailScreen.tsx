import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { SPACE } from '@/constants/layout';
import { useGallery } from '@/context/GalleryContext';
import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { useGalleryAccess } from '@/hooks/useGalleryAccess';
import { useGalleryPost } from '@/hooks/useGalleryPost';
import { useHeart } from '@/hooks/useHeart';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { GalleryPost } from '@/types/gallery';
import type { StackProps } from '@/types/routes';
import { dayOf } from '@/utils/days';
import { knownSpecies } from '@/utils/species';
import { standingOfPost } from '@/utils/uploadWords';

import { AccessNotice } from './AccessNotice';
import { DetailPhoto } from './DetailPhoto';
import { GalleryGate } from './GalleryGate';
import { HeartButton } from './HeartButton';
import { UploadStatus } from './UploadStatus';

export function PhotoDetailScreen({ route }: StackProps<'PhotoDetail'>): ReactNode {
    return (
        <GalleryGate inner>
            <PhotoDetailPage key={route.params.postId} postId={route.params.postId} />
        </GalleryGate>
    );
}

function PhotoDetailPage({ postId }: Pick<GalleryPost, 'postId'>): ReactNode {
    const { t, day } = useWords();
    const query = useGalleryPost(postId);
    const { data: post } = query;
    return (
        <Screen
            inner
            keepCase={Boolean(post)}
            title={post?.birdName ?? t('tabs.Gallery')}
            subtitle={post ? day(dayOf(new Date(post.createdAt))) : undefined}
            testID="photo-detail"
        >
            <ScreenScroll>
                <Loaded query={query}>
                    {(found) => (found ? <PostDetail post={found} /> : <EmptyState title={t('gallery.fault.gone')} />)}
                </Loaded>
            </ScreenScroll>
        </Screen>
    );
}

interface PostDetailProps {
    post: GalleryPost;
}

function PostDetail({ post }: PostDetailProps): ReactNode {
    const { t } = useWords();
    const { ask, toast } = useMessages();
    const navigation = useNavigation();
    const gallery = useGallery();
    const { access, signInAgain } = useGalleryAccess();
    const heart = useHeart(post);
    const { postId, mine } = post;
    const speciesId = knownSpecies(post.speciesId);
    const { state, reason } = standingOfPost(post, t);
    const canLike = access === 'full' && state === 'approved';

    useEffect(() => {
        // The stored count stays on show if this fails.
        if (access !== 'offline') gallery.posts.renew(postId).catch(() => undefined);
    }, [access, gallery, postId]);

    const takeDown = useSingleRun(async () => {
        const words = mine ? 'gallery.remove' : 'gallery.report';
        const yes = t(mine ? 'common.delete' : 'gallery.report.button');
        if (
            (await ask({ title: t(`${words}.title`), message: t(`${words}.message`), yes, destructive: true })) !==
            'yes'
        )
            return;
        await (mine ? gallery.deletePost(postId) : gallery.report(postId));
        toast(t(`${words}.done`));
        if (navigation.isFocused()) navigation.goBack();
    });

    return (
        <>
            <AccessNotice access={access} onRetry={signInAgain} />
            <DetailPhoto post={post} onDoubleTap={canLike ? heart.like : undefined} />
            <Card>
                <Row wraps spread gap={SPACE.fields}>
                    <Row style={styles.species}>
                        <SpeciesPicture speciesId={speciesId} size={44} />
                        <AppText bold>{t(`species.${speciesId ?? 'other'}`)}</AppText>
                    </Row>
                    {post.status === 'approved' && (
                        <HeartButton large heart={heart} birdName={post.birdName} disabled={!canLike} />
                    )}
                </Row>
                {reason !== null && (
                    <View style={styles.standing}>
                        <UploadStatus state={state} />
                        <AppText>{reason}</AppText>
                    </View>
                )}
            </Card>
            <Button
                small
                kind="plain"
                icon={mine ? 'trash-outline' : 'flag-outline'}
                label={t(mine ? 'common.delete' : 'gallery.report.button')}
                busy={takeDown.running}
                disabled={access !== 'full'}
                onPress={takeDown.run}
                testID={mine ? 'post-delete' : 'post-report'}
            />
        </>
    );
}

const styles = StyleSheet.create({
    species: { flexGrow: 1, flexBasis: 150 },
    standing: { gap: SPACE.tight },
});
