import type { TextStyle } from 'react-native';

import type { Language } from '@/constants/languages';
import type { STATUS_FILLS, Surfaces } from '@/constants/theme';

import type { Appearance } from './settings';

export interface Colors extends Surfaces, Record<keyof typeof STATUS_FILLS, string> {
    accent: string;
    onAccent: string;
    accentUnderside: string;
    accentWash: string;
    /** The accent, moved until it reads as text on the page, a card or a field. */
    link: string;
    glow: string;
    glowPartner: string;
    /** The label colour on a status fill. */
    ink: string;
    clearPage: string;
}

export interface Theme {
    dark: boolean;
    colors: Colors;
    isRtl: boolean;
    fonts: { regular: TextStyle; bold: TextStyle };
    /** Line height as a multiple of the font size. */
    leading: number;
    /** How titles and buttons are cased. */
    titleCase: TextStyle['textTransform'];
}

export interface SystemLook {
    theme: Theme;
    appearance: Appearance;
    language: Language;
}
