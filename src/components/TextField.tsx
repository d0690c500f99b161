import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

interface InputBoxProps extends TextInputProps {
    label: string;
    faulty?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

/** The outlined input alone, for where its label is shown some other way. */
export function InputBox({
    label,
    faulty,
    leading,
    trailing,
    style,
    onFocus,
    onBlur,
    ...rest
}: InputBoxProps): ReactNode {
    const styles = useFieldStyles();
    const { colors } = useTheme();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.box, focused && styles.focused, faulty && styles.faulty]}>
            {leading}
            <TextInput
                maxFontSizeMultiplier={1.8}
                {...rest}
                aria-label={label}
                placeholderTextColor={colors.quiet}
                style={[styles.input, rest.multiline && styles.multiline, style]}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
            />
            {trailing}
        </View>
    );
}

interface TextFieldProps
    extends Omit<InputBoxProps, 'faulty' | 'style'>, Pick<FieldFrameProps, 'hint' | 'error' | 'style'> {}

export function TextField({ hint, error, style, ...rest }: TextFieldProps): ReactNode {
    return (
        <FieldFrame label={rest.label} hint={hint} error={error} style={style}>
            <InputBox {...rest} faulty={Boolean(error)} />
        </FieldFrame>
    );
}
