import { oval } from './oval';

// One perched bird on a square of 100, facing the end side, with its eye near (64, 33).

const UPRIGHT_WING = 'M50 48C60 48 63 59 57 66C51 73 38 76 25 74C30 63 37 48 50 48Z';
const LEVEL_WING = 'M52 49C62 48 66 58 60 65C53 73 34 72 21 61C32 57 41 50 52 49Z';

export const BUILDS = {
    slim: {
        body: 'M59 17C70 17 77 25 77 36C77 42 76 46 76 52C76 67 66 78 52 78C44 78 36 76 31 71C33 60 40 51 41 38C41 25 48 17 59 17Z',
        wing: UPRIGHT_WING,
    },
    stocky: {
        body: 'M58 16C70 16 78 24 78 36C78 43 80 48 79 55C78 70 66 79 52 79C42 79 34 76 30 70C30 58 37 50 38 37C39 24 46 16 58 16Z',
        wing: UPRIGHT_WING,
    },
    round: {
        body: 'M59 19C71 19 77 27 77 38C82 47 81 60 74 69C68 76 59 79 50 78C38 77 28 70 24 58C33 54 39 47 40 38C41 26 48 19 59 19Z',
        wing: LEVEL_WING,
    },
    dove: {
        body: 'M64 20C72 20 77 26 76 35C75 42 82 48 81 58C80 71 68 78 54 78C42 78 31 73 23 61C36 57 48 52 50 40C51 28 54 20 64 20Z',
        wing: LEVEL_WING,
    },
    ball: {
        body: 'M61 20C72 20 77 28 77 38C84 47 83 61 76 69C69 77 59 79 49 79C34 79 19 73 14 60C19 47 30 40 44 38C45 27 51 20 61 20Z',
        wing: 'M44 47C55 47 58 56 53 62C46 69 31 67 21 60C27 52 35 47 44 47Z',
    },
};

export const TAILS = {
    long: 'M37 62C25 68 11 77 3 88C18 88 34 83 47 74Z',
    short: 'M35 66L19 81Q22 88 30 88L46 74Z',
    perky: 'M34 57L13 45Q9 48 12 53Q7 55 8 60L33 70Z',
    fan: 'M34 59L11 57Q6 65 13 73L38 70Z',
    pin: 'M34 58Q20 58 7 66Q22 73 38 71Z',
    none: undefined,
};

export const BEAKS = {
    small: { upper: 'M73 32C80 29 86 35 83 43Q82 46 79 48Q78 43 72 41Q70 36 73 32Z', lower: undefined },
    hooked: { upper: 'M75 28C85 26 91 37 84 49Q82 42 73 40Q71 33 75 28Z', lower: 'M72 39Q70 48 77 49Q82 48 82 41Z' },
    huge: { upper: 'M74 24C89 21 96 38 85 54Q84 43 72 40Q70 31 74 24Z', lower: 'M72 38Q67 50 77 52Q84 50 84 41Z' },
    cone: { upper: 'M75 30Q83 31 88 37Q82 43 75 43Q70 37 75 30Z', lower: undefined },
    thin: { upper: 'M75 32Q82 34 87 39L75 39Q73 35 75 32Z', lower: undefined },
    dagger: { upper: 'M75 29Q87 29 92 39Q84 43 75 42Q70 35 75 29Z', lower: undefined },
};

export const CRESTS = {
    wisp: 'M70 23C71 10 62 1 50 0Q55 4 56 9Q51 6 45 7Q50 11 52 21Z',
    curl: 'M69 22C61 16 61 8 67 1Q56 1 52 11Q48 7 49 1Q39 7 44 17Q37 15 34 10Q30 25 43 31Z',
    umbrella: 'M71 23C76 11 69 3 62 8C59 -1 48 0 48 9C41 3 33 10 38 17C28 17 29 30 42 32Z',
    tuft: 'M71 23C70 12 62 6 54 7L55 11Q49 8 43 11L46 15Q40 15 37 19L44 28Z',
};

export interface Marking {
    d: string;
    width?: number;
}

