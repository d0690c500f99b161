import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { launchApp, pickDay, settle, tap } from '@dev/jest/app';
import { daysAgo, disk, holdTimers, listFiles, setToday, shareSheet, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedSettings, seedWeights } from '@dev/jest/seed';

const HEADER = '\ufeffdate,bird,species,weight_g,condition,song,food_g,note';
const sharedRows = () => shareSheet.files.at(-1).text.split('\r\n').slice(1, -1);
const csvFiles = () => listFiles(Paths.cache).filter((path) => path.endsWith('.csv'));

async function openExport() {
    await launchApp();
    await tap('tab-settings', 'open-export');
}

test('three entries give a header and three rows, and a note with a comma is quoted', async () => {
    const bird = await seedBird();
    await seedSettings({ locale: 'de', weightUnit: 'kg' });
    await seedEntry(bird, '2026-04-03', { weightTenths: 12505 });
    await seedEntry(bird, '2026-04-04', { condition: 'fair', note: 'quiet, but ate' });
    await seedEntry(bird, '2026-04-05', { songLevel: 'lots', foodTenths: 85 });
    await openExport();
    await tap('export-run');

    expect(shareSheet.files).toMatchObject([
        {
            name: 'Kiwi-2026-04-03_2026-06-15.csv',
            options: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
            text: [
                HEADER,
                '2026-04-03,Kiwi,Cockatiel,1250.5,,,,',
                '2026-04-04,Kiwi,Cockatiel,,fair,,,"quiet, but ate"',
                '2026-04-05,Kiwi,Cockatiel,,,lots,8.5,',
                '',
            ].join('\r\n'),
        },
    ]);
    expect(csvFiles()).toHaveLength(1);
});

test('starts with every record, even one dated tomorrow, and a range includes both its ends', async () => {
    await seedWeights(await seedBird(), Array(400).fill(95), daysAgo(-1));
    await openExport();
    expect(screen.getByText('400 records')).toBeOnTheScreen();
    await tap('export-run');
    expect(sharedRows()).toHaveLength(400);

    await tap('export-range-1w', 'export-run');
    expect(sharedRows()[0]).toContain(daysAgo(7));

    await pickDay('export-from', '2026-05-01');
    await pickDay('export-to', '2026-05-10');
    await tap('export-run');
    expect(sharedRows()).toHaveLength(10);

    await tap('export-summary');
    expect(screen.getByText(/1 May.* to 10 May/)).toBeOnTheScreen();
});

test('an empty range gives the header and a notice, and a backward one an error', async () => {
    await seedEntry(await seedBird(), daysAgo(20), { weightTenths: 950 });
    await openExport();
    await tap('export-range-1w', 'export-run');
    expect(screen.getByText(/no records in this period/)).toBeOnTheScreen();

    await pickDay('export-to', daysAgo(30));
    await tap('export-run');
    expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
    expect(shareSheet.files.map(({ text }) => text)).toEqual([`${HEADER}\r\n`]);
});

test('any bird gets a usable file name, an archived one too, and the year is the same in Thai', async () => {
    await seedBird({ name: 'Pip/Pop' });
    await seedBird({ name: 'ピーちゃん', archived: true });
    await seedSettings({ locale: 'th' });
    await openExport();
    await tap('export-run', 'export-bird');
    await tap(screen.getByText('ピーちゃん'), 'export-run');
    expect(shareSheet.files.map(({ name }) => name)).toEqual([
        `Pip-Pop-${TODAY}_${TODAY}.csv`,
        `ピーちゃん-${TODAY}_${TODAY}.csv`,
    ]);
});

test('a double tap shares once, and a share sheet that never answers does not block the screen', async () => {
    await seedBird();
    await openExport();
    shareSheet.hangs = true;
    holdTimers();
    fireEvent.press(screen.getByTestId('export-run'));
    await tap('export-run');
    expect(shareSheet.files).toHaveLength(1);

    await settle(() => jest.advanceTimersByTime(1000));
    shareSheet.hangs = false;
    await tap('export-run');
    expect(shareSheet.files).toHaveLength(2);
});

test('a full disk and a refused share are explained, and old files are cleared away', async () => {
    await seedBird();
    await openExport();
    disk.setFull(true);
    await tap('export-run');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(csvFiles()).toEqual([]);

    disk.setFull(false);
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
    await tap('confirm-yes', 'export-run');
    expect(screen.getByText(/Another share request/)).toBeOnTheScreen();

    setToday(daysAgo(-2));
    await tap('confirm-yes', 'export-run');
    expect(csvFiles()).toHaveLength(1);
});
