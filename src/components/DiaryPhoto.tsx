import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { usePhotoAddress } from '@/hooks/usePhotoAddress';
import { thumbnailOf } from '@/utils/photoNames';

import { Icon } from './Icon';
import { LocalImage } from './LocalImage';

interface DiaryPhotoProps {
    file: string;
    /** The whole picture, in place of its cropped thumbnail. */
    whole?: boolean;
    /** Gives it its size. */
    style: StyleProp<ViewStyle>;
}

/** An outlined photo from the app's folder, or a placeholder where its file is gone. */
export function DiaryPhoto({ file, whole, style }: DiaryPhotoProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    const uri = usePhotoAddress(whole ? file : thumbnailOf(file));
    const [brokenFile, setBrokenFile] = useState<string | null>(null);

    if (uri === null || brokenFile === file) {
        return (
            <View
                accessible
                role="img"
                aria-label={t('common.photoMissing')}
                style={[styles.frame, style]}
                testID="photo-missing"
            >
                <Icon name="image-outline" color={colors.quiet} />
            </View>
        );
    }
    return (
        <View aria-hidden style={[styles.frame, style]} testID="diary-photo">
            {uri !== undefined && (
                <LocalImage uri={uri} fit={whole ? 'contain' : 'cover'} onError={() => setBrokenFile(file)} />
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
}));
