import { rewrite } from '@dev/backup/forge';
import { launchApp, settle, tap } from '@dev/jest/app';
import {
    daysAgo,
    disk,
    documentPicker,
    listFiles,
    notifications,
    setAppState,
    setToday,
    shareSheet,
    sql,
} from '@dev/jest/phone';
import { seedBird, seedSettings, seedWeights } from '@dev/jest/seed';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';

const BACKUP = new Uint8Array(readFileSync('src/services/backup/fixtures/format-1.tar'));

async function tapAndWait(...testIDs) {
    await tap(...testIDs);
    while (screen.queryByTestId('backup-progress')) await settle();
    await settle();
}

async function pick(button, content) {
    documentPicker.choice = { name: 'backup.tar', content };
    await tapAndWait(button);
}

describe('restoring', () => {
    test('from the first run says what the file holds, and changes nothing before a yes', async () => {
        await launchApp();
        await tap('restore-pick');
        expect(screen.getByTestId('first-run')).toBeOnTheScreen();
        await pick('restore-pick', BACKUP);
        expect(screen.getByTestId('restore-contents')).toHaveTextContent(
            /Backup of 15 Jun 2026.*4 records, 1 photo.*Pip.*3 records.12 Jun 2026 – 14 Jun 2026.*ピーちゃん/s,
        );
        expect(screen.getByText(/from the device that shared them/)).toBeOnTheScreen();
        await tap('confirm-no');
        expect([await sql('SELECT * FROM birds'), listFiles(), listFiles(Paths.cache)]).toEqual([[], [], []]);

        await pick('restore-pick', BACKUP);
        await tapAndWait('confirm-yes');
        expect(screen.getByText('Your diary is restored.')).toBeOnTheScreen();
        await tap('open-history');
        expect(screen.getAllByTestId('history-row')[0]).toHaveTextContent(/90\.2\sg/);
    });

    test('a backup with a reminder requests notification permission', async () => {
        await launchApp();
        await pick('restore-pick', rewrite(BACKUP, 'diary', /"reminderTime":[^,}]+/, '"reminderTime":"07:30"'));
        await tapAndWait('confirm-yes');
        expect(notifications.status).toBe('granted');
    });

    test('names the cause of a refusal, and takes another file', async () => {
        await launchApp();
        await tap('tab-settings');
        await pick('restore-pick', 'date,weight\n2026-01-01,95');
        expect(screen.getByTestId('backup-refused')).toHaveTextContent(/Nothing was changed.*not a Plumeko backup/);
        await pick('restore-another', BACKUP.slice(0, 5000));
        expect(screen.getByText(/is cut off/)).toBeOnTheScreen();
        await pick('restore-another', rewrite(BACKUP, 'plumeko', ':1', ':2'));
        expect(screen.getByText(/from a newer Plumeko/)).toBeOnTheScreen();
        await pick('restore-another', BACKUP);
        expect(screen.getByTestId('restore-contents')).toBeOnTheScreen();
    });

    test('on a full disk says so, frees what it took, and can be tried again', async () => {
        await launchApp();
        await pick('restore-pick', BACKUP);
        disk.faultAtWrite('fail', 5);
        await tapAndWait('confirm-yes');
        expect(screen.getByTestId('error-state')).toHaveTextContent(/Nothing was changed.*storage is full/);
        expect(listFiles()).toEqual([]);
        await tapAndWait('retry');
        expect(await sql('SELECT id FROM entries')).toHaveLength(4);
    });
});

describe('backing up', () => {
    test('says when the last backup was made, and a failed one does not count', async () => {
        await seedWeights(await seedBird(), [95, 96]);
        await launchApp();
        disk.setFull(true);
        await tapAndWait('tab-settings', 'backup-run');
        expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
        disk.setFull(false);
        await tap('back');
        expect(screen.getByTestId('backup-run')).toHaveTextContent(/only on this device\. No backup yet/);
        await tapAndWait('backup-run');
        expect(shareSheet.files).toMatchObject([{ options: { mimeType: 'application/x-tar' } }]);
        await tap('backup-done');
        expect(screen.getByTestId('backup-run')).toHaveTextContent(/Last backup: 15 Jun/);
    });

    test('is mentioned on Diary once a month of records is in no backup', async () => {
        await seedWeights(await seedBird(), [95, null, null, 95], daysAgo(26));
        await launchApp();
        expect(screen.queryByTestId('backup-nudge')).toBeNull();
        setToday('2026-06-16');
        await settle(() => setAppState('active'));
        await tapAndWait('backup-nudge', 'backup-run');
        await tap('backup-done', 'tab-diary');
        expect(screen.queryByTestId('backup-nudge')).toBeNull();
    });

    test('is mentioned when a month of old days came in after the last backup', async () => {
        await seedSettings({ lastBackupAt: `${daysAgo(2)}T10:00:00.000Z` });
        await seedWeights(await seedBird(), Array(30).fill(95), daysAgo(400));
        await sql('UPDATE entries SET created_at = ?', [new Date().toISOString()]);
        await launchApp();
        expect(screen.getByTestId('backup-nudge')).toBeOnTheScreen();
    });
});
