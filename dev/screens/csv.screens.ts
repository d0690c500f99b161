import type { Screen } from './screens';

const FLOCK_LOG = `Flock weights
Date;Pepper;Mango;Change;Notes
03/04/2024;94,5;35,1;0;First day on the new scale, very curious
04/04/2024;94,1;35,4;-0,4;
05/04/2024;flew off;35,2;;
06/04/2024;94,8;35,0;0,7;
`;

const picking =
    (content: string, answers = false): Screen['open'] =>
    async (app) => {
        await app.tap('tab-settings');
        await app.pickFile('import-pick', 'Flock weights.csv', 'text/csv', content);
        if (answers) await app.id('import-meaning').first().click();
    };

export const SCREENS: Screen[] = [
    { name: 'csv-export', open: ['tab-settings', 'open-export'], shows: 'export-run' },
    { name: 'csv-import', open: picking(FLOCK_LOG, true), shows: 'import-bird' },
    { name: 'csv-refused', open: picking(''), shows: 'import-refused' },
];
