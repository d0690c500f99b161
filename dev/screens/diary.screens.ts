import { demoFlock } from '../demo/flock';
import type { Screen } from './screens';

export const SCREENS: Screen[] = [
    { name: 'diary', shows: 'diary-weight' },
    { name: 'diary-warning', diary: (today) => demoFlock(today, 'Bluebell'), shows: 'diary-warning' },
    { name: 'diary-birds', open: ['bird-switcher'], shows: 'bird-option' },
    { name: 'editor', diary: (today) => demoFlock(today, 'Rio'), open: ['entry-add'], shows: 'entry-weight' },
    {
        name: 'editor-signs',
        open: async (app) => {
            await app.tap('entry-today', 'open-signs', 'event-newTune');
            await app.id('entry-library').scrollIntoViewIfNeeded();
        },
        shows: 'sign-breathing',
    },
    { name: 'flock', open: ['open-flock'], shows: 'flock-weight' },
    { name: 'bird-form', open: ['edit-bird'], shows: 'bird-name' },
    { name: 'bird-species', open: ['edit-bird', 'bird-species'], shows: 'species-other' },
    { name: 'bird-delete', open: ['edit-bird', 'bird-delete'], shows: 'confirm-yes' },
];
