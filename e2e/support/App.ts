import type { Locator, Page } from '@playwright/test';

import { diaryFiles, type DiaryFiles } from '@dev/demo/diaryFiles';
import type { DemoDiary } from '@dev/demo/records';

import { storeDiary } from './storage';

/** The app in one browser tab. Tests, screenshots and benchmarks all drive it through this. */
export class App {
    /** Uncaught errors and `console.error` calls. A test that provokes one takes it out. */
    readonly errors: string[] = [];

    constructor(readonly page: Page) {
        page.on('pageerror', (error) => this.errors.push(error.stack || String(error)));
        page.on('console', (message) => {
            // Chromium logs every refused or failed request, however well the app handles it.
            const fromNetwork = message.text().startsWith('Failed to load resource');
            if (message.type() === 'error' && !fromNetwork) this.errors.push(message.text());
        });
    }

    /** Starts the app, as a fresh install unless it is given a diary. */
    async open(diary?: DemoDiary | DiaryFiles): Promise<void> {
        if (diary) await storeDiary(this.page, 'database' in diary ? diary : await diaryFiles(diary));
        await this.restart();
    }

    async restart(): Promise<void> {
        await this.page.goto('/');
        await this.id(/./).first().waitFor();
    }

    /** Only what is showing: screens further down the stack stay in the page, with their testIDs. */
    id(testID: string | RegExp): Locator {
        return this.page.getByTestId(testID).filter({ visible: true });
    }

    async tap(...testIDs: string[]): Promise<void> {
        for (const testID of testIDs) await this.id(testID).click();
    }

    /** Taps a control that opens the file chooser, and picks a file. */
    async pickFile(testID: string, name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(testID)]);
        await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
    }

    /** Taps a control that saves a file, and gives the file. */
    async download(testID: string): Promise<{ name: string; bytes: Buffer }> {
        const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testID)]);
        const chunks = await (await download.createReadStream()).toArray();
        return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
    }

    /** Waits for the offline copy of the build first, so it needs `test.use({ serviceWorkers: 'allow' })`. */
    async goOffline(): Promise<void> {
        await this.page.waitForFunction(() => navigator.serviceWorker.controller);
        await this.page.context().setOffline(true);
    }

    goOnline(): Promise<void> {
        return this.page.context().setOffline(false);
    }
}
