import { spawnSync } from 'node:child_process';

test('damaged and oversized files are refused or read, within a cap on memory and time', () => {
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        ['--max-old-space-size=128', '--import=tsx', 'dev/csv/fuzzLog.ts'],
        { encoding: 'utf8', timeout: 120_000 },
    );
    expect({ status, stderr }).toMatchObject({ status: 0 });
    const { read, refused } = JSON.parse(stdout);
    expect(Math.min(read, refused)).toBeGreaterThan(100);
});
