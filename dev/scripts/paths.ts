import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

/** A place in the one folder of generated output, which git ignores. */
export function outPath(...parts: string[]): string {
    return join(ROOT, '.out', ...parts);
}

export function findOnPath(...programs: string[]): string | undefined {
    const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
    return programs.flatMap((program) => folders.map((folder) => join(folder, program))).find(existsSync);
}
