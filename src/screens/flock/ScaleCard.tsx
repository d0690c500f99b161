import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdAvatar } from '@/components/BirdAvatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldFrame';
import { Row } from '@/components/Row';
import { WeightInput } from '@/components/WeightInput';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { FlockMember, FlockRound } from './useFlockRound';

interface ScaleCardProps {
    member: FlockMember;
    round: FlockRound;
}

/** One input serves every bird in turn, so the keypad never drops. */
export function ScaleCard({ member: { bird, previous }, round }: ScaleCardProps): ReactNode {
    const { t, grams, day } = useWords();
    const input = useRef<TextInput>(null);
    useAnnouncement(bird.name);
    // In a browser, a click on Next takes the focus.
    useEffect(() => input.current?.focus(), [bird.id, round.error]);

    return (
        <Card>
            <Row gap={SPACE.fields}>
                <BirdAvatar bird={bird} size={48} />
                <View style={styles.grow}>
                    <AppText bold size="button" testID="flock-bird">
                        {bird.name}
                    </AppText>
                    <AppText quiet size="caption">
                        {previous
                            ? t('editor.prefilled', { weight: grams(previous.tenths), day: day(previous.date) })
                            : t('diary.noWeight')}
                    </AppText>
                </View>
            </Row>
            <WeightInput
                ref={input}
                autoFocus
                label={`${bird.name}: ${t('editor.weight')}`}
                value={round.text}
                onChangeText={round.type}
                faulty={Boolean(round.error)}
                trailing={
                    <AppText quiet size="lead">
                        {t('units.grams', { value: '' })}
                    </AppText>
                }
                // react-native-web does not know `submitBehavior`.
                blurOnSubmit={false}
                inputAccessoryViewButtonLabel={t('flock.next')}
                onSubmitEditing={() => round.next()}
                testID="flock-weight"
            />
            {round.error !== undefined && <FieldError message={round.error} />}
            <Row wraps gap={SPACE.fields}>
                <Button
                    kind="plain"
                    label={t('flock.skip')}
                    onPress={round.skip}
                    style={styles.skip}
                    testID="flock-skip"
                />
                <Button label={t('flock.next')} onPress={round.next} style={styles.next} testID="flock-next" />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, skip: { flexGrow: 1 }, next: { flexGrow: 3 } });
