import type { MotionScript } from '@/types/art';

function swing(origin: string, degrees: number, milliseconds: number, repeats: number): MotionScript {
    const rest = { transform: 'rotate(0deg)' };
    const keyframes = { '0%': rest, '50%': { transform: `rotate(${degrees}deg)` }, '100%': rest };
    return { keyframes, origin, milliseconds, repeats };
}

function pose(rise: number, width: number, height: number): { transform: string } {
    return { transform: `translateY(${-rise}%) scaleX(${width}) scaleY(${height})` };
}

const REST = pose(0, 1, 1);

/** Every motion ends within five seconds, and where it began, so a still mascot is the drawing itself. */
export const MOTIONS = {
    hop: {
        keyframes: {
            '0%': REST,
            '18%': pose(0, 1.06, 0.92),
            '50%': pose(9, 0.97, 1.03),
            '82%': pose(0, 1.04, 0.95),
            '100%': REST,
        },
        origin: '50% 95%',
        milliseconds: 640,
        repeats: 3,
    },
    bob: {
        keyframes: { '0%': REST, '50%': pose(0, 1.02, 0.965), '100%': REST },
        origin: '50% 95%',
        milliseconds: 2400,
        repeats: 2,
    },
    blink: {
        keyframes: { '0%': REST, '44%': REST, '49%': pose(0, 1, 0.1), '54%': REST, '100%': REST },
        origin: '50% 49%',
        milliseconds: 2400,
        repeats: 2,
    },
    burst: {
        keyframes: { '0%': REST, '18%': pose(0, 0.8, 0.8), '60%': pose(0, 1.06, 1.06), '100%': REST },
        origin: '50% 50%',
        milliseconds: 640,
        repeats: 3,
    },
    flapRightWing: swing('26% 62%', -18, 320, 6),
    flapLeftWing: swing('74% 62%', 18, 320, 6),
    sway: swing('50% 28%', 7, 2400, 2),
    lean: swing('50% 95%', -3, 3200, 1),
} satisfies Record<string, MotionScript>;

export type MotionName = keyof typeof MOTIONS;
