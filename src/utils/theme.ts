import tinycolor from 'tinycolor2';

import { RIGHT_TO_LEFT_LANGUAGES, SYSTEM_FONT_LANGUAGES, type Language } from '@/constants/languages';
import { FONT_FAMILIES } from '@/constants/layout';
import {
    ACCENTS,
    DARK_SURFACES,
    GLOW_PARTNERS,
    INK,
    LIGHT_SURFACES,
    MIN_CONTRAST,
    PAPER,
    STATUS_FILLS,
    type ThemeColor,
} from '@/constants/theme';
import type { Colors, Theme } from '@/types/theme';

const GLOW_PERCENT = { light: 68, dark: 34 };

function readableOn(grounds: string[], color: string, toward: string): string {
    let readable = tinycolor(color);
    while (grounds.some((ground) => tinycolor.readability(readable.toHexString(), ground) < MIN_CONTRAST)) {
        readable = tinycolor.mix(readable, toward, 4);
    }
    return readable.toHexString();
}

export function colorsOf(themeColor: ThemeColor, dark: boolean): Colors {
    const surfaces = dark ? DARK_SURFACES : LIGHT_SURFACES;
    const accent = ACCENTS[themeColor];
    const accentWash = tinycolor.mix(surfaces.card, accent, 14).toHexString();
    const glowOf = (color: string): string =>
        tinycolor.mix(surfaces.page, color, dark ? GLOW_PERCENT.dark : GLOW_PERCENT.light).toHexString();
    return {
        ...surfaces,
        ...STATUS_FILLS,
        accent,
        accentWash,
        onAccent: tinycolor.mostReadable(accent, [PAPER, INK]).toHexString(),
        accentUnderside: tinycolor.mix(accent, INK, 28).toHexString(),
        link: readableOn(
            [surfaces.field, accentWash, surfaces.dangerWash, surfaces.cautionWash],
            accent,
            surfaces.text,
        ),
        glow: glowOf(accent),
        glowPartner: glowOf(ACCENTS[GLOW_PARTNERS[themeColor]]),
        ink: INK,
        clearPage: tinycolor(surfaces.page).setAlpha(0).toRgbString(),
    };
}

export function buildTheme(themeColor: ThemeColor, dark: boolean, language: Language): Theme {
    const usesSystemFont = SYSTEM_FONT_LANGUAGES.includes(language);
    return {
        dark,
        colors: colorsOf(themeColor, dark),
        isRtl: RIGHT_TO_LEFT_LANGUAGES.includes(language),
        fonts: usesSystemFont
            ? { regular: { fontWeight: '400' }, bold: { fontWeight: '800' } }
            : { regular: { fontFamily: FONT_FAMILIES.regular }, bold: { fontFamily: FONT_FAMILIES.bold } },
        leading: usesSystemFont ? 1.5 : 1.3,
        titleCase: language === 'en' ? 'lowercase' : 'none',
    };
}
