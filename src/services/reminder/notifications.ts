import {
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Translate } from '@/types/words';
import type { Alarm } from '@/utils/reminderPlan';

export { dismissAllNotificationsAsync as dismissShown } from 'expo-notifications';

const channelId = 'daily-reminder';

// Without a handler, a notification that fires while the app is in the foreground is dropped.
setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

async function nameChannel(t: Translate): Promise<void> {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(channelId, { name: t('reminder.name'), importance: AndroidImportance.DEFAULT });
}

export async function isAllowed(): Promise<boolean> {
    return (await getPermissionsAsync()).granted;
}

export async function askPermission(t: Translate): Promise<void> {
    // Android shows its prompt only for an app that has a channel.
    await nameChannel(t);
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function replaceAlarms(alarms: Alarm[], t: Translate): Promise<void> {
    await cancelAllScheduledNotificationsAsync();
    if (!alarms.length) return;
    await nameChannel(t);
    // All are handed over at once: the app may be on its way to the background.
    await Promise.all(
        alarms.map((alarm) =>
            scheduleNotificationAsync({
                content: { title: t('reminder.title'), body: t('reminder.body'), sound: true },
                trigger:
                    'date' in alarm
                        ? { type: SchedulableTriggerInputTypes.DATE, channelId, ...alarm }
                        : { type: SchedulableTriggerInputTypes.WEEKLY, channelId, ...alarm },
            }),
        ),
    );
}
