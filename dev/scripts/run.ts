import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { ROOT } from './paths';

export type Env = Record<string, string>;

export interface Outcome {
    ok: boolean;
    output: string;
}

const children = new Set<ChildProcess>();
let interrupted = false;

// The first Ctrl-C ends only the children, so that the script can still stop what it started.
function interrupt(signal: NodeJS.Signals): void {
    interrupted = true;
    for (const child of children) child.kill(signal);
}
process.once('SIGINT', interrupt).once('SIGTERM', interrupt);

/** Runs a command in the project's folder. Its output is collected, unless it is `live`. */
export async function run([command = '', ...args]: string[], { env = {} as Env, live = false } = {}): Promise<Outcome> {
    if (interrupted) return { ok: false, output: 'Interrupted' };
    const child = spawn(command, args, {
        cwd: ROOT,
        env: { ...process.env, ...env },
        stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
        stream?.setEncoding('utf8').on('data', (text) => (output += text));
    children.add(child);
    const [code] = await once(child, 'close').finally(() => children.delete(child));
    return { ok: code === 0, output };
}

export async function runOrThrow(command: string[], env: Env = {}): Promise<void> {
    const { ok, output } = await run(command, { env });
    if (!ok) throw new Error(`${command.join(' ')} failed:\n${output}`);
}
