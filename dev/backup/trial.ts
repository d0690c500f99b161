// One measurement, in a process of its own: `trial FOLDER KIND SIZE` prints its figures as JSON.
import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { linkSync, mkdirSync, mkdtempSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BackupRefusal } from '@/services/backup/format';
import { makeBackup } from '@/services/backup/makeBackup';
import { inspectBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { closeDatabase, write } from '@/services/database/connection';
import { addBird } from '@/services/diary/birds';
import { addPhotos, putEntries } from '@/services/diary/rows';
import type { Entry } from '@/types/diary';
import { thumbnailOf } from '@/utils/photoNames';

import { largeFlock } from '../demo/largeFlock';
import { entryOf, PLAIN_BIRD } from '../demo/records';
import { spoiled } from './forge';
import { Paths, phone } from './nodePhone';

const [folder = '', kind = '', size] = process.argv.slice(2);
const watcher = { onProgress: (): void => undefined, signal: new AbortController().signal };

async function freshInstall(): Promise<void> {
    await closeDatabase();
    Paths.document = Paths.cache = mkdtempSync(join(folder, 'phone-'));
}

async function fillDiary(birdCount: number, days: number): Promise<Entry[]> {
    await freshInstall();
    const stored: Entry[] = [];
    for (const { entries = [], ...details } of largeFlock(birdCount, days, '2026-06-15').birds) {
        const bird = await addBird({ ...PLAIN_BIRD, ...details });
        stored.push(...entries.map((entry) => entryOf(bird.id, entry)));
    }
    await write((db) => putEntries(db, stored));
    return stored;
}

async function fillAlbum(count: number): Promise<void> {
    const entries = await fillDiary(1, count);
    const photos = entries.map(({ id, createdAt }) => ({
        id: randomUUID(),
        entryId: id,
        file: `${id}.jpg`,
        takenAt: createdAt,
        shared: false,
    }));
    const path = (...parts: string[]): string => join(Paths.document, ...parts);
    mkdirSync(path('photos'));
    writeFileSync(path('photo'), randomBytes(400_000));
    writeFileSync(path('thumbnail'), randomBytes(20_000));
    for (const { file } of photos) {
        linkSync(path('photo'), path('photos', file));
        linkSync(path('thumbnail'), path('photos', thumbnailOf(file)));
    }
    await write((db) => addPhotos(db, photos));
}

async function restore(uri: string): Promise<void> {
    await restoreBackup(await inspectBackup({ uri, name: 'backup.tar', size: statSync(uri).size }, watcher), watcher);
}

/** Processor time, which other work on the machine disturbs less than it does the clock. */
async function timed(job: () => Promise<unknown>): Promise<number> {
    const before = process.cpuUsage();
    await job();
    const { user, system } = process.cpuUsage(before);
    return (user + system) / 1000;
}

const processMb = (): number => process.resourceUsage().maxRSS / 1024;

function liveMb(): number {
    // Buffers that one collection finds are freed by the next.
    gc!();
    gc!();
    const { heapUsed, arrayBuffers } = process.memoryUsage();
    return (heapUsed + arrayBuffers) / 2 ** 20;
}

const TRIALS = {
    async time(days: number) {
        let [backupMs, restoreMs] = [Infinity, Infinity];
        await fillDiary(12, days);
        for (let round = 0; round < 3; round++) {
            backupMs = Math.min(backupMs, await timed(() => makeBackup(watcher)));
            await freshInstall();
            restoreMs = Math.min(restoreMs, await timed(() => restore(phone.shared)));
        }
        return { backupMs, restoreMs };
    },

    async memory(photos: number) {
        await fillAlbum(photos);
        let [writes, peakLiveMb] = [0, 0];
        phone.onWrite = () => void (++writes % 101 || (peakLiveMb = Math.max(peakLiveMb, liveMb())));
        await makeBackup(watcher);
        return { liveMb: peakLiveMb, processMb: processMb(), fileMb: statSync(phone.shared).size / 2 ** 20 };
    },

    async fuzz(numRuns: number) {
        const sound = new Uint8Array(readFileSync('src/services/backup/fixtures/format-1.tar'));
        const uri = join(folder, 'spoiled.tar');
        let [slowestMs, refused] = [0, 0];
        const countRefusal = (error: unknown): void => {
            if (!(error instanceof BackupRefusal)) throw error;
            refused++;
        };
        const property = fc.asyncProperty(spoiled(sound), async (bytes) => {
            await freshInstall();
            writeFileSync(uri, bytes);
            slowestMs = Math.max(slowestMs, await timed(() => restore(uri).catch(countRefusal)));
        });
        await fc.assert(property, { seed: 8, numRuns, endOnFailure: true });
        return { slowestMs, refused, processMb: processMb() };
    },
};

export type Trials = typeof TRIALS;

void TRIALS[kind as keyof Trials](Number(size)).then((figures) => console.log(JSON.stringify(figures)));
