import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MASCOT } from '@/constants/art/mascot';
import type { SpeciesId } from '@/constants/species';

import { Drawing } from './Drawing';

interface SpeciesPictureProps {
    speciesId: SpeciesId | null;
    size: number;
}

export const SpeciesPicture = memo(function SpeciesPicture({ size }: SpeciesPictureProps): ReactElement {
    return (
        <View aria-hidden>
            <Drawing shapes={MASCOT.calm.layers.flatMap((layer) => layer.shapes)} size={size} />
        </View>
    );
});
