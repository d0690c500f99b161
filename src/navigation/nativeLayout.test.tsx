import { launchApp, settle, tap } from '@dev/jest/app';
import { startGalleryServer } from '@dev/jest/gallery/server';
import { findHorizontalOverflows, findNativeLayoutMismatches, getNativeBox } from '@dev/jest/nativeLayout';
import { daysAgo, documentPicker, setDisplay, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto, seedSettings, seedWeights } from '@dev/jest/seed';

/** The testIDs to tap from Diary. Screens stay mounted, so each case also covers those that it passes through. */
const TAP_SEQUENCES = [
    ['bird-switcher'],
    ['entry-today', 'entry-library', 'back'],
    ['entry-today', 'open-signs'],
    ['tab-guide', 'topic-body'],
    ['tab-guide', 'topic-vet'],
    ['tab-settings', 'backup-run'],
    ['edit-bird', 'bird-species'],
    ['open-flock'],
    ['open-history', 'history-filters', 'filter-fair'],
    ['open-history', 'history-view'],
    ['tab-charts', 'charts-summary'],
    ['tab-gallery', 'gallery-post'],
    ['tab-gallery', 'my-uploads'],
    ['tab-gallery', 'order-liked'],
    ['tab-guide', 'guide-cockatiel'],
    ['tab-settings', 'import-pick'],
    ['tab-settings', 'restore-pick'],
    ['tab-settings', 'open-export'],
];

test('the first-run screen has the same layout in Yoga as in CSS', async () => {
    await launchApp();
    expect(await findNativeLayoutMismatches()).toEqual([]);
});

test.each(TAP_SEQUENCES.map((testIDs) => [testIDs]))(
    'after tapping %j the layout is the same in Yoga as in CSS',
    async (testIDs) => {
        startGalleryServer();
        documentPicker.choice = { name: 'log.csv', content: 'date,weight\n03/04/2026,95' };
        const bird = await seedBird({ birthDate: daysAgo(900) });
        await seedBird({ name: 'Pip' });
        await seedWeights(bird, [95, 94, 95], daysAgo(1));
        await seedEntry(bird, TODAY, {
            weightTenths: 840,
            condition: 'poor',
            signs: ['fluffed'],
            photos: [await seedPhoto()],
            share: true,
        });
        await launchApp();
        for (const testID of testIDs) {
            await tap(testID);
            await settle();
        }
        expect(await findNativeLayoutMismatches()).toEqual([]);
    },
);

test('the days of a partial calendar week align with those of a full week', async () => {
    await seedBird();
    await launchApp();
    await tap('open-history', 'history-view');
    expect(await getNativeBox('calendar-2026-06-30')).toEqual(await getNativeBox('calendar-2026-06-23'));
});

test.each(['en', 'de'])('Diary and the editor fit a width of 320 pt at a font scale of 2 in %s', async (locale) => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await seedSettings({ locale });
    await seedWeights(await seedBird(), [95, 94], daysAgo(1));
    await launchApp();
    await tap('entry-add', 'open-signs');
    expect(await findHorizontalOverflows()).toEqual([]);
});
