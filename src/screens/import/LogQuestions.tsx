import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/FieldFrame';
import { Row } from '@/components/Row';
import { SelectField } from '@/components/SelectField';
import { GRAMS_PER_UNIT } from '@/constants/csv';
import { useWords } from '@/context/WordsContext';
import type { Doubt, LogChoices, LogReading, MassUnit } from '@/types/csv';
import { tenthsOf } from '@/utils/grams';

const UNITS = Object.keys(GRAMS_PER_UNIT) as MassUnit[];

interface LogQuestionsProps {
    reading: LogReading;
    choices: LogChoices;
    onChoose: (changes: LogChoices) => void;
}

export function LogQuestions({ reading, choices, onChoose }: LogQuestionsProps): ReactNode {
    const { t, day, grams } = useWords();
    const { dateDoubt, numberDoubt, unit } = reading;
    return (
        <>
            {dateDoubt && (
                <Meanings
                    doubt={dateDoubt}
                    show={(value) => day(value, 'full')}
                    answer={choices.dateOrder}
                    onAnswer={(dateOrder) => onChoose({ dateOrder })}
                />
            )}
            {numberDoubt && (
                <Meanings
                    doubt={numberDoubt}
                    show={(value) => grams(tenthsOf(value))}
                    answer={choices.decimalMark}
                    onAnswer={(decimalMark) => onChoose({ decimalMark })}
                />
            )}
            <SelectField
                label={t('import.unit')}
                sheetTitle={t('import.unit')}
                options={UNITS.map((value) => ({ value, label: t(`import.units.${value}`) }))}
                value={unit ?? undefined}
                error={unit ? undefined : t('import.ask.unit')}
                onChange={(chosen) => onChoose({ unit: chosen })}
                testID="import-unit"
            />
        </>
    );
}

interface MeaningsProps<Style, Value> {
    doubt: Doubt<Style, Value>;
    show: (value: Value) => string;
    answer: Style | undefined;
    onAnswer: (style: Style) => void;
}

function Meanings<Style extends string, Value>({
    doubt,
    show,
    answer,
    onAnswer,
}: MeaningsProps<Style, Value>): ReactNode {
    const question = useWords().t('import.ask.meaning', { value: doubt.text });
    return (
        <FieldFrame keepCase label={question}>
            <Row wraps role="radiogroup" aria-label={question}>
                {doubt.options.map(({ style, value }) => (
                    <Chip
                        keepCase
                        key={style}
                        role="radio"
                        label={show(value)}
                        chosen={style === answer}
                        onPress={() => onAnswer(style)}
                        style={styles.meaning}
                        testID="import-meaning"
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({ meaning: { flexGrow: 1 } });
