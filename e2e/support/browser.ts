import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import type { Day } from '@/types/diary';
import { shiftDay } from '@/utils/days';
import { findOnPath } from '@dev/scripts/paths';

/** `CHROMIUM_PATH`, or the first on PATH. With neither, Playwright uses its own download. */
export function findChromium(): string | undefined {
    return process.env.CHROMIUM_PATH || findOnPath('chromium', 'google-chrome');
}

export const LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: findChromium(),
    args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
};

// The browser lives in the zone where it is noon now, so no run ever crosses midnight.
const now = new Date();
const hoursWest = now.getUTCHours() - 12;
export const TODAY: Day = now.toISOString().slice(0, 10);

export function daysAgo(days: number): Day {
    return shiftDay(TODAY, -days);
}

export const PHONE = {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`,
    serviceWorkers: 'block',
} satisfies BrowserContextOptions;
