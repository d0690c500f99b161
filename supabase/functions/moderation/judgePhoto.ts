import type { RejectionReason } from '@/types/gallery';
import { cleanJpeg } from './cleanJpeg.ts';
import { decodeJpeg, makeThumbnail } from './codec.ts';
import { scorePicture, type Scores } from './scorePicture.ts';

export type Verdict = { rejection: RejectionReason } | { rejection: null; photo: Uint8Array; thumbnail: Uint8Array };

// docs/moderation.md gives what these thresholds let through and turn away.
const BIRD = { possible: 0.11, seen: 0.2 };
// The hand that holds a bird counts as a person to the detector.
const PERSON = { seen: 0.55, subject: 0.65, subjectBesideBird: 0.8 };
// Pale plumage and wood shavings look like skin to the safety model.
const UNSAFE = { likely: 0.7, birdAlone: 0.9 };

export function rejectionFor({ unsafe, person, bird }: Scores): RejectionReason | null {
    if (![unsafe, person, bird].every(Number.isFinite)) throw new Error('The models gave no scores');
    const birdSeen = bird >= BIRD.seen;
    if (unsafe >= (birdSeen && person < PERSON.seen ? UNSAFE.birdAlone : UNSAFE.likely)) return 'unsafe';
    if (person >= (birdSeen ? PERSON.subjectBesideBird : PERSON.subject)) return 'person';
    return bird >= BIRD.possible ? null : 'noBird';
}

/** Throws, and so decides nothing, if the codec or a model cannot run. */
export async function judgePhoto(upload: Uint8Array): Promise<Verdict> {
    const cleaned = cleanJpeg(upload);
    if (cleaned.rejection) return cleaned;
    const picture = await decodeJpeg(cleaned.jpeg);
    if (!picture) return { rejection: 'broken' };
    const rejection = rejectionFor(await scorePicture(picture));
    return rejection ? { rejection } : { rejection, photo: cleaned.jpeg, thumbnail: await makeThumbnail(picture) };
}
