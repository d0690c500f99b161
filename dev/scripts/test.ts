// npm test: every check, with whatever it needs installed and started.
import { exportApp, NO_SETTINGS } from './exportApp';
import { installTools } from './installTools';
import { keepToOwnGalleryPort } from './ownGallery';
import { outPath } from './paths';
import { withSite } from './site';
import { androidBytes, BYTE_BUDGETS, describeSize, startupBytes } from './sizes';
import { stage, totals } from './stage';

function withinBudget(bytes: number, budget: number): string {
    if (bytes > budget) throw new Error(`Too large: ${describeSize(bytes, budget)}`);
    return describeSize(bytes, budget);
}

async function checkCodeAndExports(): Promise<void> {
    await stage('lint and format', ['npm', 'run', '-s', 'lint']);
    await stage('types', ['npm', 'run', '-s', 'typecheck']);
    await stage('iOS export', () => exportApp('ios', outPath('ios')));
    await stage('Android export', async () => withinBudget(await androidBytes(), BYTE_BUDGETS.android));
}

async function testPhoneAndServer(): Promise<void> {
    const installed = stage('browser and Supabase installed', installTools);
    await stage('Jest', ['npx', 'jest', '--ci']);
    await installed;
    await stage('gallery server', ['npm', 'run', '-s', 'test:gallery']);
}

function testInBrowser(): Promise<void> {
    return withSite({ gallery: true }, async (site) => {
        await stage('JavaScript before Diary', async () =>
            withinBudget(await startupBytes(site), BYTE_BUDGETS.startup),
        );
        await stage('browser', ['npx', 'playwright', 'test', '--forbid-only'], site.env);
    });
}

async function main(): Promise<void> {
    Object.assign(process.env, NO_SETTINGS);
    keepToOwnGalleryPort();
    console.log('Running every check. Each is listed as it ends.');
    await Promise.all([checkCodeAndExports(), testPhoneAndServer()]);
    // Alone, since a browser on a busy machine misses its deadlines.
    await stage('browser build served with a local gallery', testInBrowser);
    console.log(`\nTook ${Math.round(process.uptime())} s\n${totals.passed} passed, ${totals.failed} failed`);
    process.exitCode = totals.failed ? 1 : 0;
}

void main();
