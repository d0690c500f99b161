import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { noteRequest } from '@/services/device/network';

import { gallerySettings } from './config';

const TIMEOUT_MS = 30_000;

/** The limit is set here because Storage's `upload` takes no signal. It runs on while the body is read. */
const timedFetch: typeof fetch = async (input, init) => {
    try {
        const response = await fetch(input, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
        noteRequest(true);
        return response;
    } catch (error) {
        noteRequest(false);
        throw error;
    }
};

const sessionKey = (): string => `gallery-session:${new URL(gallerySettings().url).host}`;

export async function hasStoredSession(): Promise<boolean> {
    return (await AsyncStorage.getItem(sessionKey())) !== null;
}

/** Holds the session, and refreshes it only when a request needs it. */
export function memberClient(): SupabaseClient {
    const { url, key } = gallerySettings();
    return createClient(url, key, {
        global: { fetch: timedFetch },
        auth: {
            autoRefreshToken: false,
            detectSessionInUrl: false,
            storageKey: sessionKey(),
            storage: {
                getItem: (name) => AsyncStorage.getItem(name),
                setItem: (name, value) => AsyncStorage.setItem(name, value),
                // The SDK erases the session after any refused refresh, a rate limit or a hotel's login page included.
                // It is the only proof of who owns the keeper's posts, so it is only ever replaced.
                removeItem: () => undefined,
            },
        },
    });
}

/** Reads without a session, so it never waits for sign-in. */
export function visitorClient(): SupabaseClient {
    const { url, key } = gallerySettings();
    return createClient(url, key, { global: { fetch: timedFetch }, accessToken: async () => null });
}
