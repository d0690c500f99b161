import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SpeciesId } from '@/constants/species';
import { birdPicture } from '@/utils/birdPicture';

import { Drawing } from './Drawing';

interface SpeciesPictureProps {
    speciesId: SpeciesId | null;
    size: number;
}

/** A bird on a pale disc, which keeps its outline visible on dark cards. */
export const SpeciesPicture = memo(function SpeciesPicture({ speciesId, size }: SpeciesPictureProps): ReactElement {
    const { disc, viewBox, shapes } = birdPicture(speciesId);
    return (
        <View aria-hidden style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: disc }}>
            <Drawing shapes={shapes} size={size} viewBox={viewBox} />
        </View>
    );
});
