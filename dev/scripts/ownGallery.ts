import { createHash } from 'node:crypto';

import { ROOT } from './paths';

/** Each checkout has ports of its own: two can test at once, and builds that name the port stay cached. */
export function keepToOwnGalleryPort(): void {
    process.env.GALLERY_PORT ??= String(20_000 + (createHash('sha1').update(ROOT).digest().readUInt16BE() % 1000) * 10);
}
