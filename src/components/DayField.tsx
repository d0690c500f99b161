import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import type { Day } from '@/types/diary';

import { Button } from './Button';
import type { DayFieldProps } from './DayField.types';
import { PickerField } from './PickerField';

// The picker runs in UTC, so the day that is tapped is the day that comes back, whatever zone the engine believes in.
const atUtcNoon = (day: Day): Date => new Date(`${day}T12:00:00Z`);

export function DayField({ value, onChange, onClear, latest, style, ...field }: DayFieldProps): ReactNode {
    const { t, day, language } = useWords();
    const { colors, dark } = useTheme();
    const today = useToday();
    const [unfolded, setUnfolded] = useState(false);

    // The iOS calendar resets only when its `value` changes, so a refused day must first pass through that prop.
    const [pendingDay, setPendingDay] = useState<Day | null>(null);
    const selectDay = async (selectedDay: Day): Promise<void> => {
        setPendingDay(selectedDay);
        await onChange(selectedDay);
        setPendingDay(null);
    };

    const picker = {
        value: atUtcNoon(pendingDay ?? value ?? today),
        maximumDate: latest ? atUtcNoon(latest) : undefined,
        timeZoneName: 'UTC',
        onValueChange: (_event: unknown, picked: Date): void => void selectDay(picked.toISOString().slice(0, 10)),
    };
    const open = (): void => {
        Keyboard.dismiss();
        if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, mode: 'date' });
        else setUnfolded(!unfolded);
    };

    return (
        <View style={[styles.stack, style]}>
            <PickerField
                {...field}
                icon="calendar-outline"
                empty={!value}
                shown={value ? day(value, 'weekday') : t('common.notSet')}
                onPress={open}
            />
            {unfolded && (
                <DateTimePicker
                    {...picker}
                    mode="date"
                    display="inline"
                    // Thai and Arabic would otherwise get another calendar than the rest of the app.
                    locale={`${language}@calendar=gregorian`}
                    accentColor={colors.link}
                    themeVariant={dark ? 'dark' : 'light'}
                    testID={`${field.testID}-picker`}
                />
            )}
            {onClear && value && (
                <Button small kind="plain" label={t('common.clear')} onPress={onClear} style={styles.clear} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.tight }, clear: { alignSelf: 'flex-start' } });
