import type { Screen } from './screens';

export const SCREENS: Screen[] = [
    { name: 'settings', open: ['tab-settings'], shows: 'theme-blue' },
    { name: 'settings-language', open: ['tab-settings', 'open-language'], shows: 'device-language' },
    { name: 'settings-widget', open: ['tab-settings', 'open-widget-bird'], shows: 'sheet-close' },
];
