import { createHash } from 'node:crypto';

import { withLocalGallery, type LocalGallery } from '../gallery/localSupabase';
import { ROOT } from './paths';

/** Each checkout keeps to ports of its own: two can test at once, and builds that name the port stay cached. */
export function withOwnGallery<Result>(job: (gallery: LocalGallery) => Promise<Result>): Promise<Result> {
    process.env.GALLERY_PORT ??= String(20_000 + (createHash('sha1').update(ROOT).digest().readUInt16BE() % 1000) * 10);
    return withLocalGallery(job);
}
