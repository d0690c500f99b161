import { largeFlock } from '@dev/demo/largeFlock';
import type { DemoDiary } from '@dev/demo/records';

import { daysAgo, expect, test, TODAY } from './support/test';

const diary = {
    birds: [
        {
            entries: [
                { date: daysAgo(2), weightTenths: 950, condition: 'good', note: 'Пел утром' },
                { date: daysAgo(1), weightTenths: 940, condition: 'fair', signs: ['thirst'] },
                { date: TODAY, weightTenths: 930, songLevel: 'lots', photos: 1 },
            ],
        },
    ],
} satisfies DemoDiary;

test('a drag deletes a row after a yes, without opening it, and so does the keyboard', async ({ app, page }) => {
    await app.open(diary);
    await app.tap('open-history');
    const rows = app.id('history-row');
    await expect(rows.first().locator('img')).toBeVisible();
    const { x, y } = (await rows.first().boundingBox())!;
    await page.mouse.move(x + 250, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 30, { steps: 8 });
    await page.mouse.up();
    await app.tap('confirm-yes');
    await expect(rows).toHaveText([/94\sg/, /95\sg/]);

    await rows.first().focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await app.tap('confirm-yes');
    await expect(rows).toHaveText([/95\sg/]);
    await rows.click();
    await expect(app.id('entry-weight')).toHaveValue('95.0');
});

test.describe('on a small touch screen', () => {
    test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

    test('a swipe asks, search and filters narrow, and calendar days are full targets', async ({ app, page }) => {
        await app.open(diary);
        await app.tap('open-history');
        const y = (await app.id('history-row').first().boundingBox())!.y + 30;
        const touch = await page.context().newCDPSession(page);
        for (const x of [280, 250, 220, 190, 160]) {
            const type = x === 280 ? 'touchStart' : 'touchMove';
            await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
        }
        await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await app.tap('confirm-no');

        await app.id('history-search').pressSequentially('УТРОМ');
        await expect(app.id('history-row')).toHaveText([/Пел утром/]);
        await app.tap('history-filters', 'filter-thirst', 'sheet-close', 'history-clear');
        await expect(app.id('history-row')).toHaveCount(3);

        await app.tap('history-view');
        const box = (await app.id(`calendar-${TODAY}`).boundingBox())!;
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        await app.tap(`calendar-${TODAY}`);
        await expect(app.id('entry-weight')).toHaveValue('93.0');
    });
});

test('a long diary scrolls to its first day with only nearby rows mounted', async ({ app, page }) => {
    const flock = largeFlock(1, 260, TODAY);
    flock.birds[0]!.entries![0]!.note = 'The first day';
    await app.open(flock);
    await app.tap('open-history');
    await app.id('history-row').nth(2).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        expect.soft(await page.getByTestId('history-row').count()).toBeLessThan(80);
        await expect(page.getByText('The first day')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
});
