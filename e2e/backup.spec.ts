import { unpack } from '@dev/backup/forge';
import { demoFlock } from '@dev/demo/flock';

import { expect, test, TODAY } from './support/test';

test('a backup moves the diary, byte for byte, to a new device', async ({ app, anotherApp }) => {
    await app.open(demoFlock(TODAY));
    const weight = await app.id('diary-weight').innerText();
    await app.tap('backup-nudge');
    const { name, bytes } = await app.download('backup-run');
    await app.tap('backup-done');
    await expect(app.id('backup-run')).toContainText('Last backup');

    const other = await anotherApp();
    await other.open();
    await other.pickFile('restore-pick', name, 'application/x-tar', bytes.subarray(0, bytes.length / 2));
    await expect(other.id('backup-refused')).toContainText('cut off');
    await other.pickFile('restore-another', name, 'application/x-tar', bytes);
    await other.tap('confirm-yes');
    await expect(other.id('diary-weight')).toHaveText(weight);

    await other.restart();
    await other.tap('tab-settings');
    const again = await other.download('backup-run');
    const contents = (file: Buffer): string[] =>
        unpack(file).map(
            (part) =>
                part.path +
                Buffer.from(part.bytes)
                    .toString('latin1')
                    .replace(/^\{"createdAt":".*?"/, ''),
        );
    expect(contents(bytes).filter((part) => part.startsWith('photos/')).length).toBeGreaterThan(2);
    expect(contents(again.bytes)).toEqual(contents(bytes));
});
