import { existsSync } from 'node:fs';
import { delimiter } from 'node:path';
import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/browser';
import { findOnPath, outPath } from './paths';
import { run, runOrThrow } from './run';

/** Latin, Arabic and Thai, and Japanese: the scripts that the layout tests measure. */
const FONT_PACKAGES = ['fonts-liberation', 'fonts-noto-core', 'fonts-droid-fallback'];

async function installBrowser(): Promise<void> {
    if (findChromium() || existsSync(chromium.executablePath())) return;
    console.log('Installing Chromium…');
    // Debian's package comes first, since a build machine often reaches its package mirror and nothing else.
    if (process.getuid?.() === 0 && findOnPath('apt-get')) {
        await run(['apt-get', 'update']);
        await run(['apt-get', 'install', '-y', 'chromium', ...FONT_PACKAGES], {
            env: { DEBIAN_FRONTEND: 'noninteractive' },
        });
    }
    if (!findChromium()) await runOrThrow(['npx', 'playwright', 'install', '--with-deps', 'chromium']);
}

async function installSupabase(): Promise<void> {
    process.env.PATH += delimiter + outPath('tools', 'node_modules', '.bin');
    if (findOnPath('supabase')) return;
    console.log('Installing Supabase’s CLI, which needs Docker to be running…');
    await runOrThrow(['npm', 'install', '--prefix', outPath('tools'), 'supabase@2']);
}

/** Installs whichever of the two the machine lacks. */
export async function installTools(): Promise<void> {
    await installBrowser();
    await installSupabase();
}
