import { FunctionsHttpError, StorageApiError, type SupabaseClient } from '@supabase/supabase-js';

import { isOnline } from '@/services/device/network';
import type { GalleryCalls, GalleryErrorCode } from '@/types/gallery';
import { GalleryFault } from '@/utils/galleryFault';

import { hasStoredSession, visitorClient } from './clients';
import { createIdentity } from './identity';

export type Body<Name extends keyof GalleryCalls> = GalleryCalls[Name]['body'];
export type Reply<Name extends keyof GalleryCalls> = GalleryCalls[Name]['reply'];
export type ReadName = 'gallery/feed' | 'gallery/posts' | 'gallery/my-uploads';

/** Every failure is a `GalleryFault`. */
export interface GalleryApi {
    hasIdentity: () => Promise<boolean>;
    signIn: () => Promise<string>;
    call: <Name extends keyof GalleryCalls>(name: Name, body: Body<Name>) => Promise<Reply<Name>>;
    /** What is public is read as a visitor when there is no session to be had. */
    read: <Name extends ReadName>(name: Name, body: Body<Name>) => Promise<{ reply: Reply<Name>; asVisitor: boolean }>;
    upload: (postId: string, jpeg: Uint8Array) => Promise<void>;
    /** Higher each time, so that the server can tell a late request from a new one. */
    nextWish: () => number;
}

/** The SDK goes on trying a refresh for 25 s, which is too long to hold up a page. */
const SESSION_PATIENCE_MS = 4000;
const CALL_REFUSALS: GalleryErrorCode[] = [
    'invalid',
    'noIdentity',
    'notYours',
    'notFound',
    'noFile',
    'deleted',
    'limit',
];
const STORAGE_REFUSALS: Record<string, GalleryErrorCode> = {
    402: 'limit',
    403: 'noIdentity',
    413: 'invalid',
    415: 'invalid',
};
const ALREADY_UPLOADED = '409';

async function invoke<Name extends keyof GalleryCalls>(
    client: SupabaseClient,
    name: Name,
    body: Body<Name>,
): Promise<Reply<Name>> {
    const { data, error } = await client.functions.invoke(name, { body });
    if (error instanceof FunctionsHttpError) {
        const refusal = await error.context.json().catch(() => null);
        throw new GalleryFault(CALL_REFUSALS.includes(refusal?.error) ? refusal.error : 'unavailable');
    }
    // A network's login page answers with text.
    if (error || typeof data !== 'object') throw new GalleryFault('unreachable');
    return data;
}

export function createApi(onSignedIn: (userId: string) => Promise<void>): GalleryApi {
    const { asMember } = createIdentity(onSignedIn);
    const visitor = visitorClient();
    let lastWish = 0;

    const signIn = (): Promise<string> => asMember(async ({ userId }) => userId);
    const call: GalleryApi['call'] = (name, body) => asMember(({ client }) => invoke(client, name, body));

    async function hasSessionSoon(): Promise<boolean> {
        if (!isOnline() || !(await hasStoredSession())) return false;
        return new Promise((resolve) => {
            const timer = setTimeout(() => resolve(false), SESSION_PATIENCE_MS);
            void signIn()
                .then(Boolean, () => false)
                .then(resolve)
                .finally(() => clearTimeout(timer));
        });
    }

    return {
        hasIdentity: hasStoredSession,
        signIn,
        call,
        nextWish: () => (lastWish = Math.max(Date.now(), lastWish + 1)),
        async read(name, body) {
            const personal = name === 'gallery/my-uploads' || ('order' in body && body.order === 'liked');
            // Offline, a refresh would only keep the keeper waiting.
            if (personal && !isOnline()) throw new GalleryFault('unreachable');
            const asVisitor = !personal && !(await hasSessionSoon());
            return { asVisitor, reply: await (asVisitor ? invoke(visitor, name, body) : call(name, body)) };
        },
        upload: (postId, jpeg) =>
            asMember(async ({ client, userId }) => {
                // An ArrayBuffer, since React Native cannot send a Blob that is made of bytes.
                const { error } = await client.storage
                    .from('gallery')
                    .upload(`incoming/${userId}/${postId}.jpg`, new Uint8Array(jpeg).buffer, {
                        contentType: 'image/jpeg',
                    });
                if (!error || error.statusCode === ALREADY_UPLOADED) return;
                if (!(error instanceof StorageApiError)) throw new GalleryFault('unreachable');
                throw new GalleryFault(STORAGE_REFUSALS[error.statusCode] ?? 'unavailable');
            }),
    };
}
