import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { OUTLINE, RADIUS } from '@/constants/layout';
import { UPLOAD_ICONS } from '@/constants/uploadIcons';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useSharedPhoto } from '@/hooks/useSharedPhoto';
import { shortCount } from '@/utils/shortCount';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface PhotoLikesProps {
    photoId: string;
    style?: StyleProp<ViewStyle>;
}

/** A shared photo's likes, or how far its upload is. It sits over the bottom corner of its parent. */
export function PhotoLikes({ photoId, style }: PhotoLikesProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const words = useWords();
    const shared = useSharedPhoto(photoId);
    if (!shared) return null;
    const { state, likes } = shared;
    const label =
        state === 'approved' ? words.t('gallery.likes', { count: likes }) : words.t(`gallery.status.${state}`);
    return (
        <Row accessible role="img" aria-label={label} gap={3} style={[styles.badge, style]} testID="photo-likes">
            {state === 'approved' ? (
                <>
                    <Icon name="heart" size={14} color={colors.heart} />
                    <AppText bold size="tiny" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {shortCount(likes, words)}
                    </AppText>
                </>
            ) : (
                <Icon name={UPLOAD_ICONS[state]} size={14} />
            )}
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    badge: {
        position: 'absolute',
        bottom: 4,
        start: 4,
        minHeight: 22,
        paddingHorizontal: 4,
        pointerEvents: 'none',
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.round,
    },
}));
