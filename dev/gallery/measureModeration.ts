// npx tsx dev/gallery/measureModeration.ts FOLDER…: moderation's verdicts on folders of pictures.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { PHOTO_LONG_EDGE } from '@/constants/limits';
import { judgePhoto } from '../../supabase/functions/moderation/judgePhoto';

function asTheAppSendsIt(file: string): Promise<Buffer> {
    return sharp(file)
        .rotate()
        .flatten({ background: 'white' })
        .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 80 })
        .toBuffer();
}

async function main(): Promise<void> {
    for (const folder of process.argv.slice(2)) {
        const names = await readdir(folder);
        let approved = 0;
        let thumbnailBytes = 0;
        for (const name of names) {
            const verdict = await judgePhoto(await asTheAppSendsIt(join(folder, name)));
            if (verdict.rejection) {
                console.log(`${verdict.rejection}\t${name}`);
            } else {
                approved++;
                thumbnailBytes += verdict.thumbnail.length;
            }
        }
        const kilobytes = Math.round(thumbnailBytes / 1000);
        console.log(`${folder}: ${approved} of ${names.length} approved, with ${kilobytes} kB of thumbnails`);
    }
}

void main();
