import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';

import { App } from '../../e2e/support/App';
import { LAUNCH_OPTIONS, PHONE, TODAY } from '../../e2e/support/browser';
import { demoFlock } from '../demo/flock';
import { exportApp, NO_SETTINGS } from './exportApp';
import { outPath } from './paths';
import type { Site } from './site';

export const BYTE_BUDGETS = { startup: 1_500_000, android: 7_500_000 };

function totalSize(folder: string, paths: string[]): number {
    const files = paths.map((path) => statSync(join(folder, path))).filter((file) => file.isFile());
    return files.reduce((sum, file) => sum + file.size, 0);
}

/** Every script that a browser asks for before Diary shows a weight, workers included, uncompressed. */
export async function startupBytes({ url, folder }: Site): Promise<number> {
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    try {
        const app = new App(await browser.newPage({ ...PHONE, baseURL: url }));
        const paths: string[] = [];
        app.page.context().on('request', (request) => paths.push(new URL(request.url()).pathname));
        await app.open(demoFlock(TODAY));
        await app.id('diary-weight').waitFor();
        return totalSize(
            folder,
            paths.filter((path) => path.endsWith('.js')),
        );
    } finally {
        await browser.close();
    }
}

/** Exports the app for Android, and weighs all of it: bytecode, fonts and pictures. */
export async function androidBytes(): Promise<number> {
    const folder = outPath('android');
    await exportApp('android', folder, NO_SETTINGS);
    return totalSize(folder, readdirSync(folder, { recursive: true, encoding: 'utf8' }));
}

export function describeSize(bytes: number, budget: number): string {
    return `${bytes.toLocaleString('en')} of ${budget.toLocaleString('en')} bytes`;
}
