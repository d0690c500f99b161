import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { isErrorCode, Refusal } from './refusal.ts';

function setting(name: string): string {
    const value = Deno.env.get(name);
    if (!value) throw new Error(`${name} is not set`);
    return value;
}

export const PROJECT_URL = setting('SUPABASE_URL');

/** Passes row security. For files and verdicts, never for what a caller asks of the tables. */
export const server = createClient(PROJECT_URL, setting('SUPABASE_SERVICE_ROLE_KEY'), {
    auth: { persistSession: false, autoRefreshToken: false },
});

/** Forwards the request's own key and token, so the database verifies them and sees the caller in `auth.uid()`. */
export function callerOf(request: Request): SupabaseClient {
    const key = request.headers.get('apikey') || setting('SUPABASE_ANON_KEY');
    const token = request.headers.get('authorization')?.replace(/^Bearer /i, '') ?? null;
    return createClient(PROJECT_URL, key, { accessToken: () => Promise.resolve(token) });
}

const NOT_GRANTED = '42501';
const IDENTITY_DELETED = '23503';
/** PostgreSQL's classes for malformed values and for broken constraints. */
const BAD_VALUE = /^2[23]/;

export async function callSql<Result>(client: SupabaseClient, name: string, args: object = {}): Promise<Result> {
    const { data, error, status } = await client.rpc(name, args);
    if (!error) return data as Result;
    if (client !== server) {
        if (isErrorCode(error.message)) throw new Refusal(error.message);
        if (status === 401 || [NOT_GRANTED, IDENTITY_DELETED].includes(error.code)) throw new Refusal('noIdentity');
        if (BAD_VALUE.test(error.code)) throw new Refusal('invalid');
    }
    throw new Error(`${name} failed`, { cause: error });
}
