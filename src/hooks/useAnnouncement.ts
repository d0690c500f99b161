import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears. A browser does that for `role="alert"`; phones have to be asked. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
