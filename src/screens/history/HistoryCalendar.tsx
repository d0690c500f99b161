import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { ScreenScroll } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Loaded } from '@/components/States';
import { CONDITIONS, SONG_LEVELS } from '@/constants/health';
import { OUTLINE, SPACE } from '@/constants/layout';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useHistoryMonth } from '@/hooks/useHistory';
import type { Day } from '@/types/diary';
import type { HistoryItem } from '@/types/history';
import { monthStart } from '@/utils/calendar';

import { conditionMark, songMark, UNLOGGED_MARK, type Mark } from './marks';
import { MarkTag } from './MarkTag';
import { MonthGrid, WEEK_WIDTH } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

const ASPECTS = {
    condition: {
        legend: CONDITIONS.map(conditionMark),
        markOf: ({ condition }: HistoryItem): Mark => (condition ? conditionMark(condition) : UNLOGGED_MARK),
    },
    song: {
        legend: SONG_LEVELS.map(songMark),
        markOf: ({ songLevel }: HistoryItem): Mark => (songLevel ? songMark(songLevel) : UNLOGGED_MARK),
    },
};
const SIGNS_MARK: Mark = { ...UNLOGGED_MARK, label: 'common.signs', icon: 'warning' };

interface HistoryCalendarProps {
    birdId: string;
    onOpen: (date: Day) => void;
}

export function HistoryCalendar({ birdId, onOpen }: HistoryCalendarProps): ReactNode {
    const { t } = useWords();
    const [firstDay, setFirstDay] = useState(monthStart(useToday()));
    const [aspect, setAspect] = useState<keyof typeof ASPECTS>('condition');
    const query = useHistoryMonth(birdId, firstDay);
    const { legend, markOf } = ASPECTS[aspect];
    const segments = (['condition', 'song'] as const).map((value) => ({
        value,
        label: t(`common.${value}`),
        testID: `calendar-${value}`,
    }));
    return (
        <ScreenScroll testID="history-calendar">
            <Segments label={t('history.calendar')} segments={segments} value={aspect} onChange={setAspect} />
            <Loaded query={query}>
                {(month) => (
                    <Card flush style={styles.card}>
                        <MonthStepper firstDay={firstDay} onChange={setFirstDay} />
                        <MonthGrid month={month} markOf={markOf} onOpen={onOpen} />
                        <Row wraps gap={5} style={styles.legend} testID="calendar-legend">
                            {[...legend, UNLOGGED_MARK].map((mark) => (
                                <MarkTag
                                    key={mark.label}
                                    mark={mark}
                                    count={month.items.filter((item) => markOf(item).label === mark.label).length}
                                />
                            ))}
                            <MarkTag mark={SIGNS_MARK} count={month.items.filter((item) => item.signs.length).length} />
                        </Row>
                    </Card>
                )}
            </Loaded>
        </ScreenScroll>
    );
}

const styles = StyleSheet.create({
    // On a narrow phone it reaches into the gutters, so that each day keeps a full target.
    card: { alignSelf: 'center', width: '100%', minWidth: WEEK_WIDTH + 2 * OUTLINE.card },
    legend: { padding: SPACE.fields, justifyContent: 'center' },
});
