import { useCallback, useState } from 'react';

import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useFollower } from '@/hooks/useFollower';
import { refreshReminder } from '@/services/reminder/reminder';
import { refreshWidget } from '@/services/widget/widget';

/** Keeps the widget and the reminder current. A component of its own, so that following settings redraws nothing else. */
export function PhoneFollowers(): null {
    const { reminderTime } = useSettings();
    const { t } = useWords();
    const today = useToday();
    // Once it has been on, switching it off has alarms to remove.
    const [reminderUsed, setReminderUsed] = useState(false);
    if (reminderTime !== null && !reminderUsed) setReminderUsed(true);
    const followReminder = useCallback(() => refreshReminder(reminderTime, today, t), [reminderTime, today, t]);

    useFollower(refreshWidget);
    useFollower(reminderUsed ? followReminder : null);
    return null;
}
