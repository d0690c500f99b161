import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldFrame';
import { Row } from '@/components/Row';
import { WeightInput } from '@/components/WeightInput';
import { WEIGHT_RANGE } from '@/constants/limits';
import type { SpeciesId } from '@/constants/species';
import { useWords } from '@/context/WordsContext';
import type { EntryForm } from '@/types/entryForm';
import type { Weighing } from '@/types/warnings';
import { readGrams } from '@/utils/grams';
import { gramsFieldError, gramsFieldText } from '@/utils/gramsField';
import { adultRangeOf } from '@/utils/species';
import { clampWeight, stepFor } from '@/utils/weighing';

import { StepKey } from './StepKey';

interface WeightFieldProps {
    control: Control<EntryForm>;
    previous: Weighing | null;
    speciesId: SpeciesId | null;
    /** Opens with the keypad up and the prefill selected, so that digits replace it. */
    focused: boolean;
    onSubmit: () => void;
}

export function WeightField({ control, previous, speciesId, focused, onSubmit }: WeightFieldProps): ReactNode {
    const words = useWords();
    const { t, grams, day } = words;
    const {
        field: { value, onChange, ref },
        fieldState: { error },
    } = useController({
        control,
        name: 'weight',
        rules: { validate: (typed) => gramsFieldError(typed ?? '', WEIGHT_RANGE, words) },
    });
    const input = useRef<TextInput>(null);
    useImperativeHandle(ref, () => input.current);

    const text = value ?? gramsFieldText(previous?.tenths, words);
    const current =
        readGrams(text, WEIGHT_RANGE).tenths ?? previous?.tenths ?? (adultRangeOf(speciesId) ?? WEIGHT_RANGE).min;
    const step = stepFor(previous?.tenths ?? current);
    const stepBy = (tenths: number): void => onChange(gramsFieldText(clampWeight(current + tenths), words));
    const notWeighed = value === '';

    const toggleWeighed = (): void => {
        onChange(notWeighed ? null : '');
        if (!notWeighed) Keyboard.dismiss();
    };
    // iOS ignores `selectTextOnFocus` when the focus comes from `autoFocus`.
    const selectAll = (): void => {
        if (Platform.OS === 'ios') input.current?.setSelection(0, text.length);
    };

    return (
        <Card title={t('editor.weight')}>
            <Row wraps>
                <StepKey
                    icon="remove"
                    label={t('editor.less', { weight: grams(step) })}
                    onStep={() => stepBy(-step)}
                    testID="weight-less"
                />
                <View style={styles.figure}>
                    <WeightInput
                        ref={input}
                        label={t('editor.weight')}
                        value={text}
                        onChangeText={onChange}
                        faulty={Boolean(error)}
                        autoFocus={focused}
                        onFocus={selectAll}
                        inputAccessoryViewButtonLabel={t('common.save')}
                        onSubmitEditing={() => onSubmit()}
                        testID="entry-weight"
                    />
                </View>
                <StepKey
                    icon="add"
                    label={t('editor.more', { weight: grams(step) })}
                    onStep={() => stepBy(step)}
                    testID="weight-more"
                />
            </Row>
            {error?.message ? <FieldError message={error.message} /> : null}
            <Row wraps spread>
                <AppText quiet size="caption" style={styles.source} testID="entry-prefill">
                    {previous && t('editor.prefilled', { weight: grams(previous.tenths), day: day(previous.date) })}
                </AppText>
                <Chip
                    label={t('common.notWeighed')}
                    chosen={notWeighed}
                    onPress={toggleWeighed}
                    testID="entry-not-weighed"
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: 100 }, source: { flexGrow: 1, flexBasis: 120 } });
