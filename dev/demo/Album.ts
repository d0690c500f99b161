import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { THUMBNAIL_LONG_EDGE } from '@/constants/limits';
import type { SpeciesId } from '@/constants/species';
import { thumbnailOf } from '@/utils/photoNames';

import { birdJpeg, type Plumage } from '../gallery/pictures';

/** One content, stored under each of its names. */
export interface PhotoFile {
    names: string[];
    bytes: Buffer;
}

const PLUMAGES: Partial<Record<SpeciesId, Plumage>> = {
    cockatiel: 'grey',
    budgerigar: 'blue',
    canary: 'yellow',
    green_winged_macaw: 'red',
};

const drawings = new Map<Plumage, Promise<[Buffer, Buffer]>>();

async function draw(plumage: Plumage): Promise<[Buffer, Buffer]> {
    const picture = await birdJpeg(plumage);
    return [picture, await sharp(picture).resize(THUMBNAIL_LONG_EDGE).toBuffer()];
}

/** Hands out file names for photos, then draws the pictures that belong under them. */
export class Album {
    private readonly names = new Map<Plumage, string[]>();

    add(speciesId: SpeciesId | null): string {
        const plumage = (speciesId && PLUMAGES[speciesId]) ?? 'green';
        const name = `${randomUUID()}.jpg`;
        this.names.set(plumage, [...(this.names.get(plumage) ?? []), name]);
        return name;
    }

    async files(): Promise<PhotoFile[]> {
        const pairs = [...this.names].map(async ([plumage, names]) => {
            const drawing = drawings.get(plumage) ?? draw(plumage);
            drawings.set(plumage, drawing);
            const [picture, thumbnail] = await drawing;
            return [
                { names, bytes: picture },
                { names: names.map(thumbnailOf), bytes: thumbnail },
            ];
        });
        return (await Promise.all(pairs)).flat();
    }
}
