import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Card } from '@/components/Card';
import { DiaryPhoto } from '@/components/DiaryPhoto';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { useGallery } from '@/context/GalleryContext';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useGalleryPost } from '@/hooks/useGalleryPost';
import { useShownHeart } from '@/hooks/useHeart';
import { useLikeTally, useUploadJob } from '@/hooks/useMyUploads';
import type { GalleryPost } from '@/types/gallery';
import { knownSpecies } from '@/utils/species';
import { standingOfJob, standingOfPost, type Standing } from '@/utils/uploadWords';

import { JobActions } from './JobActions';
import { PostPicture } from './PostPicture';
import { RollingCount } from './RollingCount';
import { UploadStatus } from './UploadStatus';

const PICTURE = 88;

interface UploadCardProps {
    postId: string;
}

/** One of the keeper's photos: a job in the queue until the server has it, and a post from then on. */
export const UploadCard = memo(function UploadCard({ postId }: UploadCardProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const { data: job, isPending } = useUploadJob(postId);
    return (
        <Card flush style={styles.card} testID="upload">
            {job && !job.remotePostId ? (
                <>
                    <Summary
                        birdName={job.birdName}
                        standing={standingOfJob(job, t)}
                        picture={<DiaryPhoto file={job.file} style={styles.picture} />}
                    />
                    <JobActions job={job} />
                </>
            ) : (
                !isPending && <Posted postId={postId} file={job?.file} />
            )}
        </Card>
    );
});

interface PostedProps extends UploadCardProps {
    /** Its photo in the diary, if that is still there. */
    file: string | undefined;
}

function Posted({ postId, file }: PostedProps): ReactNode {
    const { askForCheck } = useGallery();
    const { data: post } = useGalleryPost(postId);
    const stranded = post?.status === 'pending' && !file;
    useEffect(() => {
        if (stranded) askForCheck(postId).catch(() => undefined);
    }, [stranded, askForCheck, postId]);
    return post && <PostRow post={post} file={file} />;
}

interface PostRowProps extends Pick<PostedProps, 'file'> {
    post: GalleryPost;
}

function PostRow({ post, file }: PostRowProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t, list } = useWords();
    const navigation = useNavigation();
    const { postId, birdName } = post;
    const { likeCount } = useShownHeart(post);
    const { data: tally } = useLikeTally(postId);
    const standing = standingOfPost(post, t);
    const likes = post.status === 'approved' ? t('gallery.likes', { count: likeCount }) : null;
    const news = tally && tally.likes > tally.seen ? t('gallery.newLikes', { count: tally.likes - tally.seen }) : null;
    const standIn = file ? (
        <DiaryPhoto file={file} style={styles.picture} />
    ) : (
        <SpeciesPicture speciesId={knownSpecies(post.speciesId)} size={64} />
    );
    return (
        <Tappable
            label={list(
                [birdName, t(`gallery.status.${standing.state}`), likes, news, standing.reason].filter(
                    (part) => part !== null,
                ),
            )}
            onPress={() => navigation.navigate('PhotoDetail', { postId })}
            testID="gallery-post"
        >
            <Summary
                birdName={birdName}
                standing={standing}
                picture={
                    <View style={[styles.picture, styles.frame]}>
                        <PostPicture post={post} fallback={standIn} />
                    </View>
                }
            >
                {likes !== null && (
                    <Row wraps gap={4}>
                        <Icon name="heart" size={18} color={colors.heart} />
                        <RollingCount count={likeCount} size="body" testID="post-likes" />
                        {news !== null && (
                            <AppText
                                bold
                                size="caption"
                                color={colors.link}
                                style={styles.news}
                                testID="post-new-likes"
                            >
                                {news}
                            </AppText>
                        )}
                    </Row>
                )}
            </Summary>
        </Tappable>
    );
}

interface SummaryProps {
    birdName: string;
    standing: Standing;
    picture: ReactNode;
    children?: ReactNode;
}

function Summary({ birdName, standing, picture, children }: SummaryProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.summary}>
            <Row gap={SPACE.fields}>
                {picture}
                <View style={styles.words}>
                    <AppText bold size="label" numberOfLines={2}>
                        {birdName}
                    </AppText>
                    <UploadStatus state={standing.state} />
                    {children}
                </View>
            </Row>
            {standing.reason !== null && (
                <AppText quiet size="caption">
                    {standing.reason}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: { minHeight: PICTURE + 2 * (SPACE.fields + OUTLINE.card) },
    summary: { padding: SPACE.fields, gap: SPACE.tight },
    picture: { width: PICTURE, height: PICTURE },
    frame: {
        overflow: 'hidden',
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
    words: { flex: 1, gap: 5 },
    news: { marginStart: 4 },
}));
