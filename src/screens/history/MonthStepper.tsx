import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { EARLIEST_DAY } from '@/constants/limits';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Day } from '@/types/diary';
import { monthStart } from '@/utils/calendar';

const STEPS = { previousYear: -12, previousMonth: -1, nextMonth: 1, nextYear: 12 } as const;

interface MonthStepperProps {
    firstDay: Day;
    onChange: (firstDay: Day) => void;
}

export function MonthStepper({ firstDay, onChange }: MonthStepperProps): ReactNode {
    const { t, day } = useWords();
    const latest = monthStart(useToday());
    const title = day(firstDay, 'month');
    useAnnouncement(title);

    const button = (step: keyof typeof STEPS, icon: IconName): ReactNode => {
        const stepped = monthStart(firstDay, STEPS[step]);
        const target = stepped > latest ? latest : stepped;
        return (
            <IconButton
                icon={icon}
                label={t(`history.${step}`)}
                disabled={target === firstDay || target < EARLIEST_DAY}
                onPress={() => onChange(target)}
                testID={`calendar-${step}`}
            />
        );
    };
    return (
        <Row gap={0} style={styles.row}>
            {button('previousYear', 'play-back-outline')}
            {button('previousMonth', 'chevron-back')}
            <AppText bold centered lowered role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
            </AppText>
            {button('nextMonth', 'chevron-forward')}
            {button('nextYear', 'play-forward-outline')}
        </Row>
    );
}

const styles = StyleSheet.create({ row: { paddingVertical: 4 }, title: { flex: 1 } });
