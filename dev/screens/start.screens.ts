import type { Screen } from './screens';

export const SCREENS: Screen[] = [{ name: 'first-run', diary: () => ({ birds: [] }), shows: 'add-bird' }];
