import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

/** A place in the one folder of generated output, which git ignores. */
export function outPath(...parts: string[]): string {
    return join(ROOT, '.out', ...parts);
}
