import type { SupabaseClient } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import { z } from 'zod';
import type { GalleryCalls } from '@/types/gallery';
import { callerOf } from './database.ts';
import { HTTP_STATUS, Refusal } from './refusal.ts';

export interface Call<Body, Reply> {
    body: z.ZodType<Body>;
    answer(body: Body, caller: SupabaseClient): Promise<Reply>;
}

/** The calls of one function, with the bodies and replies that the app expects. */
export type CallsOf<FunctionName extends string> = {
    [Name in Extract<keyof GalleryCalls, `${FunctionName}/${string}`>]: Call<
        GalleryCalls[Name]['body'],
        GalleryCalls[Name]['reply']
    >;
};

export const POST_ID = z.guid().lowercase();

const MAX_BODY_BYTES = 8192;
const HEADERS = { ...corsHeaders, 'Access-Control-Max-Age': '7200' };

async function readJson(request: Request): Promise<unknown> {
    let received = 0;
    const capped = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, stream): void {
            received += chunk.length;
            if (received > MAX_BODY_BYTES) throw new RangeError('The body is too long');
            stream.enqueue(chunk);
        },
    });
    return new Response(request.body?.pipeThrough(capped)).json();
}

export function serveCalls(calls: Record<string, Call<unknown, unknown>>): void {
    const byPath = new Map(Object.entries(calls).map(([name, call]) => [`/${name}`, call]));

    Deno.serve(async (request) => {
        if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: HEADERS });
        try {
            const call = byPath.get(new URL(request.url).pathname);
            const body = call?.body.safeParse(await readJson(request).catch(() => undefined));
            if (!call || !body?.success) throw new Refusal('invalid');
            return Response.json(await call.answer(body.data, callerOf(request)), { headers: HEADERS });
        } catch (error) {
            const code = error instanceof Refusal ? error.code : 'unavailable';
            if (code === 'unavailable') console.error(error);
            return Response.json({ error: code }, { status: HTTP_STATUS[code], headers: HEADERS });
        }
    });
}
