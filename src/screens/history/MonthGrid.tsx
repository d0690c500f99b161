import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OUTLINE, SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { HistoryMonth } from '@/hooks/useHistory';
import type { Day } from '@/types/diary';
import type { HistoryItem } from '@/types/history';
import { DAYS_PER_WEEK, monthStart, weeksOf } from '@/utils/calendar';
import { dateOf } from '@/utils/days';

import { CalendarDay } from './CalendarDay';
import type { Mark } from './marks';

export const WEEK_WIDTH = DAYS_PER_WEEK * SIZE.target;

interface MonthGridProps {
    month: HistoryMonth;
    markOf: (item: HistoryItem) => Mark;
    onOpen: (date: Day) => void;
}

export function MonthGrid({ month: { firstDay, items }, markOf, onOpen }: MonthGridProps): ReactNode {
    const styles = useStyles();
    const { dateLocale } = useWords();
    const weeks = weeksOf(firstDay, dateLocale.options?.weekStartsOn ?? 1);

    const cell = (date: Day): ReactNode => {
        if (monthStart(date) !== firstDay) return <View key={date} style={styles.column} />;
        const item = items.find((logged) => logged.date === date);
        return <CalendarDay key={date} date={date} item={item} mark={item && markOf(item)} onOpen={onOpen} />;
    };
    return (
        <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {weeks[0]?.map((date) => (
                    <AppText
                        key={date}
                        quiet
                        centered
                        lowered
                        size="tiny"
                        maxFontSizeMultiplier={1.3}
                        style={styles.column}
                    >
                        {format(dateOf(date), 'cccccc', { locale: dateLocale })}
                    </AppText>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0]} style={styles.week}>
                    {week.map(cell)}
                </View>
            ))}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    grid: { paddingTop: SPACE.tight, borderTopColor: colors.rule, borderTopWidth: OUTLINE.control },
    week: { flexDirection: 'row', alignSelf: 'center', width: '97%', minWidth: WEEK_WIDTH },
    // Yoga adds `minWidth` to a child's flex share, so a blank cell needs the same one as a day.
    column: { flex: 1, minWidth: SIZE.target, paddingBottom: 4 },
}));
