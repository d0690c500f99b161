import { backUp, restore, wholeDiary } from '@dev/jest/backups';
import { daysAgo, listFiles, newPhone, setNow, sql, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto, seedSettings, seedWeights } from '@dev/jest/seed';

import { changeBird, loadBirds } from '@/services/diary/birds';
import { loadEntry, markDay, saveEntry } from '@/services/diary/entries';
import { loadOverview } from '@/services/diary/overview';

const later = (hour = 15) => setNow(`${TODAY}T${hour}:00:00Z`);
const weights = async () => (await sql('SELECT date, weight_tenths FROM entries ORDER BY date')).map(Object.values);
const photos = (count) => Promise.all(Array.from({ length: count }, () => seedPhoto()));

async function moveToNewPhone() {
    const backup = await backUp();
    await newPhone();
    later(18);
    return backup;
}

test('an old backup overwrites nothing newer, and brings no removed photo back', async () => {
    const bird = await seedBird();
    await seedEntry(bird, TODAY, { weightTenths: 950, note: 'typo', photos: await photos(1) });
    const backup = await backUp();
    later();
    await seedEntry(bird, TODAY, { weightTenths: 940 });
    await changeBird(bird.id, { name: 'Kiwi II' });
    await seedSettings({ themeColor: 'pink' });
    const before = await wholeDiary();
    await restore(backup);
    expect(await wholeDiary()).toEqual(before);
});

test('a newer backup brings edits, moved days and shared marks', async () => {
    const bird = await seedBird();
    await seedEntry(bird, daysAgo(1), { weightTenths: 950, photos: await photos(1) });
    const first = await backUp();
    later();
    const moved = await loadEntry(bird.id, daysAgo(1));
    const photoIdsToShare = [moved.photos[0].id];
    await saveEntry({ ...moved, openedOn: daysAgo(1), date: TODAY, values: moved, photoIdsToShare });
    await seedEntry(bird, daysAgo(1), { weightTenths: 930 });
    await changeBird(bird.id, { name: 'Kiwi II' });
    const second = await backUp();
    const { settings, ...wanted } = await wholeDiary();
    await newPhone();
    await restore(first);
    await restore(second);
    expect(await wholeDiary()).toMatchObject(wanted);
});

describe('a bird that was added again on the new phone', () => {
    test('gets its history and missing details, and today is judged against them', async () => {
        await seedWeights(await seedBird({ name: 'Pip', sex: 'male' }), Array(20).fill(95), daysAgo(1));
        const backup = await moveToNewPhone();
        const pip = await seedBird({ name: 'pip', speciesId: null });
        await seedEntry(pip, TODAY, { weightTenths: 820 });
        await restore(backup);
        expect(await loadBirds()).toMatchObject([{ id: pip.id, name: 'pip', speciesId: 'cockatiel', sex: 'male' }]);
        expect(await loadOverview(pip.id, TODAY)).toMatchObject({ streak: 21, verdict: { level: 'vet' } });
    });

    test('keeps both sides of a day that was logged twice, and a second restore adds nothing', async () => {
        const values = { weightTenths: 950, songLevel: 'lots', note: 'old phone', signs: ['thirst'] };
        await seedEntry(await seedBird(), TODAY, { ...values, photos: await photos(3) });
        const backup = await moveToNewPhone();
        const bird = await seedBird();
        const own = await photos(2);
        await seedEntry(bird, TODAY, { weightTenths: 940, note: 'new phone', signs: ['limping'], photos: own });
        await restore(backup);
        const entry = await loadEntry(bird.id, TODAY);
        expect(entry).toMatchObject({
            weightTenths: 940,
            songLevel: 'lots',
            note: 'old phone\nnew phone',
            signs: ['limping', 'thirst'],
            photos: expect.arrayContaining(own),
        });
        expect([entry.photos.length, listFiles().length]).toEqual([4, 8]);
        const once = await wholeDiary();
        await restore(backup);
        expect(await wholeDiary()).toEqual(once);
    });

    test('is still known after it has been renamed', async () => {
        await seedWeights(await seedBird(), [95, 96]);
        const backup = await moveToNewPhone();
        const bird = await seedBird();
        await restore(backup);
        await changeBird(bird.id, { name: 'Mango' });
        await markDay(bird.id, TODAY, { weightTenths: 970 });
        await restore(backup);
        expect(await loadBirds()).toMatchObject([{ name: 'Mango' }]);
        expect(await weights()).toEqual([
            [daysAgo(1), 950],
            [TODAY, 970],
        ]);
    });

    test.each([
        ['of another species', { speciesId: 'canary' }],
        ['archived', { archived: true }],
    ])('is not mixed with a namesake that is %s', async (_, details) => {
        await seedWeights(await seedBird(details), [20]);
        const backup = await moveToNewPhone();
        const bird = await seedBird();
        await restore(backup);
        expect(await loadBirds()).toHaveLength(2);
        expect(await loadEntry(bird.id, TODAY)).toBeNull();
    });

    test('is not guessed at where the backup holds two of its name', async () => {
        await seedWeights(await seedBird(), [80]);
        await seedWeights(await seedBird(), [110]);
        const backup = await moveToNewPhone();
        const bird = await seedBird();
        await restore(backup);
        expect(await loadBirds()).toHaveLength(3);
        expect(await loadEntry(bird.id, TODAY)).toBeNull();
    });
});
