import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { OptionSheet, type Option } from '@/components/OptionSheet';

interface OptionRowProps<Value> extends Pick<ListRowProps, 'label' | 'icon' | 'testID'> {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** Under the sheet's options. */
    children?: ReactNode;
}

/** A row that shows its choice, and opens a sheet of the others. */
export function OptionRow<Value>({ label, icon, testID, ...sheet }: OptionRowProps<Value>): ReactNode {
    const [open, setOpen] = useState(false);
    const chosen = sheet.options.find((option) => option.value === sheet.value);
    return (
        <>
            <ListRow icon={icon} label={label} detail={chosen?.label} onPress={() => setOpen(true)} testID={testID} />
            {open && <OptionSheet {...sheet} title={label} onClose={() => setOpen(false)} />}
        </>
    );
}
