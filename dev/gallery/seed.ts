// Shortcuts that only the operator could take, for filling a local gallery quickly.
import { randomUUID } from 'node:crypto';
import postgres, { type Sql } from 'postgres';
import type { LocalGallery } from './localSupabase';
import { clientOf } from './visitors';

export async function withDatabase<Result>(gallery: LocalGallery, job: (sql: Sql) => Promise<Result>): Promise<Result> {
    const sql = postgres(gallery.databaseUrl, { max: 1, onnotice: () => undefined });
    try {
        return await job(sql);
    } finally {
        await sql.end();
    }
}

/** Adds real like rows, each from a new identity. */
export async function seedLikes(gallery: LocalGallery, postId: string, count: number, daysAgo = 0): Promise<void> {
    await withDatabase(
        gallery,
        (sql) => sql`
            with fans as (
                insert into auth.users (id) select gen_random_uuid() from generate_series(1, ${count}::int) returning id
            )
            insert into gallery.likes (post_id, user_id, species_id, liked_at)
            select post.id, fans.id, post.species_id, now() - ${daysAgo}::float * interval '1 day'
            from fans, gallery.posts post where post.id = ${postId}`,
    );
}

/** Fills pages without waiting for the models: copies of an approved post, each a microsecond older than the last. */
export async function copyPost(gallery: LocalGallery, postId: string, count: number): Promise<string[]> {
    const bucket = clientOf(gallery.url, gallery.serviceKey).storage.from('gallery');
    const copyIds = Array.from({ length: count }, () => randomUUID());
    for (const folder of ['photos', 'thumbnails']) {
        for (const copyId of copyIds) {
            const { error } = await bucket.copy(`${folder}/${postId}.jpg`, `${folder}/${copyId}.jpg`);
            if (error) throw error;
        }
    }
    await withDatabase(
        gallery,
        (sql) => sql`
            insert into gallery.posts (id, owner_id, species_id, bird_name, status, created_at)
            select copy.id, owner_id, species_id, bird_name, status, created_at - copy.turn * interval '1 microsecond'
            from gallery.posts post, unnest(${copyIds}::uuid[]) with ordinality copy (id, turn)
            where post.id = ${postId}`,
    );
    return copyIds;
}
