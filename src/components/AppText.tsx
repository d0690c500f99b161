import type { ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_SIZES } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

export type TextSize = keyof typeof FONT_SIZES;

/** Large type is already readable, and doubling it would break words. */
const MOST_SCALE: Partial<Record<TextSize, number>> = { hero: 1.2, title: 1.2, lead: 1.4, button: 1.6, label: 1.8 };

export interface AppTextProps extends TextProps {
    size?: TextSize;
    bold?: boolean;
    /** Grey. For cards only: it is too faint on the page's glow. */
    quiet?: boolean;
    color?: string;
    centered?: boolean;
    /** Lowercase in English, for titles and buttons. Never for text that holds the keeper's own words. */
    lowered?: boolean;
}

export function AppText({
    size = 'body',
    bold,
    quiet,
    color,
    centered,
    lowered,
    style,
    ...rest
}: AppTextProps): ReactNode {
    const styles = useStyles();
    return (
        <Text
            maxFontSizeMultiplier={MOST_SCALE[size] ?? 2}
            {...rest}
            style={[
                styles.base,
                styles[size],
                bold ? styles.bold : styles.regular,
                quiet && styles.quiet,
                centered && styles.centered,
                lowered && styles.lowered,
                color !== undefined && { color },
                style,
            ]}
        />
    );
}

const useStyles = themedStyles(({ colors, fonts, isRtl, leading, titleCase }) => {
    const sizes = Object.entries(FONT_SIZES).map(([name, fontSize]) => [
        name,
        { fontSize, lineHeight: Math.round(fontSize * leading) },
    ]);
    return {
        ...(Object.fromEntries(sizes) as Record<TextSize, TextStyle>),
        ...fonts,
        base: {
            color: colors.text,
            flexShrink: 1,
            writingDirection: isRtl ? 'rtl' : 'ltr',
            // Phones read `left` as the start side; a browser takes it literally.
            textAlign: isRtl && Platform.OS === 'web' ? 'right' : 'left',
        },
        quiet: { color: colors.quiet },
        centered: { textAlign: 'center' },
        lowered: { textTransform: titleCase },
    };
});
