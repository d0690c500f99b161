import { pack, rewrite, spoiled, unpack } from '@dev/backup/forge';
import { backUp, restore, UNWATCHED, wholeDiary } from '@dev/jest/backups';
import {
    atEachWrite,
    daysAgo,
    disk,
    drain,
    listFiles,
    newPhone,
    setNow,
    shareSheet,
    sql,
    TODAY,
} from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto, seedSettings, seedWeights } from '@dev/jest/seed';
import { Paths } from 'expo-file-system';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import * as filePicker from '@/services/device/filePicker';
import { erasePhotoFile } from '@/services/device/photoFolder';
import { loadBirds } from '@/services/diary/birds';
import { loadEntry } from '@/services/diary/entries';
import { loadSettings } from '@/services/diary/settings';
import { startUp } from '@/services/startup';

import { BackupRefusal } from './format';
import { makeBackup } from './makeBackup';
import { encodeHeader } from './tar';

const FORMAT_1 = new Uint8Array(readFileSync(`${__dirname}/fixtures/format-1.tar`));

describe('a backup', () => {
    test('restores into an empty install as the same rows and photo bytes, and shares nothing again', async () => {
        const kiwi = await seedBird({
            sex: 'female',
            birthDate: '2020-02-29',
            avatarFile: (await seedPhoto({ label: 'avatar' })).file,
            chosenUsuals: [{ since: daysAgo(9), tenths: 940 }],
        });
        const pii = await seedBird({ name: 'ピーちゃん', speciesId: null, archived: true });
        await seedBird({ name: 'No records' });
        await seedWeights(
            kiwi,
            Array.from({ length: 450 }, (_, day) => 95 + (day % 3)),
            daysAgo(1),
        );
        await seedEntry(pii, daysAgo(3), { note: '🐦'.repeat(2000), foodTenths: 0 });
        await seedEntry(kiwi, TODAY, {
            weightTenths: 801,
            condition: 'poor',
            songLevel: 'silent',
            signs: ['fluffed', 'thirst'],
            passedSigns: ['thirst'],
            events: ['vetVisit'],
            note: '"Ruhe", <b>&\nשלום',
            photos: [await seedPhoto({ label: 'one' }), await seedPhoto({ label: 'two' })],
            share: true,
        });
        await seedSettings({ themeColor: 'teal', locale: 'ja', reminderTime: '07:30', widgetBirdId: kiwi.id });
        const backup = await backUp();
        const original = await wholeDiary();
        expect(shareSheet.files[0].name).toBe(`Plumeko-backup-${TODAY}.tar`);

        await newPhone();
        await restore(backup);
        expect(await wholeDiary()).toEqual(original);
        expect((await loadBirds()).map((bird) => bird.name)).toEqual(['Kiwi', 'No records', 'ピーちゃん']);
        expect(await sql('SELECT * FROM upload_jobs')).toEqual([]);
        expect(await sql('SELECT * FROM loose_files')).toEqual([]);
        await restore(backup);
        expect(await wholeDiary()).toEqual(original);
    });

    test('of the first format opens whole', async () => {
        await restore(FORMAT_1);
        const [pip, archived] = await loadBirds();
        expect(pip).toMatchObject({ name: 'Pip', speciesId: 'cockatiel', sex: 'male', birthDate: '2021-04-02' });
        expect(archived).toMatchObject({ name: 'ピーちゃん', archived: true });
        expect(await loadEntry(pip.id, '2026-06-14')).toMatchObject({
            weightTenths: 902,
            condition: 'fair',
            songLevel: 'some',
            foodTenths: 85,
            note: 'Said "hello", twice',
            signs: ['thirst'],
            passedSigns: ['thirst'],
            events: ['newTune'],
            photos: [{ shared: true }],
        });
        expect(await loadSettings()).toMatchObject({ themeColor: 'teal', weightUnit: 'g', chosenBirdId: pip.id });
        expect(await sql('SELECT date FROM entries')).toHaveLength(4);
        expect(listFiles()).toHaveLength(4);
    });

    test('can be unpacked by tar', async () => {
        await restore(FORMAT_1);
        const input = await backUp();
        const names = execFileSync('tar', ['-tf', '-'], { input }).toString().trim().split('\n');
        expect(names).toHaveLength(8);
        expect(JSON.parse(execFileSync('tar', ['-xOf', '-', names[1]], { input }).toString()).entryCount).toBe(4);
    });

    test('leaves out a photo whose file is gone, and an earlier backup brings it back', async () => {
        await restore(FORMAT_1);
        const { files } = await wholeDiary();
        await erasePhotoFile((await sql('SELECT file FROM photos'))[0].file);
        const later = await backUp();
        await newPhone();
        await restore(later);
        expect(listFiles()).toHaveLength(3);
        await restore(FORMAT_1);
        expect((await wholeDiary()).files).toEqual(files);
    });

    test('that fails or is called off leaves no file, and does not count as made', async () => {
        await seedWeights(await seedBird(), [95]);
        disk.faultAtWrite('fail', 8);
        await expect(backUp()).rejects.toThrow('ENOSPC');
        await expect(makeBackup({ ...UNWATCHED, signal: { aborted: true } })).rejects.toThrow('Called off');
        expect(listFiles(Paths.cache)).toEqual([]);
        expect((await loadSettings()).lastBackupAt).toBeNull();
    });
});

