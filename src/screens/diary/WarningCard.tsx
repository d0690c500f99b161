import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/art/Mascot';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { VerdictBadge } from '@/components/VerdictBadge';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSingleRun } from '@/hooks/useSingleRun';
import { changeBird } from '@/services/diary/birds';
import { markSignPassed } from '@/services/diary/entries';
import type { Bird, Sign } from '@/types/diary';
import type { Verdict, Weighing } from '@/types/warnings';
import { withChosenUsual } from '@/utils/birds';
import { shiftDay } from '@/utils/days';
import { describeAdvice, describeReason } from '@/utils/verdictWords';

import { MASCOT_SIZE, useMascotStyles } from './MascotCard.styles';

interface WarningCardProps {
    bird: Bird;
    verdict: Verdict;
}

export function WarningCard({ bird, verdict }: WarningCardProps): ReactNode {
    const styles = useMascotStyles();
    const words = useWords();
    const { t } = words;
    const { ask } = useMessages();
    const today = useToday();
    const navigation = useNavigation();
    const advice = describeAdvice(verdict, words);
    useAnnouncement(advice);

    const pass = useSingleRun((sign: Sign) => markSignPassed(bird.id, sign, shiftDay(today, -1)));
    const accept = useSingleRun(async ({ date, tenths }: Weighing) => {
        const title = t('diary.acceptUsualTitle', { weight: words.grams(tenths) });
        if ((await ask({ title, message: t('diary.acceptUsualMessage'), yes: t('common.save') })) !== 'yes') return;
        await changeBird(bird.id, { chosenUsuals: withChosenUsual(bird.chosenUsuals, { since: date, tenths }) });
    });
    const weightReason = verdict.reasons.find((reason) => reason.kind === 'weight');
    const awayFromUsual = weightReason && ['underUsual', 'overUsual'].includes(weightReason.warning.kind);

    return (
        <View role="alert" style={[styles.card, styles[verdict.level]]} testID="diary-warning">
            <Row>
                <Mascot mood="concern" size={MASCOT_SIZE} />
                <AppText
                    bold
                    size={verdict.level === 'watch' ? 'label' : 'button'}
                    style={styles.words}
                    testID={`verdict-${verdict.level}`}
                >
                    {advice}
                </AppText>
                <VerdictBadge level={verdict.level} />
            </Row>
            {verdict.reasons.map((reason) => (
                <Fragment key={reason.kind === 'sign' ? reason.sign : reason.kind}>
                    <AppText>{describeReason(reason, bird, words)}</AppText>
                    {reason.kind === 'sign' && (
                        <Button
                            small
                            kind="plain"
                            icon="checkmark"
                            label={t('diary.signPassed')}
                            onPress={() => pass.run(reason.sign)}
                            style={styles.aside}
                            testID={`passed-${reason.sign}`}
                        />
                    )}
                </Fragment>
            ))}
            <Button
                small
                kind={verdict.level === 'watch' ? 'plain' : 'danger'}
                icon="medkit-outline"
                label={t('common.vetGuide')}
                onPress={() => navigation.navigate('Article', { topic: 'vet' })}
                testID="open-vet-guide"
            />
            {awayFromUsual && (
                <Tappable
                    label={t('diary.acceptUsual')}
                    onPress={() => accept.run(weightReason.weighing)}
                    style={styles.quietAction}
                    testID="accept-usual"
                >
                    <AppText centered lowered size="caption" style={styles.underlined}>
                        {t('diary.acceptUsual')}
                    </AppText>
                </Tappable>
            )}
        </View>
    );
}
