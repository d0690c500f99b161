import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEELS = {
    tap: () => impactAsync(ImpactFeedbackStyle.Light),
    cheer: () => notificationAsync(NotificationFeedbackType.Success),
    concern: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function feel(kind: keyof typeof FEELS): void {
    // A device without a motor refuses, and that is nothing to report.
    FEELS[kind]().catch(() => undefined);
}
