import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import type { Day } from '@/types/diary';
import type { HistoryItem } from '@/types/history';

import { describeItem, type Mark } from './marks';

interface CalendarDayProps {
    date: Day;
    item?: HistoryItem;
    mark?: Mark;
    onOpen: (date: Day) => void;
}

export function CalendarDay({ date, item, mark, onOpen }: CalendarDayProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const words = useWords();
    const today = useToday();
    const ink = colors[mark?.ink ?? 'text'];
    const facts = item ? [describeItem(item, words)] : [words.day(date, 'weekday'), words.t('history.noRecord')];
    return (
        <Tappable
            label={words.list(date === today ? [words.t('common.today'), ...facts] : facts)}
            // An entry made in an earlier time zone can lie ahead of today, and still opens.
            disabled={date > today && !item}
            onPress={() => onOpen(date)}
            style={styles.target}
            testID={`calendar-${date}`}
        >
            <View
                style={[
                    styles.face,
                    mark ? [styles.logged, { backgroundColor: colors[mark.fill] }] : date === today && styles.awaited,
                ]}
            >
                <AppText
                    bold={date === today}
                    size="caption"
                    color={ink}
                    maxFontSizeMultiplier={1.6}
                    style={date === today && styles.today}
                >
                    {Number(date.slice(8))}
                </AppText>
                <View style={styles.icons}>
                    {mark ? (
                        <Icon name={mark.icon} size={18} color={ink} />
                    ) : (
                        date === today && <Icon name="add" size={18} />
                    )}
                    {item?.signs.length ? <Icon name="warning" size={14} color={ink} /> : null}
                </View>
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    target: { flex: 1 },
    face: {
        flexGrow: 1,
        minHeight: 48,
        margin: 2,
        paddingVertical: 2,
        alignItems: 'center',
        borderColor: colors.card,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
    logged: { borderColor: colors.outline },
    awaited: { borderColor: colors.outline, borderStyle: 'dashed' },
    today: { textDecorationLine: 'underline' },
    icons: { flexDirection: 'row', alignItems: 'center' },
}));
