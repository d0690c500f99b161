import type { SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { callSql } from '../_shared/database.ts';
import { sweepFiles } from '../_shared/files.ts';
import { withAddresses, type StoredPost } from '../_shared/posts.ts';
import { POST_ID, serveCalls, type Call, type CallsOf } from '../_shared/serve.ts';
import { checkPost } from './checkPost.ts';

function ownPost(caller: SupabaseClient, postId: string): Promise<StoredPost> {
    return callSql(caller, 'my_post', { post_id: postId });
}

const calls: CallsOf<'moderation'> = {
    'moderation/check': {
        body: z.object({ postId: POST_ID }),
        async answer({ postId }, caller) {
            const { status } = await ownPost(caller, postId);
            if (status === 'pending') await checkPost(postId);
            // The verdict stands whether or not the sweep works; the next one catches up.
            await sweepFiles().catch(console.error);
            return { post: await withAddresses(await ownPost(caller, postId)) };
        },
    },
};

/** For a scheduler. It needs no secret, because it does only work that is overdue and tells nothing. */
const catchUp: Call<unknown, object> = {
    body: z.unknown(),
    async answer() {
        await Promise.all([checkPost(null), sweepFiles()]);
        return {};
    },
};

serveCalls({ ...calls, 'moderation/catch-up': catchUp });
