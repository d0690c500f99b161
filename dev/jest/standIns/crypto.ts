import { createHash } from 'node:crypto';

export { getRandomValues, randomBytes as getRandomBytes, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, bytes: Uint8Array): Promise<ArrayBuffer> {
    return Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
}
