// npm run screens [-- NAME…] [--language ja] [--width 320] [--height 1600] [--scale 1] [--no-build]
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';

import { App } from '../../e2e/support/App';
import { LAUNCH_OPTIONS, PHONE } from '../../e2e/support/browser';
import { findTextLayoutErrors } from '../../e2e/support/textLayout';
import { outPath } from '../scripts/paths';
import { withSite } from '../scripts/site';
import { listScreens, visit, type Screen } from './screens';

const { values: options, positionals: names } = parseArgs({
    allowPositionals: true,
    options: {
        language: { type: 'string' },
        width: { type: 'string' },
        height: { type: 'string' },
        scale: { type: 'string', default: '2' },
        'no-build': { type: 'boolean' },
    },
});

async function captureScreen(browser: Browser, baseURL: string, screen: Screen): Promise<void> {
    const { language, width = PHONE.viewport.width, height = PHONE.viewport.height, scale } = options;
    const page = await browser.newPage({
        ...PHONE,
        baseURL,
        locale: language ?? PHONE.locale,
        viewport: { width: Number(width), height: Number(height) },
        deviceScaleFactor: Number(scale),
    });
    const saveScreenshot = async (variant: string): Promise<void> => {
        const path = outPath(
            'screens',
            `${[screen.name, language, options.width, variant].filter(Boolean).join('-')}.png`,
        );
        await page.screenshot({ path });
        console.log(path);
    };
    const app = new App(page);
    try {
        await visit(app, screen, saveScreenshot);
        app.errors.push(...(await findTextLayoutErrors(page)));
    } catch (error) {
        app.errors.push(String(error));
    }
    if (app.errors.length) {
        process.exitCode = 1;
        console.error(`${screen.name}: ${app.errors.join('\n')}`);
        await saveScreenshot('failed');
    }
    await page.close();
}

const waiting = listScreens().filter((screen) => !names.length || names.some((name) => screen.name.includes(name)));
if (!waiting.length) throw new Error(`No screen is named like ${names.join(' or ')}`);

void withSite({ gallery: waiting.some((screen) => screen.gallery), build: !options['no-build'] }, async ({ url }) => {
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    const work = async (): Promise<void> => {
        for (let screen; (screen = waiting.shift());) await captureScreen(browser, url, screen);
    };
    await Promise.all([work(), work()]).finally(() => browser.close());
});
