import { run, type Env, type Outcome } from './run';

export const totals = { passed: 0, failed: 0 };

// How Jest, Playwright and Node's runner each end their report.
const COUNTS = {
    passed: /^Tests:.* (\d+) passed|^ +(\d+) passed \(|^ℹ pass (\d+)$/m,
    failed: /^Tests: +(\d+) failed|^ +(\d+) failed$|^ℹ fail (\d+)$/m,
};

function count(kind: keyof typeof COUNTS, output: string): number {
    return Number(COUNTS[kind].exec(output)?.slice(1).join('') ?? 0);
}

/**
 * Runs one part of the suite and adds it to the totals, where a part that counts no tests is one check.
 * Parts run side by side, so the output of one is shown only if it fails.
 */
export async function stage(name: string, job: string[] | (() => Promise<string | void>), env?: Env): Promise<void> {
    const started = Date.now();
    let detail: string | void = undefined;
    let outcome: Outcome = { ok: true, output: '' };
    try {
        if (Array.isArray(job)) outcome = await run(job, { env: { FORCE_COLOR: '0', ...env } });
        else detail = await job();
    } catch (error) {
        outcome = { ok: false, output: String(error) };
    }

    const { ok, output } = outcome;
    const passed = count('passed', output);
    totals.passed += passed || Number(ok);
    totals.failed += count('failed', output) || Number(!ok);
    const facts = [passed && `${passed} tests`, detail, `${Math.round((Date.now() - started) / 1000)} s`];
    console.log(`${ok ? 'ok  ' : `${output}\nFAIL`} ${name} (${facts.filter(Boolean).join(', ')})`);
}
