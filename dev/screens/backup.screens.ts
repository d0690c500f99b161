import { readFileSync } from 'node:fs';

import type { Screen } from './screens';

const BACKUP = readFileSync('src/services/backup/fixtures/format-1.tar');

const picking = (bytes: Uint8Array): Pick<Screen, 'diary' | 'open'> => ({
    diary: () => ({ birds: [] }),
    open: (app) => app.pickFile('restore-pick', 'backup.tar', 'application/x-tar', bytes),
});

export const SCREENS: Screen[] = [
    { name: 'backup-ready', open: ['tab-settings', 'backup-run'], shows: 'backup-ready' },
    { name: 'restore-contents', ...picking(BACKUP), shows: 'restore-contents' },
    { name: 'restore-refused', ...picking(BACKUP.subarray(0, 5000)), shows: 'backup-refused' },
];
