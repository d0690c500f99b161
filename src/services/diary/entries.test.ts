import fc from 'fast-check';

import { MIGRATIONS } from '@/services/database/migrate';
import { startUp } from '@/services/startup';
import { thumbnailOf } from '@/utils/photoNames';
import { adultRangeOf } from '@/utils/species';
import { judgeWeighings } from '@/utils/weightRule';
import { atEachWrite, daysAgo, drain, listFiles, sql, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto, seedWeights } from '@dev/jest/seed';

import { deleteBird } from './birds';
import { deleteEntry, loadEntry, markDay, saveEntry } from './entries';

async function expectNothingOrphaned() {
    await startUp();
    await drain();
    const held = await sql('SELECT file FROM photos UNION SELECT avatar_file FROM birds WHERE avatar_file NOT NULL');
    const expected = held.flatMap(({ file }) => [`photos/${file}`, `photos/${thumbnailOf(file)}`]);
    expect(listFiles()).toEqual(expected.sort());
    expect(await sql('PRAGMA foreign_key_check')).toEqual([]);
    expect(await sql(`SELECT date, judged ->> 'tenths' AS tenths FROM weighings`)).toEqual(
        await sql('SELECT date, weight_tenths AS tenths FROM entries WHERE tenths NOT NULL ORDER BY date'),
    );
}

async function birdWithPhoto() {
    const bird = await seedBird({ avatarFile: (await seedPhoto()).file });
    await seedEntry(bird, TODAY, { weightTenths: 950, photos: [await seedPhoto()] });
    return { bird, before: await loadEntry(bird.id, TODAY) };
}

describe.each(['fail', 'kill'])('with a "%s" at each write', (fault) => {
    test('a save stores all of the entry or none of it', async () => {
        const writes = await atEachWrite(fault, {
            given: birdWithPhoto,
            when: async ({ bird }) =>
                seedEntry(bird, TODAY, { weightTenths: 900, photos: [await seedPhoto()], share: true }),
            check: async ({ bird, before }, succeeded) => {
                const entry = await loadEntry(bird.id, TODAY);
                const isNew = succeeded || entry.weightTenths === 900;
                expect(entry).toMatchObject(isNew ? { weightTenths: 900, photos: [{ shared: true }] } : before);
                expect(await sql('SELECT id FROM upload_jobs')).toHaveLength(Number(isNew));
                await expectNothingOrphaned();
            },
        });
        expect(writes).toBeGreaterThan(8);
    });

    test.each([
        ['an entry', (bird) => deleteEntry(bird.id, TODAY)],
        ['a bird', (bird) => deleteBird(bird.id)],
    ])('deleting %s takes all of it or none of it', async (_, remove) => {
        const writes = await atEachWrite(fault, {
            given: birdWithPhoto,
            when: ({ bird }) => remove(bird),
            check: async ({ bird, before }, succeeded) => {
                expect(succeeded ? [null] : [null, before]).toContainEqual(await loadEntry(bird.id, TODAY));
                await expectNothingOrphaned();
            },
        });
        expect(writes).toBeGreaterThan(3);
    });

    test('a diary of the first version opens whole after its migration', async () => {
        const writes = await atEachWrite(fault, {
            given: () =>
                sql(`${MIGRATIONS[0]}; PRAGMA user_version = 1;
                INSERT INTO birds VALUES ('pip', 'Pip', 'canary', '2020-02-29', NULL, 0, 'then', 'then');
                INSERT INTO entries VALUES ('a', 'pip', '${daysAgo(1)}', 200, NULL, NULL, NULL, '', 'then', 'then'),
                    ('b', 'pip', '${TODAY}', 170, 'fair', 'some', 35, 'Très calme', 'then', 'then')`),
            when: startUp,
            check: async () => {
                const { birds, overview } = await startUp();
                expect(birds).toMatchObject([
                    { name: 'Pip', speciesId: 'canary', birthDate: '2020-02-29', growing: false },
                ]);
                expect(overview).toMatchObject({
                    todayEntry: {
                        weightTenths: 170,
                        condition: 'fair',
                        songLevel: 'some',
                        foodTenths: 35,
                        note: 'Très calme',
                        signs: [],
                    },
                    streak: 2,
                    verdict: { level: 'vet' },
                });
                expect(await sql(`SELECT id FROM entries WHERE note_folded = 'TRES CALME'`)).toEqual([{ id: 'b' }]);
            },
        });
        expect(writes).toBeGreaterThan(3);
    });
});

test('overlapping writes are all stored', async () => {
    const { id } = await seedBird();
    await Promise.all(
        [{ condition: 'good' }, { songLevel: 'lots' }, { weightTenths: 950 }].map((mark) => markDay(id, TODAY, mark)),
    );
    expect(await loadEntry(id, TODAY)).toMatchObject({ condition: 'good', songLevel: 'lots', weightTenths: 950 });
});

test.each([
    [TODAY, { weightTenths: 9 }],
    [TODAY, { weightTenths: 95.5 }],
    [TODAY, { foodTenths: 10_001 }],
    [TODAY, { condition: 'great' }],
    [TODAY, { note: 'a'.repeat(2001) }],
    ['2026-02-30', { note: 'x' }],
    ['15/06/2026', { note: 'x' }],
])('the database itself refuses a bad entry (%#)', async (date, values) => {
    await expect(seedEntry(await seedBird(), date, values)).rejects.toThrow(/constraint|cannot store/i);
});

test('an entry is never moved on top of another', async () => {
    const bird = await seedBird();
    await seedWeights(bird, [90, 95]);
    const values = await loadEntry(bird.id, TODAY);
    await expect(
        saveEntry({ birdId: bird.id, openedOn: TODAY, date: daysAgo(1), values, photos: [], photoIdsToShare: [] }),
    ).rejects.toThrow(/UNIQUE/);
    expect((await loadEntry(bird.id, daysAgo(1))).weightTenths).toBe(900);
});

test('after any edits, the stored warnings are those of a full replay', async () => {
    const edit = fc.record({ age: fc.nat(200), tenths: fc.option(fc.integer({ min: 800, max: 1000 })) });
    await fc.assert(
        fc.asyncProperty(fc.array(edit, { minLength: 5, maxLength: 15 }), async (edits) => {
            const bird = await seedBird();
            await seedWeights(
                bird,
                Array.from({ length: 180 }, (_, day) => 95 - day / 20),
            );
            for (const { age, tenths } of edits) await markDay(bird.id, daysAgo(age), { weightTenths: tenths });
            const weighings = await sql(
                'SELECT date, weight_tenths AS tenths FROM entries WHERE bird_id = ? ORDER BY date',
                [bird.id],
            );
            const judged = await sql('SELECT judged FROM weighings WHERE bird_id = ? ORDER BY date', [bird.id]);
            expect(judged.map((row) => JSON.parse(row.judged))).toEqual(
                judgeWeighings(weighings, { ...bird, adultRange: adultRangeOf(bird.speciesId) }),
            );
        }),
        { seed: 21, numRuns: 10 },
    );
});
