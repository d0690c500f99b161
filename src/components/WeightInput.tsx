import type { ComponentProps, ReactNode } from 'react';
import { Platform, type FocusEvent } from 'react-native';

import { FONT_SIZES } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

import { InputBox } from './TextField';

const LONG_FIGURE = 4;

// react-native-web's `selectTextOnFocus` waits for a timer, and would select the first digit that is typed.
const SELECT_ON_FOCUS_PROPS =
    Platform.OS === 'web'
        ? { onFocus: ({ target }: FocusEvent): void => (target as unknown as HTMLInputElement).select() }
        : { selectTextOnFocus: true };

interface WeightInputProps extends ComponentProps<typeof InputBox> {
    value: string;
}

/** The big figure that grams are typed into. */
export function WeightInput(props: WeightInputProps): ReactNode {
    const styles = useStyles();
    return (
        <InputBox
            {...props}
            {...SELECT_ON_FOCUS_PROPS}
            inputMode="decimal"
            autoComplete="off"
            maxFontSizeMultiplier={1}
            style={[styles.figure, props.value.length > LONG_FIGURE && styles.long]}
        />
    );
}

const useStyles = themedStyles(({ fonts }) => ({
    // Fixed height: on Android a relayout applies `selectTextOnFocus`, so the next digit would replace the value.
    figure: { ...fonts.bold, height: 64, includeFontPadding: false, fontSize: FONT_SIZES.hero, textAlign: 'center' },
    long: { fontSize: FONT_SIZES.title },
}));
