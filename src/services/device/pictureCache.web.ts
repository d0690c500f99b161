const MOST_PICTURES = 600;
const TRIM_EVERY = 50;

let added = 0;

async function keep(cache: Cache, address: string, picture: Blob): Promise<void> {
    await cache.put(address, new Response(picture));
    if (added++ % TRIM_EVERY) return;
    for (const oldest of (await cache.keys()).slice(0, -MOST_PICTURES)) await cache.delete(oldest);
}

/** A browser's own cache goes by the address, which is signed anew each time, so pictures are kept under `cacheKey`. */
export async function cachedPicture(url: string, cacheKey: string): Promise<Blob> {
    const cache = await caches.open('gallery-pictures');
    const address = `/gallery/${cacheKey}`;
    const kept = await cache.match(address);
    if (kept) return kept.blob();
    const response = await fetch(url, { cache: 'no-store' });
    if (!response.ok) throw new Error(`The picture was refused with ${response.status}`);
    const picture = await response.blob();
    // With no room for it, the picture still shows.
    await keep(cache, address, picture).catch(() => undefined);
    return picture;
}
