import tinycolor from 'tinycolor2';

import { STATUS_FILLS, THEME_COLORS } from '@/constants/theme';

import { colorsOf } from './theme';

const SURFACES = ['page', 'card', 'field', 'accentWash'];
const WASHES = ['dangerWash', 'cautionWash'];
const GROUNDS_OF_TEXT = {
    text: [...SURFACES, ...WASHES, 'grid', 'band', 'glow', 'glowPartner'],
    quiet: [...SURFACES, ...WASHES, 'band'],
    link: [...SURFACES, ...WASHES],
    danger: [...SURFACES, 'dangerWash'],
    caution: [...SURFACES, 'cautionWash'],
    onAccent: ['accent'],
    ink: Object.keys(STATUS_FILLS),
};

describe.each(THEME_COLORS.flatMap((color) => ['light', 'dark'].map((mode) => [color, mode])))(
    '%s, %s',
    (color, mode) => {
        const colors = colorsOf(color, mode === 'dark');

        test('every text colour keeps 4.5:1 on each of its grounds', () => {
            const faint = Object.entries(GROUNDS_OF_TEXT)
                .flatMap(([text, grounds]) =>
                    grounds.map((ground) => ({
                        text,
                        ground,
                        ratio: tinycolor.readability(colors[text], colors[ground]),
                    })),
                )
                .filter(({ ratio }) => ratio < 4.5);
            expect(faint).toEqual([]);
        });

        test('text keeps 4.5:1 all the way across the glow', () => {
            const steps = Array.from({ length: 11 }, (_, step) => step * 10);
            const blends = steps.flatMap((hue) =>
                steps.map((strength) =>
                    tinycolor.mix(colors.grid, tinycolor.mix(colors.glowPartner, colors.glow, hue), strength),
                ),
            );
            expect(
                Math.min(...blends.map((blend) => tinycolor.readability(colors.text, blend))),
            ).toBeGreaterThanOrEqual(4.5);
        });
    },
);
