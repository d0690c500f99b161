// Stands in for Supabase at `fetch`, so the real SDK runs above it and requests can be lost, refused or held.
import { getNetworkStateAsync } from '../standIns/network';
import { GalleryTables } from './tables';

/** Decides what becomes of a request. `serve` lets the server handle it. */
export type Mishap = (serve: () => Response) => Response | Promise<Response>;

const json = (body: object, status = 200): Response =>
    new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

export const noConnection: Mishap = () => Promise.reject(new TypeError('Network request failed'));
export const lostReply: Mishap = (serve) => serve() && noConnection(serve);
export const answerWith =
    (status: number, body: object): Mishap =>
    () =>
        json(body, status);

export class GalleryServer extends GalleryTables {
    /** By name: `signup`, `token`, `upload`, or that of a function's call. */
    requests: string[] = [];
    mishaps: Record<string, Mishap | undefined> = {};
    identities = 0;

    count(name: string): number {
        return this.requests.filter((request) => request === name).length;
    }

    once(name: string, mishap: Mishap): void {
        this.mishaps[name] = (serve) => {
            delete this.mishaps[name];
            return mishap(serve);
        };
    }

    /** The next such request is handled at once, but its reply waits for the returned function. */
    holdReply(name: string): () => void {
        let release!: () => void;
        const released = new Promise<void>((resolve) => (release = resolve));
        this.once(name, (serve) => {
            const response = serve();
            return released.then(() => response);
        });
        return release;
    }

    private session(id: string): Response {
        return json({ access_token: id, refresh_token: id, token_type: 'bearer', expires_in: 3600, user: { id } });
    }

    private serve(name: string, path: string, { body, headers }: RequestInit): Response {
        if (name === 'signup') return this.session(`keeper-${++this.identities}`);
        if (name === 'token') return this.session(JSON.parse(body as string).refresh_token);
        if (name === 'upload') {
            const postId = path.slice(-40, -4);
            if (this.files.has(postId)) return json({ statusCode: '409', message: 'Duplicate' }, 400);
            this.files.set(postId, new Uint8Array(body as ArrayBuffer));
            return json({ Id: postId, Key: path });
        }
        const caller = new Headers(headers).get('Authorization')!.replace('Bearer ', '');
        try {
            return json(this.answers[name as keyof GalleryTables['answers']](JSON.parse(body as string), caller));
        } catch (error) {
            return json({ error: (error as Error).message }, 400);
        }
    }

    fetch = async (url: string, request: RequestInit): Promise<Response> => {
        const path = new URL(url).pathname;
        const name = path.startsWith('/storage') ? 'upload' : path.split('/v1/')[1]!;
        const serve = (): Response => this.serve(name, path, request);
        if (!((await getNetworkStateAsync()) as { isConnected: boolean }).isConnected) return noConnection(serve);
        this.requests.push(name);
        return this.mishaps[name]?.(serve) ?? serve();
    };
}

/** Gives the app a new, empty gallery. Its first identity is `keeper-1`. */
export function startGalleryServer(): GalleryServer {
    const server = new GalleryServer();
    process.env.EXPO_PUBLIC_SUPABASE_URL = 'https://gallery.test';
    process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY = 'public-key';
    // The SDK asks for a WebSocket, which Node 20 lacks, even though the app opens none.
    Object.assign(globalThis, { fetch: server.fetch, WebSocket: class {} });
    return server;
}
