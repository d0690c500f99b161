import type { Day } from '@/types/diary';

import type { DemoDiary, DemoEntry } from '../demo/records';
import { steadyDays } from '../demo/steadyDays';
import type { Screen } from './screens';

const ILL_WEEK: Partial<DemoEntry>[] = [
    { photos: 1, note: 'Whistling again at breakfast.' },
    { condition: 'fair', songLevel: 'some', events: ['medicine'], weightTenths: null, note: '' },
    {
        condition: 'poor',
        songLevel: 'silent',
        signs: ['fluffed', 'thirst'],
        events: ['vetVisit'],
        weightTenths: 812,
        note: '',
    },
    { condition: null, songLevel: null, note: '' },
    { photos: 2 },
];

const diary = (lastDay: Day): DemoDiary => ({
    birds: [
        { entries: steadyDays({ seed: 'Kiwi', grams: 92, days: 75, lastDay, change: (back) => ILL_WEEK[back % 23] }) },
    ],
});

export const SCREENS: Screen[] = [
    { name: 'history-list', diary, open: ['open-history'], shows: 'history-row' },
    { name: 'history-empty', diary: () => ({ birds: [{}] }), open: ['open-history'], shows: 'history-empty' },
    {
        name: 'history-filters',
        diary,
        open: ['open-history', 'history-filters', 'filter-poor'],
        shows: 'filtered-conditions',
    },
    { name: 'history-calendar', diary, open: ['open-history', 'history-view'], shows: 'calendar-legend' },
    {
        name: 'history-calendar-song',
        diary,
        open: ['open-history', 'history-view', 'calendar-song', 'calendar-previousMonth'],
        shows: 'calendar-legend',
    },
];
