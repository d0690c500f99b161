import { read, type Database } from '@/services/database/connection';
import { getCurrentDay } from '@/services/device/clock';
import { readPhotoFile } from '@/services/device/photoFolder';
import { shareFile } from '@/services/device/sharing';
import { selectBirds } from '@/services/diary/birds';
import { ENTRY_JSON, selectItems } from '@/services/diary/rows';
import { saveSettings, selectSettings } from '@/services/diary/settings';
import type { EntryWithPhotos, Instant } from '@/types/diary';

import { appendJson, appendMember, type Append } from './archive';
import { avatarFilesOf, ENTRIES_PER_PAGE, PATHS, photoFilesOf, STAMP, withThumbnails } from './format';
import { reporterFor, type Report, type Watcher } from './progress';
import { readHead, readPage } from './records';

function pageAfter(db: Database, last?: EntryWithPhotos): Promise<EntryWithPhotos[]> {
    return selectItems(
        db,
        `SELECT ${ENTRY_JSON} AS item FROM entries WHERE (bird_id, date) > (?, ?) ORDER BY bird_id, date LIMIT ?`,
        [last?.birdId ?? '', last?.date ?? '', ENTRIES_PER_PAGE],
    );
}

async function countRows(db: Database, table: 'entries' | 'photos'): Promise<number> {
    return (await db.getFirstAsync<{ count: number }>(`SELECT count(*) AS count FROM ${table}`))?.count ?? 0;
}

/** Records pass the restore's own checks on their way out, so a backup that would be refused is never made. */
async function writeBackup(db: Database, append: Append, createdAt: Instant, report: Report): Promise<void> {
    const birds = await selectBirds(db);
    const entryCount = await countRows(db, 'entries');
    const avatars = avatarFilesOf(birds);
    const steps = Math.ceil(entryCount / ENTRIES_PER_PAGE) + 2 * (avatars.length + (await countRows(db, 'photos')));
    let stepsDone = 0;
    let fileCount = 0;

    const appendPhotos = async (files: string[]): Promise<void> => {
        for (const file of withThumbnails(files)) {
            const bytes = await readPhotoFile(file);
            if (bytes?.length) {
                await appendMember(append, PATHS.photos + file, bytes);
                fileCount++;
            }
            await report(++stepsDone / steps);
        }
    };

    await appendJson(append, PATHS.stamp, STAMP);
    await appendJson(
        append,
        PATHS.diary,
        readHead({ createdAt, entryCount, birds, settings: await selectSettings(db) }),
    );
    await appendPhotos(avatars);
    let pageNumber = 0;
    for (let page = await pageAfter(db); page.length; page = await pageAfter(db, page.at(-1))) {
        await appendJson(append, `${PATHS.entries}${++pageNumber}.json`, readPage(page));
        await appendPhotos(photoFilesOf(page));
        await report(++stepsDone / steps);
    }
    await appendJson(append, PATHS.end, { fileCount });
}

/** Hands the whole diary to the share sheet. It holds the database while it writes, so the file is of one moment. */
export async function makeBackup(watcher: Watcher): Promise<void> {
    const createdAt = new Date().toISOString();
    await shareFile({ title: `Plumeko backup ${getCurrentDay()}`, kind: 'tar' }, (append) =>
        read((db) => writeBackup(db, append, createdAt, reporterFor(watcher))),
    );
    await saveSettings({ lastBackupAt: createdAt });
}
