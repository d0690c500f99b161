import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MASCOT } from '@/constants/art/mascot';
import type { MascotMood } from '@/types/warnings';

import { Drawing } from './Drawing';
import { Motion } from './Motion';

interface MascotProps {
    mood: MascotMood;
    size: number;
}

/** Plume. It has no name for a screen reader: the message beside it carries the mood. */
export const Mascot = memo(function Mascot({ mood, size }: MascotProps): ReactElement {
    const { motion, layers } = MASCOT[mood];
    return (
        <View testID={`mascot-${mood}`} style={{ width: size, height: size }}>
            <Motion key={mood} name={motion}>
                {layers.map((layer, index) => (
                    <Motion key={index} name={layer.motion}>
                        <Drawing shapes={layer.shapes} size={size} />
                    </Motion>
                ))}
            </Motion>
        </View>
    );
});
