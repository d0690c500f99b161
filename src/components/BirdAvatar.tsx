import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import type { BirdDetails } from '@/types/diary';

import { SpeciesPicture } from './art/SpeciesPicture';
import { DiaryPhoto } from './DiaryPhoto';

interface BirdAvatarProps {
    bird: Pick<BirdDetails, 'speciesId'> & Partial<Pick<BirdDetails, 'avatarFile'>>;
    size: number;
}

/** An outlined disc with the bird's photo, or else its species' picture. */
export function BirdAvatar({ bird, size }: BirdAvatarProps): ReactNode {
    const styles = useStyles();
    const shape = { width: size, height: size, borderRadius: size / 2 };
    if (bird.avatarFile) return <DiaryPhoto file={bird.avatarFile} style={shape} />;
    return (
        <View style={[styles.disc, shape]}>
            <SpeciesPicture speciesId={bird.speciesId} size={size - 2 * OUTLINE.control} />
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    disc: {
        overflow: 'hidden',
        backgroundColor: colors.accentWash,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
    },
}));
