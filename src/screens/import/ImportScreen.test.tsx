import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { launchApp, tap } from '@dev/jest/app';
import { disk, documentPicker, listFiles, sql } from '@dev/jest/phone';
import { seedBird, seedEntry } from '@dev/jest/seed';

async function stored() {
    const rows = await sql(`SELECT name || ' ' || date || ' ' || weight_tenths AS row
        FROM entries JOIN birds ON birds.id = bird_id ORDER BY name, date`);
    return rows.map(({ row }) => row);
}

async function pick(content) {
    documentPicker.choice = content && { name: 'weights.csv', content };
    await tap('tab-settings', 'import-pick');
}

const choose = (name) => tap(screen.getByRole('radio', { name }));

test('previews a flock, keeps existing days, lists skipped rows, and adds nothing the second time', async () => {
    const log = 'Date,Kiwi,Sol\n2026-06-09,91,118\n2026-06-10,92,oops\n';
    await seedEntry(await seedBird(), '2026-06-09', { weightTenths: 950 });
    await launchApp();
    await pick(log);

    const [kiwi, sol] = screen.getAllByTestId('import-bird');
    expect(kiwi).toHaveTextContent(/1 new record.*10 Jun 2026.*92.0 g.*stay as they are: 1/);
    expect(sol).toHaveTextContent(/Sol.*9 Jun 2026.*118.0 g/);
    expect(screen.getByText('Row 3: “oops” isn’t valid in its column.')).toBeOnTheScreen();
    expect(await stored()).toEqual(['Kiwi 2026-06-09 950']);
    expect(listFiles(Paths.cache)).toEqual([]);

    fireEvent.press(screen.getByTestId('import-run'));
    await tap('import-run');
    expect(screen.getByText('2 records imported')).toBeOnTheScreen();
    expect(screen.queryByTestId('import-screen')).toBeNull();
    expect(await stored()).toEqual(['Kiwi 2026-06-09 950', 'Kiwi 2026-06-10 920', 'Sol 2026-06-09 1180']);

    await pick(log);
    expect(screen.getAllByText('0 new records')).toHaveLength(2);
    expect(screen.getByTestId('import-run')).toBeDisabled();
});

test('asks about the date, the number and the bird before it can run', async () => {
    await seedBird();
    await seedBird({ name: 'Rio' });
    await launchApp();
    await pick('date;weight\n03/04/2026;1.250');
    expect(screen.getByText('What does “03/04/2026” mean?')).toBeOnTheScreen();
    for (const answer of ['4 Mar 2026', '1250.0 g']) {
        await choose(answer);
        expect(screen.getByTestId('import-run')).toBeDisabled();
    }
    await tap('import-target');
    await choose(/Rio/);
    await tap('import-run');
    expect(await stored()).toEqual(['Rio 2026-03-04 12500']);
});

test('the columns and the unit can be corrected', async () => {
    await seedBird();
    await launchApp();
    await pick('2026-06-09,21,14.5');
    expect(screen.getByText('Choose the date column and the weight column.')).toBeOnTheScreen();
    await tap('import-column-2');
    await choose('Weight');
    await tap('import-unit');
    await choose('Ounces');
    await tap('import-run');
    expect(await stored()).toEqual(['Kiwi 2026-06-09 4111']);
});

test('a cancelled pick does nothing, another encoding is explained, and a full disk keeps the preview', async () => {
    const log = 'date,weight,note\n2026-06-09,91,très calme';
    await seedBird();
    await launchApp();
    await pick(null);
    expect(screen.queryByTestId('import-screen')).toBeNull();

    await pick(Buffer.from(log, 'latin1'));
    expect(screen.getByText(/Save as, then “CSV UTF-8”/)).toBeOnTheScreen();
    documentPicker.choice.content = log;
    await tap('import-another');

    disk.setFull(true);
    await tap('import-run');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    disk.setFull(false);
    expect(await stored()).toEqual([]);
    await tap('confirm-yes', 'import-run');
    expect(await stored()).toEqual(['Kiwi 2026-06-09 910']);
});
