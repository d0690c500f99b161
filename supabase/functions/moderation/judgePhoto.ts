import type { RejectionReason } from '@/types/gallery';
import { cleanJpeg } from './cleanJpeg.ts';
import { decodeJpeg, makeThumbnail } from './codec.ts';
import { scorePicture, type Scores } from './scorePicture.ts';

export type Verdict = { rejection: RejectionReason } | { rejection: null; photo: Uint8Array; thumbnail: Uint8Array };

// docs/moderation.md gives what these thresholds let through and turn away.
const UNSAFE_FROM = 0.7;
const PERSON_FROM = 0.65;
const BIRD_FROM = 0.1;

export function rejectionFor({ unsafe, person, bird }: Scores): RejectionReason | null {
    if (![unsafe, person, bird].every(Number.isFinite)) throw new Error('The models gave no scores');
    if (unsafe >= UNSAFE_FROM) return 'unsafe';
    if (person >= PERSON_FROM) return 'person';
    return bird >= BIRD_FROM ? null : 'noBird';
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
