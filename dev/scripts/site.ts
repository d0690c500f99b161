import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { seedDemoPosts } from '../gallery/demoPosts';
import { galleryEnv, withLocalGallery, type LocalGallery } from '../gallery/localSupabase';
import { exportApp, NO_SETTINGS } from './exportApp';
import { keepToOwnGalleryPort } from './ownGallery';
import { outPath } from './paths';
import type { Env } from './run';

export interface Site {
    url: string;
    folder: string;
    gallery: LocalGallery | null;
    /** Tells a child process about the site and its gallery. */
    env: Env;
}

interface SiteOptions {
    /** Builds against a local gallery that holds the demo posts. Without it the app has no gallery settings. */
    gallery: boolean;
    /** False serves the last build of the same kind. */
    build?: boolean;
}

async function serve<Result>(
    gallery: LocalGallery | null,
    build: boolean,
    job: (site: Site) => Promise<Result>,
): Promise<Result> {
    const folder = outPath(gallery ? 'web-gallery' : 'web');
    const settings = { ...NO_SETTINGS, ...(gallery && galleryEnv(gallery)) };
    await Promise.all([build && exportApp('web', folder, settings), gallery && seedDemoPosts(gallery)]);

    const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    try {
        return await job({ url, folder, gallery, env: { ...settings, SITE_URL: url } });
    } finally {
        server.close().closeAllConnections();
    }
}

/** Builds the app for a browser, and serves it on a free port for the length of the job. */
export function withSite<Result>(
    { gallery, build = true }: SiteOptions,
    job: (site: Site) => Promise<Result>,
): Promise<Result> {
    keepToOwnGalleryPort();
    return gallery ? withLocalGallery((started) => serve(started, build, job)) : serve(null, build, job);
}
