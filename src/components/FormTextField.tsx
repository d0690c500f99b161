import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from './TextField';

interface FormTextFieldProps<Form extends FieldValues> extends ComponentProps<typeof TextField> {
    control: Control<Form>;
    name: FieldPathByValue<Form, string>;
    /** Gives the error message, if there is one. */
    check: (text: string) => string | undefined;
}

/** A TextField that belongs to a form. A failed Save moves the focus to it, and so scrolls its error into view. */
export function FormTextField<Form extends FieldValues>({
    control,
    name,
    check,
    ...rest
}: FormTextFieldProps<Form>): ReactNode {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name, rules: { validate: (text) => check(text) } });
    return <TextField {...rest} ref={ref} value={value} onChangeText={onChange} error={error?.message} />;
}
