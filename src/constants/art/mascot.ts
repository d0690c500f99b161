import type { Shape } from '@/types/art';
import type { MascotMood } from '@/types/warnings';

import type { MotionName } from './motions';
import { oval } from './oval';
import { OUTLINE_WIDTH, PAINTS } from './paints';

export interface MascotLayer {
    shapes: Shape[];
    motion?: MotionName;
}

const { ink, white, yellow, amber, orange, coral, peach, teal, maroon } = PAINTS;

const FEET: Shape = {
    d: 'M37 86C29 92 31 96 38 96C45 96 47 93 45 87ZM63 86C71 92 69 96 62 96C55 96 53 93 55 87Z',
    fill: orange,
};

function body(cheeks: string): Shape {
    return {
        d: 'M50 25C68 25 78 38 80 56C83 77 71 90 50 90C29 90 17 77 20 56C22 38 32 25 50 25Z',
        fill: white,
        marks: [
            { d: 'M15 20H85V62Q79 71 70 66Q65 75 57 69Q50 77 43 69Q35 75 30 66Q21 71 15 62Z', color: yellow },
            { d: oval(30, 58, 5.4, 4.6) + oval(70, 58, 5.4, 4.6), color: cheeks },
        ],
    };
}

const PLUME: Shape[] = [
    { d: 'M49 29C39 28 32 21 33 12C42 12 49 19 49 29Z', fill: teal },
    { d: 'M51 29C53 19 62 14 71 16C69 25 61 30 51 29Z', fill: amber },
    { d: 'M49 30C41 19 46 6 58 3C63 12 59 23 49 30Z', fill: coral },
];

const DROOPING_PLUME: Shape[] = [
    { d: 'M50 27C41 14 25 16 19 29C29 32 42 31 50 27Z', fill: teal },
    { d: 'M50 27C62 17 78 21 83 35C71 36 58 33 50 27Z', fill: amber },
    { d: 'M46 28C42 10 63 4 73 19C63 18 57 21 54 29Z', fill: coral },
];

const OPEN_EYES: Shape[] = [
    { d: oval(37.5, 49, 4.2, 5) + oval(62.5, 49, 4.2, 5), color: ink },
    { d: oval(38.9, 47, 1.6) + oval(63.9, 47, 1.6), color: white },
];

/** Plume, from back to front, on a square of 100. */
export const MASCOT: Record<MascotMood, { motion: MotionName; layers: MascotLayer[] }> = {
    calm: {
        motion: 'bob',
        layers: [
            { shapes: PLUME, motion: 'sway' },
            {
                shapes: [
                    FEET,
                    {
                        d: 'M23 52C13 57 7 66 7 73Q9 76 13 75Q15 81 21 78L28 72ZM77 52C87 57 93 66 93 73Q91 76 87 75Q85 81 79 78L72 72Z',
                        fill: teal,
                    },
                    body(coral),
                    { d: 'M43.5 54Q50 48 56.5 54Q55 60 50 63Q45 60 43.5 54Z', fill: orange },
                ],
            },
            { shapes: OPEN_EYES, motion: 'blink' },
        ],
    },
    cheer: {
        motion: 'hop',
        layers: [
            {
                shapes: [
                    {
                        d: 'M17 9Q18.5 15.5 25 17Q18.5 18.5 17 25Q15.5 18.5 9 17Q15.5 15.5 17 9ZM85 10Q86 15 91 16Q86 17 85 22Q84 17 79 16Q84 15 85 10Z',
                        fill: yellow,
                    },
                ],
                motion: 'burst',
            },
            {
                shapes: [
                    { d: 'M27 54C22 43 14 35 7 34C3 38 4 44 8 48C4 51 7 57 12 58C11 65 19 70 27 69Z', fill: teal },
                ],
                motion: 'flapRightWing',
            },
            {
                shapes: [
                    {
                        d: 'M73 54C78 43 86 35 93 34C97 38 96 44 92 48C96 51 93 57 88 58C89 65 81 70 73 69Z',
                        fill: teal,
                    },
                ],
                motion: 'flapLeftWing',
            },
            {
                shapes: [
                    ...PLUME,
                    FEET,
                    body(coral),
                    { d: 'M31.5 48Q36.5 40 41.5 48M58.5 48Q63.5 40 68.5 48', color: ink, width: 3.2 },
                    {
                        d: 'M44 55Q44 66 50 66Q56 66 56 55Z',
                        fill: maroon,
                        marks: [{ d: oval(50, 66, 5, 4.5), color: coral }],
                    },
                    { d: 'M42.5 54Q50 46.5 57.5 54Q54 58 50 59Q46 58 42.5 54Z', fill: orange },
                ],
            },
        ],
    },
    concern: {
        motion: 'lean',
        layers: [
            {
                shapes: [
                    ...DROOPING_PLUME,
                    FEET,
                    body(peach),
                    {
                        d: 'M20 60C13 69 15 81 24 88C31 80 31 68 20 60ZM80 60C87 69 85 81 76 88C69 80 69 68 80 60Z',
                        fill: teal,
                    },
                    { d: 'M44 59Q46 53 50 53Q54 53 56 59L50 63Z', fill: orange },
                    { d: 'M30 42Q37 41.5 42 36.5M70 42Q63 41.5 58 36.5', color: ink, width: OUTLINE_WIDTH },
                ],
            },
            { shapes: OPEN_EYES, motion: 'blink' },
        ],
    },
};
