import { test as base, expect } from '@playwright/test';

import { runningGallery, type LocalGallery } from '@dev/gallery/localSupabase';

import { App } from './App';

export { daysAgo, TODAY } from './browser';
export { expect };

interface Fixtures {
    app: App;
    /** The app on another device, with storage of its own. */
    anotherApp: () => Promise<App>;
    /** A test that takes it is skipped in a run without a gallery. */
    gallery: LocalGallery;
}

export const test = base.extend<Fixtures>({
    app: async ({ page }, provide) => {
        const app = new App(page);
        await provide(app);
        expect(app.errors, 'errors in the page').toEqual([]);
    },
    anotherApp: async ({ browser }, provide) => {
        const apps: App[] = [];
        await provide(async () => {
            const app = new App(await browser.newPage());
            apps.push(app);
            return app;
        });
        for (const app of apps) await app.page.close();
        expect(
            apps.flatMap((app) => app.errors),
            'errors in the other pages',
        ).toEqual([]);
    },
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    gallery: async ({}, provide, info) => {
        info.skip(!process.env.LOCAL_GALLERY, 'No gallery is running');
        await provide(runningGallery());
    },
});
