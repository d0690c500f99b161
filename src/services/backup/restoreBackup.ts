import { read, type Database } from '@/services/database/connection';
import { readPhotoFile, writePhotoFile } from '@/services/device/photoFolder';
import { writeDiary } from '@/services/diary/changes';
import { announceFiles, eraseAllLooseFiles } from '@/services/diary/looseFiles';
import { selectItems } from '@/services/diary/rows';
import { rejudge } from '@/services/diary/weighings';

import { jsonOf, type Member } from './archive';
import { avatarFilesOf, photoFilesOf, refuseUnless, withThumbnails } from './format';
import { mergeBirds } from './mergeBirds';
import { mergeEntries } from './mergeEntries';
import { reporterFor, type Report, type Watcher } from './progress';
import { walkBackup, type InspectedBackup } from './readBackup';
import { readPage } from './records';

/** For the progress bar: storing a page of entries takes about as long as this many photos. */
const PHOTOS_PER_PAGE = 4;

const UNHELD_FILES = `SELECT json_quote(value) AS item FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM photos WHERE file = value)
    AND NOT EXISTS (SELECT 1 FROM birds WHERE avatar_file = value)`;

/** New files are announced before they are written, so they are erased again unless the rows follow. */
async function copyPhotos(backup: InspectedBackup, report: Report): Promise<void> {
    let newFiles = new Set<string>();
    const announce = async (files: string[]): Promise<void> => {
        if (!files.length) return;
        const unheld = await read((db) => selectItems<string>(db, UNHELD_FILES, [JSON.stringify(files)]));
        await announceFiles(unheld);
        newFiles = new Set(withThumbnails(unheld));
    };
    const onPhoto = async (file: string, member: Member): Promise<void> => {
        const bytes = await member.bytes();
        const own = newFiles.has(file) ? null : await readPhotoFile(file);
        // A photo of the diary is written only where its file is gone, or is the cut-off start of this one.
        if (!own || (own.length < bytes.length && own.every((byte, index) => byte === bytes[index]))) {
            await writePhotoFile(file, bytes);
        }
    };
    await announce(avatarFilesOf(backup.head.birds));
    await walkBackup(backup, { onPage: (entries) => announce(photoFilesOf(entries)), onPhoto }, report);
}

async function storeRows(db: Database, backup: InspectedBackup, report: Report): Promise<void> {
    const birdIds = await mergeBirds(db, backup);
    const mergePage = async (page: Member, onTaken: 'wait' | 'combine'): Promise<boolean> => {
        const entries = readPage(await jsonOf(page));
        for (const entry of entries) entry.birdId = birdIds.get(entry.birdId) ?? entry.birdId;
        return mergeEntries(db, entries, onTaken);
    };
    let stepsDone = 0;
    const advance = (steps: number): Promise<void> =>
        report((stepsDone += steps) / (backup.pages.length + birdIds.size));

    const waiting: Member[] = [];
    for (const page of backup.pages) {
        const waits = await mergePage(page, 'wait');
        if (waits) waiting.push(page);
        await advance(waits ? 0 : 1);
    }
    for (const page of waiting) {
        await mergePage(page, 'combine');
        await advance(1);
    }
    for (const birdId of birdIds.values()) {
        await rejudge(db, birdId);
        await advance(1);
    }
}

/** All or nothing: the diary changes only with the one transaction at the end. */
export async function restoreBackup(backup: InspectedBackup, watcher: Watcher): Promise<void> {
    const report = reporterFor(watcher);
    const photoShare = backup.photoCount / (backup.photoCount + PHOTOS_PER_PAGE * backup.pages.length + 1);
    try {
        await copyPhotos(backup, (share) => report(share * photoShare));
        await writeDiary((db) => storeRows(db, backup, (share) => report(photoShare + share * (1 - photoShare))));
    } catch (error) {
        // Only the database can see that two pages claim the same photo file.
        refuseUnless(!/constraint failed/.test(String(error)));
        throw error;
    } finally {
        await eraseAllLooseFiles();
    }
}