/** Painted in this order, and cut to the body's edge. */
export const BODY_MARKINGS = {
    front: { d: 'M50 56Q56 43 72 43L90 36V90H22L38 68Z' },
    belly: { d: 'M20 64H50Q70 70 90 60V90H20Z' },
    vest: { d: 'M20 52H56L71 68L82 52V90H20Z' },
    flank: { d: 'M20 60H60Q68 62 64 69Q52 80 20 74Z' },
    vent: { d: 'M20 70Q54 68 66 74V90H20Z' },
    bib: { d: 'M30 36H90V54Q70 66 54 56L30 50Z' },
    hood: { d: 'M30 0H95V48Q70 59 54 48Q44 42 30 42Z' },
    mask: { d: 'M54 10H95V51Q70 59 58 52Q44 44 47 27Z' },
    face: { d: 'M58 10H95V44Q70 52 60 46Q50 40 52 28Q53 19 58 10Z' },
    cap: { d: 'M30 0H95V32H66Q52 30 36 38Z' },
    forehead: { d: 'M56 10Q57 24 68 27L80 35H95V10Z' },
    throat: { d: 'M68 40Q60 46 64 50Q72 57 84 54V40Z' },
    bareFace: { d: 'M78 25Q60 21 56 30Q55 41 73 46Z' },
    jowl: { d: oval(57, 41, 8, 6.2) },
    cheek: { d: oval(57, 42, 5.6) },
    lores: { d: oval(72, 33, 5.5, 7) },
    eyeStripe: { d: 'M76 29L54 35', width: 6 },
    wattle: { d: 'M60 41Q53 43 52 36Q48 32 42 35', width: 5 },
    ring: { d: 'M74 49Q70 55 62 51Q54 47 50 41', width: 3 },
    collar: { d: 'M38 36Q44 41 51 42', width: 4.4 },
    halfCollar: { d: 'M47 38L58 43', width: 4 },
    gorget: { d: 'M65 48Q69 57 82 54', width: 4.4 },
    napeBars: { d: 'M45 22Q50 23 53 26M40 28Q46 29 50 32M39 35Q45 36 49 39M38 42Q43 42 47 45', width: 1.8 },
    breastBars: { d: 'M65 52Q72 55 80 52M66 57Q72 60 80 57M65 62Q71 65 79 62', width: 1.6 },
    cheekFlash: { d: 'M62 41L58 44', width: 4 },
    throatSpots: { d: oval(61, 49, 1.5) + oval(66, 51, 1.5) + oval(71, 51, 1.5) },
    tear: { d: 'M65 37V45', width: 2.2 },
    faceLines: { d: 'M59 37Q64 41 70 38M64 41Q67 43 70 42', width: 1.1 },
} satisfies Record<string, Marking>;

/** Painted in this order, and cut to the wing's edge. */
export const WING_MARKINGS = {
    wingBand: { d: 'M34 48Q44 62 64 60V80H15V48Z' },
    wingTip: { d: 'M28 54Q38 68 58 69V80H15V54Z' },
    shoulder: { d: oval(53, 52, 8, 6) },
    wingBars: { d: 'M41 50Q46 58 59 57M35 55Q41 64 55 64M30 62Q36 70 46 71', width: 2 },
    twinBars: { d: 'M44 53Q43 62 50 70M35 56Q34 63 40 70', width: 3.6 },
    wingSpots: { d: oval(53, 55, 1.6) + oval(45, 57, 1.6) + oval(55, 62, 1.6) + oval(47, 64, 1.6) + oval(37, 62, 1.6) },
} satisfies Record<string, Marking>;

export const WING_FEATHERS = 'M38 67Q45 66 50 62M40 61Q44 60 47 57';
export const CERE = oval(76.5, 31, 4.2, 3.2);
export const EYE = { ring: oval(64, 33, 5.4), pupil: oval(64, 33, 3.4), glint: oval(65.1, 31.8, 1.15) };
export const LEGS = 'M50 77V86M46 87L50 86L55 87M61 75V86M58 87L61 86L66 87';
