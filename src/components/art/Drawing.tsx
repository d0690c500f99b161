import { Fragment, type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { OUTLINE_WIDTH, PAINTS } from '@/constants/art/paints';
import type { Mark, Shape, Solid } from '@/types/art';

const ROUNDED = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const OUTLINE = { ...ROUNDED, stroke: PAINTS.ink, strokeWidth: OUTLINE_WIDTH };

function drawMark({ d, color, width }: Mark, key: number): ReactElement {
    return width ? (
        <Path key={key} d={d} fill="none" stroke={color} strokeWidth={width} {...ROUNDED} />
    ) : (
        <Path key={key} d={d} fill={color} />
    );
}

function drawSolid({ d, fill, marks }: Solid, id: string): ReactElement {
    if (!marks?.length) return <Path key={id} d={d} fill={fill} {...OUTLINE} />;
    return (
        <Fragment key={id}>
            <Defs>
                <ClipPath id={id}>
                    <Path d={d} />
                </ClipPath>
            </Defs>
            <Path d={d} fill={fill} />
            <G clipPath={`url(#${id})`}>{marks.map(drawMark)}</G>
            <Path d={d} fill="none" {...OUTLINE} />
        </Fragment>
    );
}

interface DrawingProps {
    shapes: Shape[];
    size: number;
    viewBox?: string;
}

export function Drawing({ shapes, size, viewBox = '0 0 100 100' }: DrawingProps): ReactElement {
    // A browser shares ids across the page, and ignores a clip that sits on a hidden screen.
    const id = useId();
    return (
        <Svg width={size} height={size} viewBox={viewBox}>
            {shapes.map((shape, index) =>
                'fill' in shape ? drawSolid(shape, `${id}${index}`) : drawMark(shape, index),
            )}
        </Svg>
    );
}