describe('a restore', () => {
    async function seedOwnDiary() {
        setNow('2026-07-01T12:00:00Z');
        await startUp();
        await seedEntry(await seedBird({ name: 'Pip' }), '2026-06-14', { note: 'own', photos: [await seedPhoto()] });
        return wholeDiary();
    }

    test.each(['fail', 'kill'] as const)('is all or nothing under "%s" at any write', async (fault) => {
        const writes = await atEachWrite(fault, {
            given: seedOwnDiary,
            when: () => restore(FORMAT_1),
            check: async (before, succeeded) => {
                await startUp();
                await drain();
                if (!succeeded) {
                    expect(await wholeDiary()).toEqual(before);
                    await restore(FORMAT_1);
                }
                const { birds, entries, files } = await wholeDiary();
                expect([birds.length, entries.length, files.length]).toEqual([2, 4, 6]);
            },
        });
        expect(writes).toBeGreaterThan(15);
    });

    test('that is called off changes nothing', async () => {
        const before = await seedOwnDiary();
        for (const steps of [0, 3, 6]) {
            let looks = 0;
            const signal = Object.defineProperty({}, 'aborted', { get: () => looks++ >= steps });
            await expect(restore(FORMAT_1, { ...UNWATCHED, signal })).rejects.toThrow('Called off');
            expect(await wholeDiary()).toEqual(before);
        }
    });

    const parts = unpack(FORMAT_1);
    const renamed = (file) =>
        pack(
            unpack(rewrite(FORMAT_1, 'entries', /"file":"[^"]+"/, `"file":"${file}"`)).map((part, index) =>
                index === 5
                    ? { ...part, path: `photos/${file}` }
                    : index === 6
                      ? { ...part, path: `photos/thumb-${file}` }
                      : part,
            ),
        );
    const inLastPhoto = Buffer.from(FORMAT_1).lastIndexOf('photos/') + 600;
    const hugeMember = encodeHeader({ name: 'diary.0123456789abcdef.json', size: 2 ** 32, seconds: 0 });

    test('accepts any plain photo name', async () => {
        await restore(renamed('plain.jpg'));
        expect(listFiles()).toContain('photos/plain.jpg');
    });

    test.each([
        ['foreign', 'a CSV', Buffer.from('date,bird,weight_g\n2026-01-01,Pip,95')],
        ['foreign', 'another tar', pack([{ path: 'notes.txt', bytes: Buffer.from('hello') }])],
        ['cutOff', 'an empty file', new Uint8Array()],
        ['cutOff', 'half a file', FORMAT_1.slice(0, FORMAT_1.length / 2)],
        ['cutOff', 'a file without its last byte', FORMAT_1.slice(0, -1)],
        ['newer', 'a later version', rewrite(FORMAT_1, 'plumeko', '"version":1', '"version":2')],
        ['tooLarge', 'too many entries', rewrite(FORMAT_1, 'diary', '"entryCount":4', '"entryCount":2000001')],
        ['tooLarge', 'a member of 4 GB', Buffer.concat([FORMAT_1.slice(0, 1024), hugeMember, FORMAT_1])],
        [
            'damaged',
            'a changed digit',
            Buffer.from(Buffer.from(FORMAT_1).toString('latin1').replace(':902', ':802'), 'latin1'),
        ],
        ['damaged', 'a changed photo', FORMAT_1.map((byte, index) => (index === inLastPhoto ? byte ^ 1 : byte))],
        ['damaged', 'a lost photo', pack(parts.filter((_, index) => index !== 5))],
        ['damaged', 'a name that leaves the folder', renamed('../SQLite/a.jpg')],
        ['damaged', 'an escaped name that leaves the folder', renamed('%2e%2e%2fa.jpg')],
        ['damaged', 'a name of a thumbnail', renamed('thumb-a.jpg')],
        ['damaged', 'a weight of zero', rewrite(FORMAT_1, 'entries', ':902', ':0')],
        ['damaged', 'a day that does not exist', rewrite(FORMAT_1, 'entries', '"2026-06-14"', '"2026-06-31"')],
        ['damaged', 'one day twice', rewrite(FORMAT_1, 'entries', '"2026-06-14"', '"2026-06-13"')],
        ['damaged', 'an entry without its bird', rewrite(FORMAT_1, 'entries', /"birdId":"[^"]+"/, '"birdId":"x"')],
    ])('refuses as %s: %s', async (reason, _, bytes) => {
        const before = await seedOwnDiary();
        await expect(restore(new Uint8Array(bytes))).rejects.toEqual(new BackupRefusal(reason));
        expect(await wholeDiary()).toEqual(before);
    });

    test('of a spoiled file is refused cleanly or gives a working diary, reading it a few times at most', async () => {
        const reads = jest.spyOn(filePicker, 'readPickedFile');
        const property = fc.asyncProperty(spoiled(FORMAT_1), async (bytes) => {
            await newPhone();
            await loadBirds();
            const before = await wholeDiary();
            reads.mockClear();
            const failure = await restore(bytes).catch((error) => error);
            if (failure) {
                expect(failure).toBeInstanceOf(BackupRefusal);
                expect(await wholeDiary()).toEqual(before);
            } else {
                await startUp();
                await backUp();
            }
            expect(reads.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(
                4 * bytes.length + 512,
            );
        });
        await fc.assert(property, { seed: 6, numRuns: 100 });
    });
});
