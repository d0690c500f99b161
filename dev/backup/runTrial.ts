import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';

import { outPath } from '../scripts/paths';
import type { Trials } from './trial';

const NATIVE_MODULES = [
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-localization',
    'expo-sharing',
    'expo-sqlite',
    'react-native',
];
const CAPS = { heapMb: 256, ms: 300_000 };

/** Runs the phone's backup code in Node. A trial that passes a cap on time or memory throws. */
export function runTrial<Kind extends keyof Trials>(kind: Kind, size: number): Awaited<ReturnType<Trials[Kind]>> {
    const outfile = outPath('backup', 'trial.cjs');
    const alias = Object.fromEntries(NATIVE_MODULES.map((name) => [name, `${__dirname}/nodePhone.ts`]));
    buildSync({
        entryPoints: [`${__dirname}/trial.ts`],
        outfile,
        alias,
        bundle: true,
        platform: 'node',
        external: ['sql.js'],
    });
    const folder = mkdtempSync(outPath('backup', 'disk-'));
    try {
        const args = ['--expose-gc', `--max-old-space-size=${CAPS.heapMb}`, outfile, folder, kind, String(size)];
        return JSON.parse(execFileSync(process.execPath, args, { timeout: CAPS.ms, encoding: 'utf8' }));
    } finally {
        rmSync(folder, { recursive: true });
    }
}
