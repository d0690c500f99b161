import { File, Paths } from 'expo-file-system';

import { loadBirds } from '@/services/diary/birds';
import { loadEntry } from '@/services/diary/entries';
import { startUp } from '@/services/startup';

import { atEachWrite, disk, drain, listFiles, moveDocuments, restartServices, setNow, sql, TODAY } from './phone';
import { seedBird, seedEntry, seedPhoto } from './seed';

test('a restart keeps what was committed, and drops an open transaction and the connection’s pragmas', async () => {
    await seedBird();
    await sql('BEGIN; DELETE FROM birds');
    await restartServices();
    expect(await sql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
    expect(await loadBirds()).toHaveLength(1);
});

test.each(['fail', 'kill'] as const)('"%s" reaches every write of a save with a photo', async (fault) => {
    const outcomes = [];
    const writes = await atEachWrite(fault, {
        given: seedBird,
        when: async (bird) => seedEntry(bird, TODAY, { weightTenths: 950, photos: [await seedPhoto()] }),
        check: async (bird, succeeded) => {
            await startUp();
            await drain();
            outcomes.push(succeeded);
            expect(Boolean(await loadEntry(bird.id, TODAY))).toBe(succeeded);
            expect(listFiles()).toHaveLength(succeeded ? 2 : 0);
        },
    });
    expect(writes).toBeGreaterThan(8);
    const expectedOutcomes = [...Array(writes).fill(false), true];
    // The second write deletes the picker's cached copy, and its failure does not fail the save.
    expectedOutcomes[1] = fault === 'fail';
    expect(outcomes).toEqual(expectedOutcomes);
});

test('a full disk tears a write, and still lets the file be deleted', () => {
    const file = new File(Paths.document, 'a.txt');
    disk.setFull(true);
    expect(() => file.write('abcd')).toThrow('ENOSPC');
    expect(file.textSync()).toBe('ab');
    file.delete();
    expect(listFiles()).toEqual([]);
});

test('moving the documents keeps the files and ends their old addresses', () => {
    const file = new File(Paths.document, 'a.txt');
    file.write('abcd');
    moveDocuments();
    expect(file.exists).toBe(false);
    expect(new File(Paths.document, 'a.txt').textSync()).toBe('abcd');
});

test('the day follows the phone’s zone', async () => {
    setNow('2026-06-15T13:00:00Z', 'Pacific/Auckland');
    expect((await startUp()).today).toBe('2026-06-16');
});

test('what Hermes lacks is missing', () => {
    expect('toSorted' in []).toBe(false);
    expect('PluralRules' in Intl).toBe(false);
});
