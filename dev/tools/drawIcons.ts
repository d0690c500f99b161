// Draws the pictures in assets/ from the mascot's own shapes.
import sharp from 'sharp';

import { MASCOT } from '@/constants/art/mascot';
import { OUTLINE_WIDTH, PAINTS } from '@/constants/art/paints';
import type { Shape } from '@/types/art';

function markup(shape: Shape, index: number): string {
    const path = (paint: string): string => `<path d="${shape.d}" ${paint}/>`;
    const line = (color: string, width: number): string =>
        path(`fill="none" stroke="${color}" stroke-width="${width}"`);
    if (!('fill' in shape)) return shape.width ? line(shape.color, shape.width) : path(`fill="${shape.color}"`);
    return [
        `<clipPath id="edge${index}">${path('')}</clipPath>`,
        path(`fill="${shape.fill}"`),
        `<g clip-path="url(#edge${index})">${(shape.marks ?? []).map(markup).join('')}</g>`,
        line(PAINTS.ink, OUTLINE_WIDTH),
    ].join('');
}

const PLUME = MASCOT.calm.layers
    .flatMap((layer) => layer.shapes)
    .map(markup)
    .join('');

// Android reads only the alpha of these, so ink becomes a gap and every fill becomes solid.
const STENCIL = `<mask id="stencil">${PLUME.replace(/#[0-9A-F]{6}/g, (color) => (color === PAINTS.ink ? 'black' : 'white'))}</mask>
    <rect width="100" height="100" fill="white" mask="url(#stencil)"/>`;

/** Android's launchers may show only a circle in the middle, about 61% wide. */
const SAFE_CIRCLE = '-33 -32 166 166';

const ICONS = [
    { name: 'icon', pixels: 1024, viewBox: '-8 -8 116 116', art: `<circle r="200" fill="${PAINTS.blue}"/>${PLUME}` },
    { name: 'adaptive-icon', pixels: 432, viewBox: SAFE_CIRCLE, art: PLUME },
    { name: 'monochrome-icon', pixels: 432, viewBox: SAFE_CIRCLE, art: STENCIL },
    { name: 'notification-icon', pixels: 96, viewBox: '-2 -2 104 104', art: STENCIL },
    { name: 'splash', pixels: 540, viewBox: '-4 -4 108 108', art: PLUME },
    { name: 'favicon', pixels: 48, viewBox: '1 0 98 98', art: PLUME },
];

async function drawIcons(): Promise<void> {
    for (const { name, pixels, viewBox, art } of ICONS) {
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}"
            stroke-linecap="round" stroke-linejoin="round">${art}</svg>`;
        const path = `assets/${name}.png`;
        const { size } = await sharp(Buffer.from(svg)).png({ palette: true, dither: 0 }).toFile(path);
        console.log(`${path}: ${size} bytes`);
    }
}

void drawIcons();
