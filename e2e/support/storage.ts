// Puts a diary into a browser's private file system from outside, so the app needs no hook for tests.
import type { Page } from '@playwright/test';

import type { DiaryFiles } from '@dev/demo/diaryFiles';

/** expo-sqlite keeps a pool of files under random names. Each opens with a header that says what it holds. */
const POOL = { folder: 'expo-sqlite', headerSize: 4096 };
/** Of the app's origin, and runs none of its code. */
const IDLE_PAGE = '/metadata.json';

let poolHeaders: Promise<Buffer[]> | undefined;

/** Lets the app make an empty diary in another profile, and reads the headers that it wrote. */
async function learnPoolHeaders(sibling: Page): Promise<Buffer[]> {
    const page = await sibling.context().browser()!.newPage({ baseURL: sibling.url(), serviceWorkers: 'block' });
    await page.goto('/');
    await page.getByTestId('add-bird').waitFor();
    await page.goto(IDLE_PAGE);
    const headers = await page.evaluate(async ({ folder, headerSize }) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
        const found: number[][] = [];
        for await (const handle of pool.values()) {
            const file = await (handle as FileSystemFileHandle).getFile();
            found.push([...new Uint8Array(await file.slice(0, headerSize).arrayBuffer())]);
        }
        return found;
    }, POOL);
    await page.close();
    return headers.map((header) => Buffer.from(header));
}

/** For a profile in which the app has not run yet. */
export async function storeDiary(page: Page, { database, photos }: DiaryFiles): Promise<void> {
    await page.goto(IDLE_PAGE);
    const headers = await (poolHeaders ??= learnPoolHeaders(page));
    const contents = [
        ...headers.map((header, index) => ({
            folder: POOL.folder,
            names: [String(index)],
            bytes: header.includes('.db\0') ? Buffer.concat([header, database]) : header,
        })),
        ...photos.map((photo) => ({ ...photo, folder: 'photos' })),
    ];
    await page.evaluate(
        async (encoded) => {
            for (const { folder, names, base64 } of encoded) {
                const place = await (
                    await navigator.storage.getDirectory()
                ).getDirectoryHandle(folder, { create: true });
                const content = await (await fetch(`data:;base64,${base64}`)).blob();
                const writes = names.map(async (name) =>
                    content.stream().pipeTo(await (await place.getFileHandle(name, { create: true })).createWritable()),
                );
                await Promise.all(writes);
            }
        },
        contents.map(({ bytes, ...place }) => ({ ...place, base64: bytes.toString('base64') })),
    );
}
