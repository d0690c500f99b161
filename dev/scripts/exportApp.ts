import { addOfflineCopy } from './offlineCopy';
import { runOrThrow, type Env } from './run';

/** Keeps a build away from the hosted project that `.env` or the shell may name. */
export const NO_SETTINGS: Env = {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SUPABASE_URL: '',
    EXPO_PUBLIC_SUPABASE_ANON_KEY: '',
};

/** Expo's CLI then needs no account and no network, and downloads no debugger of its own. */
export const SELF_CONTAINED: Env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Exports as plain properties in place of getters, which takes a tenth off the code that a browser loads. */
const FOR_BROWSERS: Env = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

export async function exportApp(
    platform: 'web' | 'ios' | 'android',
    folder: string,
    settings: Env = {},
): Promise<void> {
    // React Native ships no Hermes compiler for Linux on Arm.
    const noCompiler = process.platform === 'linux' && process.arch === 'arm64';
    const flags = ['--platform', platform, '--output-dir', folder, ...(noCompiler ? ['--no-bytecode'] : [])];
    await runOrThrow(['npx', 'expo', 'export', ...flags], {
        ...SELF_CONTAINED,
        ...(platform === 'web' && FOR_BROWSERS),
        ...settings,
    });
    if (platform === 'web') await addOfflineCopy(folder);
}
