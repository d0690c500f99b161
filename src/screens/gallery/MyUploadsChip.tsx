import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useLikeTally, useLookAtLikes } from '@/hooks/useMyUploads';
import { shortCount } from '@/utils/shortCount';

import { useOnGalleryTab } from './useFreshLists';

interface MyUploadsChipProps {
    chosen: boolean;
    onPress: () => void;
}

/** Wears the number of likes that the keeper has not seen yet, until it is chosen. */
export function MyUploadsChip({ chosen, onPress }: MyUploadsChipProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const words = useWords();
    const { data: total } = useLikeTally();
    useLookAtLikes(useOnGalleryTab() && chosen);
    const unseen = total && !chosen ? total.likes - total.shown : 0;
    const label = words.t('gallery.myUploads');
    return (
        <View style={styles.frame}>
            <Chip
                label={label}
                spokenLabel={unseen > 0 ? words.list([label, words.t('gallery.newLikes', { count: unseen })]) : label}
                chosen={chosen}
                onPress={onPress}
                testID="my-uploads"
            />
            {unseen > 0 && (
                <View aria-hidden style={styles.badge} testID="unseen-likes">
                    <AppText bold size="tiny" color={colors.ink} maxFontSizeMultiplier={1.2}>
                        +{shortCount(unseen, words)}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    frame: { maxWidth: '50%' },
    badge: {
        position: 'absolute',
        top: -9,
        end: -8,
        paddingHorizontal: 4,
        pointerEvents: 'none',
        backgroundColor: colors.heart,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.round,
    },
}));
