import { LANGUAGES } from '@/constants/languages';
import JAPANESE from '@/locales/ja/app.json';
import JAPANESE_GUIDE from '@/locales/ja/guide.json';
import { demoFlock } from '@dev/demo/flock';

import { expect, test, TODAY } from './support/test';
import { findTextLayoutErrors } from './support/textLayout';

const DIARY = { birds: [{ name: 'Kiwi' }] };

/** The testIDs to tap from the previous screen, and the testID that identifies the next. */
const MAIN_SCREENS: [string[], string][] = [
    [[], 'diary-warning'],
    [['entry-today', 'open-signs'], 'sign-breathing'],
    [['back', 'edit-bird'], 'bird-name'],
    [['back', 'open-flock'], 'flock-weight'],
    [['back', 'open-history'], 'history-row'],
    [['history-view'], 'calendar-legend'],
    [['back', 'tab-charts'], 'chart-point'],
    [['charts-summary'], 'summary-pdf'],
    [['back', 'tab-guide'], 'ad-slot'],
    [['guide-cockatiel'], 'ideal-range'],
    [['back', 'topic-vet'], 'article-vet'],
    [['back', 'tab-settings'], 'theme-blue'],
    [['open-export'], 'export-run'],
];

test('switching to Japanese translates the UI and the guide pages', async ({ app }) => {
    await app.open(DIARY);
    await app.tap('tab-guide', 'tab-settings', 'open-language', 'language-ja', 'tab-guide');
    await expect(app.id('tab-guide')).toHaveAccessibleName(JAPANESE.tabs.Guide);

    await app.tap('guide-cockatiel');
    await expect(app.id('species-page')).toContainText(JAPANESE.species.cockatiel);
    await expect(app.id('species-page')).toContainText(JAPANESE_GUIDE.disclaimer);
});

test.describe('with the device set to Japanese', () => {
    test.use({ locale: 'ja-JP' });

    test(`start-up loads one of the ${LANGUAGES.length - 1} translations and no guide`, async ({ app, page }) => {
        const urls: string[] = [];
        page.on('request', (request) => urls.push(request.url()));
        await app.open(DIARY);
        await expect(app.id('entry-add')).toHaveAccessibleName(JAPANESE.diary.addRecord);

        // Metro names a chunk after its entry file: app.json or guide.json.
        expect(urls.filter((url) => /\/(app|guide)-\w+\.js$/.test(url))).toEqual([expect.stringContaining('/app-')]);
    });
});

test.describe('at a width of 320 pt', () => {
    test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

    test('the layout check reports clipped text', async ({ app, page }) => {
        await app.open(DIARY);
        await app
            .id('diary-bird')
            .evaluate(({ style }) => void Object.assign(style, { height: '5px', overflow: 'hidden' }));
        expect(await findTextLayoutErrors(page)).toEqual(['Clipped: "Kiwi"']);
    });

    test('the layout check reports overlapping text', async ({ app, page }) => {
        await app.open(DIARY);
        await app.id('diary-bird').evaluate(({ style }) => void Object.assign(style, { marginTop: '-30px' }));
        expect(await findTextLayoutErrors(page)).toEqual(['Overlapping: "Good to see you!" and "Kiwi"']);
    });

    for (const locale of ['de', 'ja', 'th', 'ar'] as const) {
        test(`no text is clipped or overlapping in ${locale}`, async ({ app, page }) => {
            const diary = demoFlock(TODAY, 'Bluebell');
            await app.open({ ...diary, settings: { ...diary.settings, locale } });
            for (const [testIDsToTap, expectedTestID] of MAIN_SCREENS) {
                await app.tap(...testIDsToTap);
                await app.id(expectedTestID).first().waitFor();
                await app.id('loading').first().waitFor({ state: 'hidden' });
                await expect.poll(() => findTextLayoutErrors(page), { message: expectedTestID }).toEqual([]);
            }
        });
    }
});
