import { readdirSync } from 'node:fs';

import type { Day } from '@/types/diary';

import type { App } from '../../e2e/support/App';
import { TODAY } from '../../e2e/support/browser';
import { demoFlock } from '../demo/flock';
import type { DemoDiary } from '../demo/records';

export interface Screen {
    /** Names its pictures: `area-state`. */
    name: string;
    /** Left out, it is the demo flock. */
    diary?: (today: Day) => DemoDiary;
    /** Whether it needs the local gallery with its demo posts. */
    gallery?: boolean;
    /** The way there from Diary: testIDs to tap, or steps of its own. */
    open?: string[] | ((app: App) => Promise<unknown>);
    /** A testID that shows once it has arrived. */
    shows: string;
}

/** The `SCREENS` of every `*.screens.ts` file in this folder. */
export function listScreens(): Screen[] {
    const files = readdirSync(__dirname).filter((file) => file.endsWith('.screens.ts'));
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects its tests synchronously
    return files.flatMap((file) => (require(`./${file}`) as { SCREENS: Screen[] }).SCREENS);
}

async function waitUntilStill({ page }: App): Promise<void> {
    await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
    let before = '';
    for (let look = 0; look < 20; look++) {
        const now = await page.content();
        if (now === before) return;
        before = now;
        await page.waitForTimeout(120);
    }
}

/** Opens a screen, and calls `inspect` on it in light and then in dark. */
export async function visit(
    app: App,
    screen: Screen,
    inspect: (scheme: 'light' | 'dark') => Promise<unknown>,
): Promise<void> {
    const { diary = demoFlock, open = [], shows } = screen;
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open(diary(TODAY));
    await (Array.isArray(open) ? app.tap(...open) : open(app));
    await app.id(shows).first().waitFor();
    await app.id('loading').first().waitFor({ state: 'hidden' });
    for (const colorScheme of ['light', 'dark'] as const) {
        await app.page.emulateMedia({ colorScheme });
        await waitUntilStill(app);
        await inspect(colorScheme);
    }
}
