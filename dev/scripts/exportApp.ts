import { addOfflineCopy } from './offlineCopy';
import { runOrThrow, type Env } from './run';

/** Keeps a build away from the hosted project that `.env` or the shell may name. */
export const NO_SETTINGS: Env = {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SUPABASE_URL: '',
    EXPO_PUBLIC_SUPABASE_ANON_KEY: '',
};

const QUIET: Env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function exportApp(
    platform: 'web' | 'ios' | 'android',
    folder: string,
    settings: Env = {},
): Promise<void> {
    // React Native ships no Hermes compiler for Linux on Arm.
    const noCompiler = process.platform === 'linux' && process.arch === 'arm64';
    const flags = ['--platform', platform, '--output-dir', folder, ...(noCompiler ? ['--no-bytecode'] : [])];
    await runOrThrow(['npx', 'expo', 'export', ...flags], { ...QUIET, ...settings });
    if (platform === 'web') await addOfflineCopy(folder);
}
