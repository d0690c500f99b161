import { randomUUID } from 'node:crypto';
import { createClient, FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import WebSocket from 'ws';
import type { GalleryCalls, GalleryPost } from '@/types/gallery';
import type { LocalGallery } from './localSupabase';

/** Someone using the gallery as the app does, with nothing but the public key. */
export interface Visitor {
    client: SupabaseClient;
    /** A refusal rejects with an error whose message is its code. */
    call<Name extends keyof GalleryCalls>(
        name: Name,
        body: GalleryCalls[Name]['body'],
    ): Promise<GalleryCalls[Name]['reply']>;
}

export interface Identity extends Visitor {
    userId: string;
}

export type PostDetails = Partial<Pick<GalleryPost, 'postId' | 'speciesId' | 'birdName'>>;

export function clientOf(url: string, key: string): SupabaseClient {
    return createClient(url, key, {
        auth: { persistSession: false, autoRefreshToken: false },
        // The SDK asks for a WebSocket, which Node 20 lacks, even though nothing here uses one.
        realtime: { transport: WebSocket as never },
    });
}

/** A visitor with no identity. */
export function newVisitor(gallery: LocalGallery): Visitor {
    const client = clientOf(gallery.url, gallery.anonKey);
    return {
        client,
        async call(name, body) {
            const { data, error } = await client.functions.invoke(name, { body });
            if (error instanceof FunctionsHttpError) throw new Error((await error.context.json()).error);
            if (error) throw error;
            return data;
        },
    };
}

export async function newIdentity(gallery: LocalGallery): Promise<Identity> {
    const visitor = newVisitor(gallery);
    const { data, error } = await visitor.client.auth.signInAnonymously();
    if (!data.user) throw error;
    return { ...visitor, userId: data.user.id };
}

export async function uploadPhoto(owner: Identity, postId: string, jpeg: Uint8Array): Promise<void> {
    const path = `incoming/${owner.userId}/${postId}.jpg`;
    const { error } = await owner.client.storage.from('gallery').upload(path, jpeg, { contentType: 'image/jpeg' });
    if (error) throw error;
}

/** Uploads a photo and creates its post, which stays pending. */
export async function submitPhoto(owner: Identity, jpeg: Uint8Array, details: PostDetails = {}): Promise<GalleryPost> {
    const { postId = randomUUID(), speciesId = 'budgerigar', birdName = 'Kiwi' } = details;
    await uploadPhoto(owner, postId, jpeg);
    return (await owner.call('gallery/create-post', { postId, speciesId, birdName })).post;
}

/** The whole way, through the real models: the post comes back approved or rejected. */
export async function postPhoto(owner: Identity, jpeg: Uint8Array, details: PostDetails = {}): Promise<GalleryPost> {
    const { postId } = await submitPhoto(owner, jpeg, details);
    return (await owner.call('moderation/check', { postId })).post;
}
