import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const listeners = new Set<() => void>();
let subscriptions: { remove: () => void }[] = [];
// The system's word is only a hint: Android can go on saying "offline" after time in the background.
let hinted = true;
let answered = false;

export function isOnline(): boolean {
    return hinted || answered;
}

function update(change: () => void): void {
    const before = isOnline();
    change();
    if (isOnline() !== before) listeners.forEach((listener) => listener());
}

/** A request that was answered outweighs the system's hint, until one is not or the network changes. */
export function noteRequest(wasAnswered: boolean): void {
    update(() => (answered = wasAnswered));
}

/** Asks the system again, since its events can be missed. */
export async function checkOnline(): Promise<boolean> {
    const state = await getNetworkStateAsync().catch(() => null);
    update(() => (hinted = state?.isConnected !== false));
    return isOnline();
}

export function onForeground(listener: () => void): { remove: () => void } {
    return AppState.addEventListener('change', (state) => state === 'active' && listener());
}

export function onOnlineChange(listener: () => void): () => void {
    if (!listeners.size) {
        answered = false;
        void checkOnline();
        subscriptions = [
            onForeground(checkOnline),
            addNetworkStateListener(({ isConnected }) =>
                update(() => {
                    hinted = isConnected !== false;
                    answered = false;
                }),
            ),
        ];
    }
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (!listeners.size) subscriptions.forEach((subscription) => subscription.remove());
    };
}
