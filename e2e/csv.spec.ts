import { daysAgo, expect, test } from './support/test';

const HEADER = '\ufeffdate,bird,species,weight_g,condition,song,food_g,note';
const entries = [
    { date: '2026-03-10', weightTenths: 950, note: 'Quiet, but ate well' },
    { date: '2026-03-11', weightTenths: 945, note: '=2 sprays of millet' },
    { date: '2026-03-12', weightTenths: 952 },
];
const diary = { birds: [{ name: 'ピーちゃん', entries }] };

test.describe('west of Greenwich', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('three entries export as a header and three rows, which another device imports', async ({
        app,
        anotherApp,
    }) => {
        await app.open(diary);
        await app.tap('tab-charts', 'open-export');
        const { name, bytes } = await app.download('export-run');
        expect(name).toMatch(/^ピーちゃん-2026-03-10_.*\.csv$/);
        expect(bytes.toString().split('\r\n')).toEqual([
            HEADER,
            '2026-03-10,ピーちゃん,Cockatiel,95.0,,,,"Quiet, but ate well"',
            `2026-03-11,ピーちゃん,Cockatiel,94.5,,,,"'=2 sprays of millet"`,
            '2026-03-12,ピーちゃん,Cockatiel,95.2,,,,',
            '',
        ]);

        await app.id('export-from').fill(daysAgo(2));
        await expect(app.id('export-empty')).toBeVisible();
        expect((await app.download('export-run')).bytes.toString()).toBe(`${HEADER}\r\n`);

        const other = await anotherApp();
        await other.open({ birds: [{ name: 'Rio' }] });
        await other.tap('tab-settings');
        await other.pickFile('import-pick', name, 'text/csv', bytes);
        await other.tap('import-run', 'tab-settings', 'open-export');
        expect((await other.download('export-run')).bytes).toEqual(bytes);
    });
});

test('after a refused file, an ambiguous date is asked about, and the import survives a restart', async ({ app }) => {
    const log = 'Datum;Gewicht\n03.04.2026;35,5';
    await app.open({ birds: [{ name: 'Pip' }] });
    await app.tap('tab-settings');
    await app.pickFile('import-pick', 'log.csv', 'text/csv', Buffer.from(`\ufeff${log}`, 'utf16le'));
    await expect(app.id('import-refused')).toContainText('CSV UTF-8');

    await app.pickFile('import-another', 'log.csv', 'application/vnd.ms-excel', log);
    await expect(app.id('import-run')).toBeDisabled();
    await app.page.getByRole('radio', { name: '3 Apr 2026' }).click();
    await app.tap('import-run');
    await expect(app.page.getByText('1 record imported')).toBeVisible();

    await app.restart();
    await app.tap('tab-settings', 'open-export');
    expect((await app.download('export-run')).bytes.toString()).toContain('2026-04-03,Pip,Cockatiel,35.5,');
});
