import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { momentOf } from '@/utils/reminderPlan';

import { SettingBlock } from './SettingBlock';

const ANY_DAY = '2001-01-01';

interface ReminderTimeRowProps {
    /** `HH:MM` */
    value: string;
    onChange: (time: string) => void;
}

export function ReminderTimeRow({ value, onChange }: ReminderTimeRowProps): ReactNode {
    const { t, dateLocale } = useWords();
    const { dark } = useTheme();
    const [unfolded, setUnfolded] = useState(false);
    const is24Hour = getCalendars()[0]?.uses24hourClock ?? true;

    // In UTC the time that is picked is the time that comes back, whatever zone the engine believes in.
    const picker = {
        mode: 'time',
        value: new Date(`${ANY_DAY}T${value}:00Z`),
        timeZoneName: 'UTC',
        onValueChange: (_event: unknown, picked: Date): void => onChange(picked.toISOString().slice(11, 16)),
    } as const;
    const open = (): void =>
        Platform.OS === 'android' ? DateTimePickerAndroid.open({ ...picker, is24Hour }) : setUnfolded(!unfolded);

    return (
        <>
            <ListRow
                icon="time-outline"
                label={t('reminder.time')}
                detail={format(momentOf(ANY_DAY, value), is24Hour ? 'HH:mm' : 'h:mm a', { locale: dateLocale })}
                last={unfolded}
                onPress={open}
                testID="reminder-time"
            />
            {unfolded && (
                <SettingBlock>
                    <DateTimePicker
                        {...picker}
                        display="spinner"
                        themeVariant={dark ? 'dark' : 'light'}
                        testID="reminder-time-picker"
                    />
                </SettingBlock>
            )}
        </>
    );
}
