import {
    BEAKS,
    BODY_MARKINGS,
    BUILDS,
    CERE,
    CRESTS,
    EYE,
    LEGS,
    type Marking,
    TAILS,
    WING_FEATHERS,
    WING_MARKINGS,
} from '@/constants/art/birdParts';
import { OUTLINE_WIDTH, type Paint, PAINTS } from '@/constants/art/paints';
import { type Plumage, PLUMAGE, UNKNOWN_PLUMAGE } from '@/constants/art/plumage';
import type { SpeciesId } from '@/constants/species';
import type { Mark, Shape, Solid } from '@/types/art';

import { knownSpecies } from './species';

export interface BirdPicture {
    disc: string;
    viewBox: string;
    shapes: Shape[];
}

function paintMarkings(markings: Record<string, Marking>, paints: Partial<Record<string, Paint>>): Mark[] {
    return Object.entries(markings).flatMap(([name, marking]) => {
        const paint = paints[name];
        return paint ? [{ ...marking, color: PAINTS[paint] }] : [];
    });
}

function solid(d: string | undefined, paint: Paint, marks?: Mark[]): Solid | undefined {
    return d ? { d, fill: PAINTS[paint], marks } : undefined;
}

/** The tightest view that keeps tail and crest on the disc. */
function frame({ tail, crest }: Plumage): string {
    if (tail[0] === 'long') return crest ? '-16 -7 117 117' : '-9 1 110 110';
    return crest ? '-1 -6 106 106' : '1 3 98 98';
}

/** Assembles a species from the shared parts, from back to front. */
export function birdPicture(speciesId: SpeciesId | null): BirdPicture {
    const known = knownSpecies(speciesId);
    const plumage = known ? PLUMAGE[known] : UNKNOWN_PLUMAGE;
    const { crest, cere, eyeRing, marks } = plumage;
    const [build, bodyPaint, wingPaint] = plumage.body;
    const [tail, tailPaint] = plumage.tail;
    const [beak, upperPaint, lowerPaint = upperPaint] = plumage.beak;
    const wingMarks = paintMarkings(WING_MARKINGS, marks);
    const shapes = [
        { d: LEGS, color: PAINTS.ink, width: OUTLINE_WIDTH },
        solid(TAILS[tail], tailPaint),
        crest && solid(CRESTS[crest[0]], crest[1]),
        solid(BUILDS[build].body, bodyPaint, paintMarkings(BODY_MARKINGS, marks)),
        solid(BUILDS[build].wing, wingPaint, wingMarks),
        wingMarks.length ? undefined : { d: WING_FEATHERS, color: PAINTS.ink, width: 1.6 },
        solid(BEAKS[beak].lower, lowerPaint),
        solid(BEAKS[beak].upper, upperPaint),
        cere && solid(CERE, cere),
        eyeRing && { d: EYE.ring, color: PAINTS[eyeRing] },
        { d: EYE.pupil, color: PAINTS.ink },
        { d: EYE.glint, color: PAINTS.white },
    ];
    return {
        disc: PAINTS[plumage.disc],
        viewBox: frame(plumage),
        shapes: shapes.filter((shape) => shape !== undefined),
    };
}
