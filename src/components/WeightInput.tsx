import type { ComponentProps, ReactNode } from 'react';

import { FONT_SIZES } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

import { InputBox } from './TextField';

const LONG_FIGURE = 4;

interface WeightInputProps extends ComponentProps<typeof InputBox> {
    value: string;
}

/** The big figure that grams are typed into. */
export function WeightInput(props: WeightInputProps): ReactNode {
    const styles = useStyles();
    return (
        <InputBox
            {...props}
            inputMode="decimal"
            selectTextOnFocus
            autoComplete="off"
            maxFontSizeMultiplier={1}
            style={[styles.figure, props.value.length > LONG_FIGURE && styles.long]}
        />
    );
}

const useStyles = themedStyles(({ fonts }) => ({
    figure: { ...fonts.bold, minHeight: 64, fontSize: FONT_SIZES.hero, textAlign: 'center' },
    long: { fontSize: FONT_SIZES.title },
}));
