import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DiaryPhoto } from '@/components/DiaryPhoto';
import { IconButton } from '@/components/IconButton';
import { PhotoLikes } from '@/components/PhotoLikes';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Photo } from '@/types/diary';

interface PhotoTileProps {
    photo: Photo;
    number: number;
    /** Undefined while sharing is off for the entry. */
    toShare: boolean | undefined;
    onToggleShare: () => void;
    onRemove: () => void;
}

export function PhotoTile({ photo, number, toShare, onToggleShare, onRemove }: PhotoTileProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const [viewing, setViewing] = useState(false);
    return (
        <View style={styles.tile} testID="entry-photo">
            <Tappable label={t('photos.view', { number })} onPress={() => setViewing(true)}>
                <DiaryPhoto file={photo.file} style={styles.square} />
            </Tappable>
            <IconButton
                icon="close"
                label={t('photos.remove')}
                onPress={onRemove}
                style={styles.remove}
                testID="photo-remove"
            />
            {photo.shared && <PhotoLikes photoId={photo.id} />}
            {!photo.shared && toShare !== undefined && (
                <Chip
                    icon={toShare ? 'checkmark-circle' : 'ellipse-outline'}
                    label={t('photos.shareOne')}
                    chosen={toShare}
                    onPress={onToggleShare}
                    testID="photo-share"
                />
            )}
            {viewing && (
                <Sheet padded title={t('photos.title')} onClose={() => setViewing(false)}>
                    <DiaryPhoto whole file={photo.file} style={styles.whole} />
                </Sheet>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    tile: { width: '48%', gap: 6 },
    square: { width: '100%', aspectRatio: 1 },
    whole: { width: '100%', aspectRatio: 0.8 },
    remove: {
        position: 'absolute',
        top: 0,
        end: 0,
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
}));
