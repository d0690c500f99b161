// The phone under a test. It loads no screens, so tests of services can use it cheaply.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import { resetClock } from './clock';
import { disk, type DiskFault } from './disk';
import { documentPicker } from './standIns/documentPicker';
import { wipeCache, wipeDocuments } from './standIns/files';
import { resetPicker } from './standIns/imagePicker';
import { region } from './standIns/localization';
import { setOnline } from './standIns/network';
import { resetNotifications } from './standIns/notifications';
import { shareSheet } from './standIns/sharing';
import { replaceDatabaseFile } from './standIns/sqlite';
import { resetSystem } from './standIns/system';

export { daysAgo, holdTimers, setNow, setToday, TODAY } from './clock';
export { allowErrors } from './consoleErrors';
export { pictureOf } from './pictures';
export { cacheFile, listFiles, moveDocuments } from './standIns/files';
export { picker } from './standIns/imagePicker';
export { notifications } from './standIns/notifications';
export { readDatabaseFile, sql } from './standIns/sqlite';
export { sendLink, setAppState, setDisplay } from './standIns/system';
export { disk, documentPicker, region, setOnline, shareSheet, wipeCache };

/** No stand-in waits on a timer, so work that is under way has ended when this resolves. */
export async function drain(): Promise<void> {
    await nextTurn();
    await pause(0);
}

/** Ends the app without warning, then mends the disk. Only what had reached the disk is kept. */
export async function restartServices(): Promise<void> {
    disk.kill();
    await drain();
    // Imported late, so that a test's own `jest.mock` calls still apply to the app's modules.
    await (await import('@/services/database/connection')).closeDatabase();
    disk.mend();
}

/** A fresh install on another phone. Every test starts with it. */
export async function newPhone(): Promise<void> {
    await restartServices();
    await replaceDatabaseFile();
    await AsyncStorage.clear();
    wipeDocuments();
    wipeCache();
    resetClock();
    resetNotifications();
    resetPicker();
    resetSystem();
    setOnline(true, { silently: true });
    region.languages = ['en-GB'];
    documentPicker.choice = null;
    Object.assign(shareSheet, { files: [], hangs: false });
}

interface Trial<Given> {
    given: () => Promise<Given>;
    when: (given: Given) => Promise<unknown>;
    /** Runs after a restart. `succeeded` is whether `when` resolved. */
    check: (given: Given, succeeded: boolean) => Promise<void>;
}

/** Runs a trial on a new phone with a fault at its first write, then its second, and so on. Gives the write count. */
export async function atEachWrite<Given>(fault: DiskFault, { given, when, check }: Trial<Given>): Promise<number> {
    for (let nth = 1; ; nth++) {
        await newPhone();
        const start = await given();
        disk.faultAtWrite(fault, nth);
        const [{ status }] = await Promise.allSettled([when(start)]);
        await drain();
        const { faultHappened } = disk;
        await restartServices();
        await check(start, status === 'fulfilled').catch((error: Error) => {
            throw new Error(`After "${fault}" at write ${nth}: ${error.stack}`);
        });
        if (!faultHappened) return nth - 1;
    }
}
