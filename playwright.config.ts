import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';

// `npm run test:browser` builds and serves the app, then starts Playwright with its address.
export default defineConfig({
    testDir: 'e2e',
    outputDir: '.out/playwright',
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        ...PHONE,
        baseURL: process.env.SITE_URL,
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
