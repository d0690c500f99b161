type Listener = (state: object) => void;

const listeners = new Set<Listener>();
let online = true;

const currentState = (): object => ({
    type: online ? 'WIFI' : 'NONE',
    isConnected: online,
    isInternetReachable: online,
});

/** `silently` tells no listener, as Android sometimes does not: only asking again shows the change. */
export function setOnline(value: boolean, { silently = false } = {}): void {
    online = value;
    if (!silently) for (const listener of listeners) listener(currentState());
}

export const getNetworkStateAsync = jest.fn(async () => currentState());

export function addNetworkStateListener(listener: Listener): { remove: () => void } {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}
