import { execFile } from 'node:child_process';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { parse, stringify, type TomlTable } from 'smol-toml';

/** A running local Supabase. Plain data, so it can be handed to another process. */
export interface LocalGallery {
    url: string;
    anonKey: string;
    serviceKey: string;
    databaseUrl: string;
}

export interface StartOptions {
    /** The API's port; the three after it are taken too. Default: `GALLERY_PORT`, or 54321. */
    port?: number;
    /** The name by which the app reaches this computer. A phone needs its address on the network. */
    host?: string;
}

const ROOT = join(__dirname, '..', '..');

function defaultPort(): number {
    return Number(process.env.GALLERY_PORT ?? 54321);
}

function workdirOf(port: number): string {
    return join(ROOT, '.out', `gallery-${port}`);
}

async function run(command: string, args: string[]): Promise<string> {
    return (await promisify(execFile)(command, args, { cwd: ROOT, maxBuffer: Infinity })).stdout;
}

async function supabase(port: number, ...args: string[]): Promise<string> {
    // Supabase's CLI reads its ports from config.toml. Builds of it that run without Docker take a flag instead.
    const portFlag = (await run('supabase', ['--help'])).includes('--port') ? ['--port', String(port)] : [];
    return run('supabase', [...args, '--workdir', workdirOf(port), ...portFlag]);
}

/** A copy of the project with its own name and ports. It is linked to no hosted project and has no `.env` of ours. */
async function copyProject(port: number, url: string): Promise<void> {
    const source = join(ROOT, 'supabase');
    const copy = join(workdirOf(port), 'supabase');
    await rm(copy, { recursive: true, force: true });
    await mkdir(copy, { recursive: true });
    for (const part of ['migrations', 'functions']) await cp(join(source, part), join(copy, part), { recursive: true });

    const config = parse(await readFile(join(source, 'config.toml'), 'utf8'));
    config.project_id = `plumeko-${port}`;
    Object.assign(config.api as TomlTable, { port });
    Object.assign(config.db as TomlTable, { port: port + 1, shadow_port: port + 2 });
    config.edge_runtime = { inspector_port: port + 3 };
    await writeFile(join(copy, 'config.toml'), stringify(config));
    await writeFile(join(copy, 'functions', '.env'), `GALLERY_PUBLIC_URL=${url}\n`);
}

async function waitForFeed({ url, anonKey }: LocalGallery): Promise<void> {
    const request = { method: 'POST', headers: { apikey: anonKey }, body: JSON.stringify({ order: 'newest' }) };
    for (let attempt = 0; attempt < 240; attempt++) {
        const response = await fetch(`${url}/functions/v1/gallery/feed`, request).catch(() => null);
        if (response?.ok) return;
        await pause(250);
    }
    throw new Error(`The gallery's functions did not start at ${url}`);
}

/** Builds the functions and starts an empty gallery, replacing any that runs on the same port. */
export async function startLocalGallery(options: StartOptions = {}): Promise<LocalGallery> {
    const { port = defaultPort(), host = '127.0.0.1' } = options;
    const url = `http://${host}:${port}`;
    await run(process.execPath, ['--import', 'tsx', 'supabase/build.mts']);
    await copyProject(port, url);
    try {
        await supabase(port, 'start');
        await supabase(port, 'db', 'reset', '--local');
        const status = JSON.parse(await supabase(port, 'status', '-o', 'json'));
        const gallery = {
            url,
            anonKey: status.ANON_KEY,
            serviceKey: status.SERVICE_ROLE_KEY,
            databaseUrl: status.DB_URL,
        };
        await waitForFeed(gallery);
        return gallery;
    } catch (error) {
        await stopLocalGallery({ url });
        throw error;
    }
}

export async function stopLocalGallery({ url }: Pick<LocalGallery, 'url'>): Promise<void> {
    await supabase(Number(new URL(url).port), 'stop', '--no-backup');
}

/** The environment that points the app, and `runningGallery` in a child process, at this gallery. */
export function galleryEnv(gallery: LocalGallery): Record<string, string> {
    return {
        LOCAL_GALLERY: JSON.stringify(gallery),
        EXPO_PUBLIC_SUPABASE_URL: gallery.url,
        EXPO_PUBLIC_SUPABASE_ANON_KEY: gallery.anonKey,
    };
}

/** The gallery that a parent process started. Never read from the app's settings, which may name a hosted project. */
export function runningGallery(): LocalGallery {
    const galleryJson = process.env.LOCAL_GALLERY;
    if (!galleryJson) throw new Error('No local gallery is running: use `npm test` or `npm run test:gallery`');
    return JSON.parse(galleryJson) as LocalGallery;
}

/** Uses the gallery that a parent process started, or else starts one for the length of the job. */
export async function withLocalGallery<Result>(job: (gallery: LocalGallery) => Promise<Result>): Promise<Result> {
    if (process.env.LOCAL_GALLERY) return job(runningGallery());
    const gallery = await startLocalGallery();
    try {
        return await job(gallery);
    } finally {
        await stopLocalGallery(gallery);
    }
}
