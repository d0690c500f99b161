import { memo, useDeferredValue, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Shape } from '@/types/charts';
import type { Paints } from '@/utils/chart/paints';
import type { Dot } from '@/utils/chart/weightLane';

interface DrawingProps {
    width: number;
    height: number;
    shapes: Shape[];
    dots?: Dot[];
    paints: Paints;
}

/** Memoised, so that a finger moving over the chart redraws none of it. */
export const Drawing = memo(function Drawing({ width, height, shapes, dots, paints }: DrawingProps): ReactNode {
    // Each dot is a native view. Dense ones lie inside the line, so they can follow it by a frame.
    const isUpdatePending = useDeferredValue(dots) !== dots;
    const visibleDots = isUpdatePending ? dots?.filter(({ paint }) => paint !== 'speck') : dots;
    return (
        <Svg width={width} height={height}>
            <G strokeLinecap="round" strokeLinejoin="round">
                {shapes.map(({ paint, path }, index) => (
                    <Path key={index} d={path} {...paints[paint]} />
                ))}
                {visibleDots?.map(({ x, y, radius, paint }, index) => (
                    <Circle key={index} cx={x} cy={y} r={radius} {...paints[paint]} testID="chart-point" />
                ))}
            </G>
        </Svg>
    );
});
