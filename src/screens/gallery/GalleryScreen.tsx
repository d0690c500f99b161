import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/AdSlot';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { EmptyState, ErrorState, LoadingState } from '@/components/States';
import { SPACE } from '@/constants/layout';
import { useGallery } from '@/context/GalleryContext';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useGalleryAccess } from '@/hooks/useGalleryAccess';
import { useGalleryList } from '@/hooks/useGalleryList';
import { useOpenJobs } from '@/hooks/useMyUploads';
import { usePageStyle } from '@/hooks/usePageStyle';
import { useSingleRun } from '@/hooks/useSingleRun';
import type { FeedOrder } from '@/types/gallery';

import { AccessNotice } from './AccessNotice';
import { GalleryGate } from './GalleryGate';
import { LikesTotal } from './LikesTotal';
import { MyUploadsChip } from './MyUploadsChip';
import { PostList } from './PostList';
import { SpeciesChips } from './SpeciesChips';
import { useFreshLists } from './useFreshLists';

const ORDERS: FeedOrder[] = ['newest', 'loved', 'liked'];

export function GalleryScreen(): ReactNode {
    return (
        <GalleryGate>
            <GalleryPage />
        </GalleryGate>
    );
}

function GalleryPage(): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    const pageStyle = usePageStyle();
    const { queue } = useGallery();
    const [order, setOrder] = useState<FeedOrder>('newest');
    const [speciesId, setSpeciesId] = useState<string | null>(null);
    const [mine, setMine] = useState(false);

    const { access, signInAgain } = useGalleryAccess();
    const list = useGalleryList({ view: mine ? 'mine' : order, speciesId });
    useFreshLists(access);
    const openJobs = useOpenJobs();
    const postIds = useMemo(() => {
        if (!mine) return list.postIds;
        const jobs = openJobs?.filter((job) => !speciesId || job.speciesId === speciesId) ?? [];
        return [...new Set([...jobs.map((job) => job.id), ...list.postIds])];
    }, [mine, openJobs, speciesId, list.postIds]);

    const again = useSingleRun((reread: () => Promise<unknown>) => {
        signInAgain();
        void queue.wake();
        return reread();
    });
    const refresh = (): void => void again.run(list.refresh);
    const retry = (): void => void again.run(list.retry);
    const failed = list.error !== null && access !== 'offline';
    const hasNotice = failed ? postIds.length > 0 : access !== 'full';

    const whenEmpty = (): ReactElement => {
        if (list.waiting) return <LoadingState />;
        if (failed) return <ErrorState error={list.error} onRetry={retry} />;
        const hint = t(mine || order === 'newest' ? 'gallery.empty.share' : 'gallery.empty.like');
        return (
            <EmptyState
                title={t('gallery.empty.title')}
                message={list.error ? undefined : hint}
                testID="gallery-empty"
            />
        );
    };

    return (
        <Screen
            title={t('tabs.Gallery')}
            testID="gallery"
            action={
                <>
                    {/* A browser has no pull to refresh. */}
                    {Platform.OS === 'web' && (
                        <IconButton
                            icon="refresh"
                            label={t('gallery.refresh')}
                            onPress={refresh}
                            testID="gallery-refresh"
                        />
                    )}
                    <MyUploadsChip chosen={mine} onPress={() => setMine(!mine)} />
                </>
            }
        >
            {hasNotice && (
                <View style={[pageStyle, styles.notice]}>
                    <AccessNotice access={access} outdated={failed} onRetry={retry} />
                </View>
            )}
            <PostList
                postIds={postIds}
                mine={mine}
                canLike={access === 'full'}
                onEndReached={list.loadMore}
                refreshControl={
                    <RefreshControl
                        refreshing={again.running}
                        onRefresh={refresh}
                        tintColor={colors.link}
                        colors={[colors.accent]}
                    />
                }
                ListHeaderComponent={
                    <View style={styles.header}>
                        <SpeciesChips chosen={speciesId} onChoose={setSpeciesId} />
                        {mine ? (
                            postIds.length > 0 && <LikesTotal />
                        ) : (
                            <Segments
                                label={t('gallery.order.label')}
                                segments={ORDERS.map((value) => ({
                                    value,
                                    label: t(`gallery.order.${value}`),
                                    testID: `order-${value}`,
                                }))}
                                value={order}
                                onChange={setOrder}
                            />
                        )}
                        {!mine && <AdSlot placement="gallery" />}
                    </View>
                }
                ListEmptyComponent={whenEmpty()}
                ListFooterComponent={list.hasMore && !list.error ? <LoadingState /> : null}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    notice: { flexGrow: 0, paddingTop: 0, paddingBottom: SPACE.tight },
    header: { gap: SPACE.fields, paddingBottom: SPACE.tight },
});
