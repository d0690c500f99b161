import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DeferredMount } from '@/components/DeferredMount';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { LIFE_EVENTS, MILD_SIGNS, URGENT_SIGNS } from '@/constants/health';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Sign } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import { toggled } from '@/utils/toggled';

import { HintedChip } from './HintedChip';

interface SignsFieldProps {
    control: Control<EntryForm>;
}

/** Folded away, so that an ordinary day stays quick. */
export function SignsField({ control }: SignsFieldProps): ReactNode {
    const { t, list } = useWords();
    const { colors } = useTheme();
    const [unfolded, setUnfolded] = useState(false);
    const { field: signs } = useController({ control, name: 'signs' });
    const { field: passed } = useController({ control, name: 'passedSigns' });
    const { field: events } = useController({ control, name: 'events' });

    const signChip = (sign: Sign, statusFill: string): ReactNode => (
        <HintedChip
            key={sign}
            name={t(`signs.${sign}.name`)}
            hint={t(passed.value.includes(sign) ? 'diary.signPassed' : `signs.${sign}.hint`)}
            chosen={signs.value.includes(sign)}
            statusFill={statusFill}
            onPress={() => {
                signs.onChange(toggled(signs.value, sign));
                // A sign that is noted afresh counts again.
                passed.onChange(passed.value.filter((other) => other !== sign));
            }}
            testID={`sign-${sign}`}
        />
    );
    const heading = (text: string): ReactNode => (
        <AppText bold lowered role="heading">
            {text}
        </AppText>
    );
    const chosenNames = [
        ...signs.value.map((sign) => t(`signs.${sign}.name`)),
        ...events.value.map((event) => t(`events.${event}.name`)),
    ];

    return (
        <Card flush>
            <ListRow
                icon="pulse-outline"
                label={t('editor.signsAndEvents')}
                detail={list(chosenNames)}
                aria-expanded={unfolded}
                last={!unfolded}
                trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
                onPress={() => setUnfolded(!unfolded)}
                testID="open-signs"
            />
            {unfolded && (
                <DeferredMount>
                    <View style={styles.chips}>
                        {heading(t('editor.urgentSigns'))}
                        {URGENT_SIGNS.map((sign) => signChip(sign, colors.poor))}
                        {heading(t('editor.mildSigns'))}
                        {MILD_SIGNS.map((sign) => signChip(sign, colors.fair))}
                        {heading(t('common.events'))}
                        {LIFE_EVENTS.map((event) => (
                            <HintedChip
                                key={event}
                                name={t(`events.${event}.name`)}
                                hint={t(`events.${event}.hint`)}
                                chosen={events.value.includes(event)}
                                statusFill={colors.song}
                                onPress={() => events.onChange(toggled(events.value, event))}
                                testID={`event-${event}`}
                            />
                        ))}
                    </View>
                </DeferredMount>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ chips: { padding: SPACE.inset, gap: SPACE.tight } });
