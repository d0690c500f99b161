import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { FONT_SIZES, SIZE } from '@/constants/layout';
import { EARLIEST_DAY } from '@/constants/limits';
import { useTheme } from '@/context/ThemeContext';
import { isDay } from '@/utils/days';

import type { DayFieldProps } from './DayField.types';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export function DayField({ value, onChange, onClear, latest, testID, ...frame }: DayFieldProps): ReactNode {
    const styles = useFieldStyles();
    const { colors, fonts } = useTheme();
    // What is typed stays until it is whole and has been taken: putting the old value back would restart the typing.
    const [unfinished, setUnfinished] = useState<string | null>(null);

    const take = async (typed: string): Promise<void> => {
        setUnfinished(typed);
        if (!typed) onClear?.();
        if (!isDay(typed) || typed < EARLIEST_DAY) return;
        await onChange(typed);
        setUnfinished((shown) => (shown === typed ? null : shown));
    };
    const look: CSSProperties = {
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.target,
        padding: 0,
        border: 0,
        background: 'none',
        color: colors.text,
        fontFamily: fonts.regular.fontFamily ?? 'system-ui',
        fontSize: FONT_SIZES.label,
    };

    return (
        <FieldFrame {...frame}>
            <View style={[styles.box, Boolean(frame.error) && styles.faulty]}>
                <input
                    type="date"
                    aria-label={frame.label}
                    data-testid={testID}
                    value={unfinished ?? value ?? ''}
                    min={EARLIEST_DAY}
                    max={latest}
                    onChange={(event) => take(event.target.value)}
                    onBlur={() => setUnfinished(null)}
                    style={look}
                />
            </View>
        </FieldFrame>
    );
}
