import { SELF_CONTAINED } from './exportApp';
import type { Env } from './run';

/** Expo's headless mode hides the QR code and the key commands, so it is on only when `isTerminal` is false. */
export function getDevServerEnv(isTerminal: boolean): Env {
    return { ...SELF_CONTAINED, EXPO_UNSTABLE_HEADLESS: isTerminal ? '0' : '1' };
}
