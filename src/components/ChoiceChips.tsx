import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import type { IconName } from './Icon';
import { Row } from './Row';

interface Choice<Value> {
    value: Value;
    label: string;
    icon?: IconName;
    statusFill?: string;
}

export interface Choosing<Value> {
    value: Value | null;
    onChange: (value: Value | null) => void;
}

interface ChoiceChipsProps<Value> extends Choosing<Value> {
    label: string;
    choices: Choice<Value>[];
    testIDPrefix: string;
}

/** One choice or none: a second tap clears it. */
export function ChoiceChips<Value extends string>({
    label,
    choices,
    value: chosen,
    onChange,
    testIDPrefix,
}: ChoiceChipsProps<Value>): ReactNode {
    return (
        <FieldFrame label={label}>
            <Row wraps role="group" aria-label={label}>
                {choices.map(({ value, ...look }) => (
                    <Chip
                        key={value}
                        {...look}
                        spokenLabel={`${label}: ${look.label}`}
                        chosen={value === chosen}
                        onPress={() => onChange(value === chosen ? null : value)}
                        style={styles.chip}
                        testID={`${testIDPrefix}-${value}`}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, minWidth: '30%' } });
