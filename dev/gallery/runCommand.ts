import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { galleryEnv, type LocalGallery } from './localSupabase';

/** Runs Node against the gallery and takes over its exit code. Ctrl-C ends the child, so the caller can clean up. */
export async function runNodeAgainst(gallery: LocalGallery, args: string[]): Promise<void> {
    const child = spawn(process.execPath, args, { stdio: 'inherit', env: { ...process.env, ...galleryEnv(gallery) } });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
    const [code] = await once(child, 'exit');
    process.exitCode = code ?? 1;
}
