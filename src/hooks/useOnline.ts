import { useSyncExternalStore } from 'react';

import { isOnline, onOnlineChange } from '@/services/device/network';

export function useOnline(): boolean {
    return useSyncExternalStore(onOnlineChange, isOnline);
}
