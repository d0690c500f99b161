import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type ListRenderItem } from 'react-native';

import { SPACE } from '@/constants/layout';
import { usePageStyle } from '@/hooks/usePageStyle';

import { PostTile } from './PostTile';
import { UploadCard } from './UploadCard';

type ListParts =
    'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl' | 'onEndReached';

interface PostListProps extends Pick<FlatListProps<string[]>, ListParts> {
    postIds: string[];
    /** The keeper's uploads are a card each; other lists are tiles, two to a row. */
    mine: boolean;
    canLike: boolean;
}

export function PostList({ postIds, mine, canLike, ...parts }: PostListProps): ReactNode {
    const pageStyle = usePageStyle();
    const list = useRef<FlatList<string[]>>(null);
    useScrollToTop(list);
    // Not `numColumns`, which cannot change without rebuilding the header and losing the chips' place.
    const rows = useMemo(() => {
        const columns = mine ? 1 : 2;
        return Array.from({ length: Math.ceil(postIds.length / columns) }, (_, row) =>
            postIds.slice(row * columns, (row + 1) * columns),
        );
    }, [postIds, mine]);
    const renderRow = useCallback<ListRenderItem<string[]>>(
        ({ item: row }) => (
            <View style={styles.row}>
                {row.map((postId) => (
                    <View key={postId} style={[styles.cell, !mine && styles.half]}>
                        {mine ? <UploadCard postId={postId} /> : <PostTile postId={postId} canLike={canLike} />}
                    </View>
                ))}
            </View>
        ),
        [mine, canLike],
    );
    return (
        <FlatList
            {...parts}
            ref={list}
            data={rows}
            keyExtractor={(row) => row.join()}
            renderItem={renderRow}
            initialNumToRender={4}
            maxToRenderPerBatch={3}
            windowSize={7}
            onEndReachedThreshold={1.5}
            contentContainerStyle={pageStyle}
            testID="gallery-list"
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -SPACE.fields / 2 },
    cell: { width: '100%', padding: SPACE.fields / 2 },
    half: { width: '50%' },
});
