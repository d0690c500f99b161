import fc from 'fast-check';

import { anyBirdRecords } from '@dev/csv/arbitraries';
import { readText } from '@dev/csv/reading';
import { atEachWrite, daysAgo, newPhone, sql, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedWeights } from '@dev/jest/seed';

import { loadBirds } from './birds';
import { loadCsv, loadWholeRange } from './csvExport';
import { storeImport } from './csvImport';
import { loadEntry } from './entries';
import { loadOverview } from './overview';

const importText = async (text) => storeImport(readText(text, {}, { birds: await loadBirds() }).birds);
const exportAll = async (bird) => loadCsv(bird, await loadWholeRange(bird.id, TODAY));
const diary = () => Promise.all(['birds', 'entries', 'weighings'].map((table) => sql(`SELECT * FROM ${table}`)));

test('export, then import on another phone, gives the same eight columns, and a second import adds nothing', async () => {
    const property = fc.asyncProperty(anyBirdRecords, async ({ records, ...details }) => {
        await newPhone();
        const bird = await seedBird(details);
        for (const { date, ...values } of records) await seedEntry(bird, date, values);
        const csv = await exportAll(bird);

        await newPhone();
        expect((await importText(csv)).recordCount).toBe(records.length);
        expect(await importText(csv)).toEqual({ recordCount: 0, birdIds: [] });
        expect(await Promise.all((await loadBirds()).map(exportAll))).toEqual([csv]);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a day that has an entry keeps it whole', async () => {
    const bird = await seedBird();
    await seedEntry(bird, TODAY, { note: 'mine', signs: ['limping'] });
    const entry = await loadEntry(bird.id, TODAY);
    expect((await importText(`date,weight\n${TODAY},90\n${daysAgo(1)},91`)).recordCount).toBe(1);
    expect(await loadEntry(bird.id, TODAY)).toEqual(entry);
});

test('later weights are judged against the imported ones', async () => {
    const bird = await seedBird();
    await seedWeights(bird, [85]);
    await importText(`date,weight\n${daysAgo(3)},100`);
    expect((await loadOverview(bird.id, TODAY)).verdict.level).toBe('vet');
});

test.each(['fail', 'kill'])('a "%s" at any write leaves the diary as it was', async (fault) => {
    const rows = Array.from({ length: 250 }, (_, day) => `${daysAgo(day)},90,35`);
    const writes = await atEachWrite(fault, {
        given: async () => {
            await seedWeights(await seedBird(), [95, 94]);
            return diary();
        },
        when: () => importText(`date,Kiwi,Pip\n${rows.join('\n')}`),
        check: async (before, succeeded) => {
            if (succeeded) expect((await diary()).map((table) => table.length)).toEqual([2, 500, 500]);
            else expect(await diary()).toEqual(before);
        },
    });
    expect(writes).toBeGreaterThan(8);
});
