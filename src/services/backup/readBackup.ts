import type { Day, EntryWithPhotos } from '@/types/diary';
import type { PickedFile } from '@/types/files';

import { jsonOf, memberAt, openArchive, type Member } from './archive';
import { avatarFilesOf, PATHS, photoFilesOf, refuseUnless, withThumbnails, type BackupHead } from './format';
import { reporterFor, type Report, type Watcher } from './progress';
import { readEnd, readHead, readPage } from './records';

export interface BirdRecords {
    count: number;
    from: Day;
    to: Day;
    firstEntryId: string;
}

interface OpenBackup {
    file: PickedFile;
    head: BackupHead;
    /** Where the members after the head start. */
    body: number;
}

export interface InspectedBackup extends OpenBackup {
    photoCount: number;
    /** By bird id. */
    records: Map<string, BirdRecords>;
    pages: Member[];
}

interface Visitor {
    onPage: (entries: EntryWithPhotos[], member: Member) => Promise<void> | void;
    /** Only ever a file that the birds or the last page named. */
    onPhoto?: (file: string, member: Member) => Promise<void>;
}

/** Goes through the file once, holding one page and one photo at a time. */
export async function walkBackup({ file, head, body }: OpenBackup, visitor: Visitor, report: Report): Promise<void> {
    const birdIds = new Set(head.birds.map((bird) => bird.id));
    let awaitedFiles = new Set(withThumbnails(avatarFilesOf(head.birds)));
    let entryCount = 0;
    let fileCount = 0;
    let member = await memberAt(file, body);
    for (; member.path !== PATHS.end; member = await memberAt(file, member.next)) {
        if (member.path.startsWith(PATHS.entries)) {
            const entries = readPage(await jsonOf(member));
            entryCount += entries.length;
            refuseUnless(entries.length && entryCount <= head.entryCount);
            refuseUnless(entries.every((entry) => birdIds.has(entry.birdId)));
            awaitedFiles = new Set(withThumbnails(photoFilesOf(entries)));
            await visitor.onPage(entries, member);
        } else {
            const name = member.path.slice(PATHS.photos.length);
            refuseUnless(member.path.startsWith(PATHS.photos) && awaitedFiles.delete(name));
            fileCount++;
            await visitor.onPhoto?.(name, member);
        }
        await report(member.next / file.size);
    }
    refuseUnless(entryCount === head.entryCount && fileCount === readEnd(await jsonOf(member)).fileCount);
}

/** Checks every record and says what the file holds. It changes nothing; photos are checked as they are restored. */
export async function inspectBackup(file: PickedFile, watcher: Watcher): Promise<InspectedBackup> {
    const first = await openArchive(file);
    refuseUnless(first.path === PATHS.diary);
    const head = readHead(await jsonOf(first));
    const backup: InspectedBackup = { file, head, body: first.next, photoCount: 0, records: new Map(), pages: [] };

    const onPage = (entries: EntryWithPhotos[], member: Member): void => {
        backup.pages.push(member);
        for (const { id, birdId, date, photos } of entries) {
            const records = backup.records.get(birdId) ?? { count: 0, from: date, to: '', firstEntryId: id };
            refuseUnless(date > records.to);
            backup.records.set(birdId, { ...records, count: records.count + 1, to: date });
            backup.photoCount += photos.length;
        }
    };
    await walkBackup(backup, { onPage }, reporterFor(watcher));
    return backup;
}
