import { useState, type ReactNode } from 'react';

import { useWords } from '@/context/WordsContext';

import type { FieldFrameProps } from './FieldFrame';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends Omit<FieldFrameProps, 'children'> {
    sheetTitle: string;
    options: Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    testID: string;
}

/** A field that opens a sheet of its options. */
export function SelectField<Value>({
    sheetTitle,
    options,
    value,
    onChange,
    ...field
}: SelectFieldProps<Value>): ReactNode {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
    return (
        <>
            <PickerField
                {...field}
                shown={chosen?.label ?? t('common.notSet')}
                empty={!chosen}
                picture={chosen?.picture}
                onPress={() => setOpen(true)}
            />
            {open && (
                <OptionSheet
                    title={sheetTitle}
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
