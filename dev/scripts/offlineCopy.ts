import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// The page is blank until the first screen is whole, so its first contentful paint marks the end of start-up.
const REGISTRATION = `<script>
new PerformanceObserver((paints) => {
    if (paints.getEntriesByName('first-contentful-paint').length) {
        setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(console.warn), 500);
    }
}).observe({ type: 'paint', buffered: true });
</script>`;

/** Adds a service worker that copies the whole build after start-up, so every screen opens without a network. */
export async function addOfflineCopy(folder: string): Promise<void> {
    const page = join(folder, 'index.html');
    await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${REGISTRATION}\n</body>`));
    const { warnings } = await generateSW({
        swDest: join(folder, 'sw.js'),
        globDirectory: folder,
        globPatterns: ['**/*.{html,js,css,wasm,ttf,ico}'],
        // The default leaves out `node_modules`, and the build keeps fonts and SQLite under that name.
        globIgnores: [],
        dontCacheBustURLsMatching: /[0-9a-f]{32}/,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        clientsClaim: true,
        skipWaiting: true,
        // The page itself comes from the network while there is one, so a new release shows at once.
        directoryIndex: null,
        runtimeCaching: [
            {
                urlPattern: ({ request }) => request.mode === 'navigate',
                handler: 'NetworkOnly',
                options: { precacheFallback: { fallbackURL: '/index.html' } },
            },
        ],
    });
    if (warnings.length) throw new Error(warnings.join('\n'));
}
