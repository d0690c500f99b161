import { isAuthSessionMissingError, type AuthError, type SupabaseClient } from '@supabase/supabase-js';

import { faultCodeOf, GalleryFault } from '@/utils/galleryFault';

import { memberClient } from './clients';

const ENDING_CODES = ['refresh_token_not_found', 'refresh_token_already_used', 'session_expired', 'user_not_found'];

/** The server's ways of saying that a session is gone for good. Nothing else may lead to a new identity. */
const endsSession = (error: AuthError): boolean =>
    ENDING_CODES.includes(error.code ?? '') || isAuthSessionMissingError(error);

interface Member {
    client: SupabaseClient;
    userId: string;
}

export interface Identity {
    /** Signs in first, making the anonymous identity if there is none. Fails with `noIdentity` if that cannot be. */
    asMember: <Result>(work: (member: Member) => Promise<Result>) => Promise<Result>;
}

async function userIdOf({ auth }: SupabaseClient, renew: boolean): Promise<string> {
    const { data, error } = await (renew ? auth.refreshSession() : auth.getSession());
    if (data.session) return data.session.user.id;
    if (error && !endsSession(error)) throw error;
    const signUp = await auth.signInAnonymously();
    if (!signUp.data.user) throw signUp.error;
    return signUp.data.user.id;
}

export function createIdentity(onSignedIn: (userId: string) => Promise<void>): Identity {
    let held: SupabaseClient | null = null;
    let signingIn: Promise<Member> | null = null;
    let lastUserId: string | null = null;

    async function attempt(renew: boolean): Promise<Member> {
        const client = (held ??= memberClient());
        try {
            const userId = await userIdOf(client, renew);
            if (userId !== lastUserId) await onSignedIn(userId);
            lastUserId = userId;
            return { client, userId };
        } catch {
            // A client repeats a failed refresh's answer for a minute, so the next attempt gets a new one.
            held = lastUserId = null;
            void client.auth.dispose();
            throw new GalleryFault('noIdentity');
        }
    }

    /** One at a time, or two first requests would make two identities. */
    const signIn = (renew: boolean): Promise<Member> =>
        (signingIn ??= attempt(renew).finally(() => (signingIn = null)));

    return {
        async asMember(work) {
            const member = await signIn(false);
            try {
                return await work(member);
            } catch (error) {
                if (faultCodeOf(error) !== 'noIdentity') throw error;
                // By a phone's slow clock, an expired token still looks valid.
                return work(await signIn(true));
            }
        },
    };
}
