import { demoFlock } from '../demo/flock';
import type { Screen } from './screens';

const ill: Screen['diary'] = (today) => demoFlock(today, 'Bluebell');

export const SCREENS: Screen[] = [
    { name: 'charts-month', diary: ill, open: ['tab-charts'], shows: 'chart-point' },
    { name: 'charts-quarter', open: ['tab-charts', 'range-3m'], shows: 'chart-point' },
    {
        name: 'charts-all',
        diary: (today) => demoFlock(today, 'Rio'),
        open: ['tab-charts', 'range-all'],
        shows: 'chart-point',
    },
    { name: 'charts-empty', diary: () => ({ birds: [{}] }), open: ['tab-charts'], shows: 'chart-empty' },
    { name: 'charts-summary', diary: ill, open: ['tab-charts', 'range-1w', 'charts-summary'], shows: 'summary-pdf' },
];
