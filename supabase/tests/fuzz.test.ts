import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

test('mangled and costly JPEGs all get an answer, within a cap on time and memory', () => {
    const args = ['--max-old-space-size=128', '--import', 'tsx', join(__dirname, 'fuzzJpeg.ts'), '400', '1'];
    const { outcomes, peakMegabytes } = JSON.parse(execFileSync(process.execPath, args, { timeout: 120_000 }));
    for (const [outcome, count] of Object.entries(outcomes)) assert.ok(count > 10, `few files were ${outcome}`);
    assert.ok(peakMegabytes < 512, `${peakMegabytes} MB`);
});
