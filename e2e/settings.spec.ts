import tinycolor from 'tinycolor2';

import { ACCENTS, DARK_SURFACES, LIGHT_SURFACES } from '@/constants/theme';

import type { App } from './support/App';
import { expect, test, TODAY } from './support/test';

const TABS = ['diary', 'charts', 'gallery', 'guide', 'settings'];
const DIARY = { birds: [{ name: 'Rio', entries: [{ date: TODAY, weightTenths: 12505 }] }] };

const rgb = (color: string) => tinycolor(color).toRgbString();

async function expectEveryTab(app: App, accent: string, page: string) {
    for (const tab of TABS) {
        await app.tap(`tab-${tab}`);
        const look = () =>
            app.id(`tab-${tab}`).evaluate((disc) => {
                const fills = (elements: Element[]) =>
                    elements.map((element) => getComputedStyle(element).backgroundColor);
                return {
                    disc: fills([...disc.children]),
                    page: fills(document.elementsFromPoint(2, innerHeight / 2)).find((fill) => fill.startsWith('rgb(')),
                };
            });
        await expect.poll(look).toEqual({ disc: expect.arrayContaining([rgb(accent)]), page: rgb(page) });
    }
}

test('another swatch and dark mode restyle every tab at once, and survive a restart', async ({ app }) => {
    await app.open(DIARY);
    await expectEveryTab(app, ACCENTS.blue, LIGHT_SURFACES.page);
    await app.tap('theme-coral', 'appearance-dark');
    await expectEveryTab(app, ACCENTS.coral, DARK_SURFACES.page);

    await app.restart();
    await expectEveryTab(app, ACCENTS.coral, DARK_SURFACES.page);
    await expect(app.id('theme-coral')).toBeChecked();
});

test('gradient and weight display apply at once, and the reminder says that it is for phones', async ({ app }) => {
    await app.open(DIARY);
    await expect(app.id('glow')).not.toHaveCount(0);
    await app.tap('tab-settings', 'gradient', 'unit-g');
    await expect(app.id('reminder-phone-only')).toContainText('only in the phone app');
    await expect(app.id('version')).toHaveText(/^Version \d+\.\d+\.\d+$/);

    await app.tap('tab-diary');
    await expect(app.id('diary-weight')).toHaveText('1250.5 g');
    await expect(app.id('glow')).toHaveCount(0);
});
