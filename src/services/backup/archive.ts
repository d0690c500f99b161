import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { readPickedFile } from '@/services/device/filePicker';
import type { PickedFile } from '@/types/files';

import { BackupRefusal, LIMITS, PATHS, refuseUnless, STAMP } from './format';
import { BLOCK, decodeHeader, encodeHeader, paddingAfter } from './tar';

export type Append = (bytes: Uint8Array) => void;
type Bytes = Uint8Array<ArrayBuffer>;

const SEAL = /\.[0-9a-f]{16}(?=\.\w+$)/;
const TRAILER_BYTES = 2 * BLOCK;

/** `a.jpg` becomes `a.<start of its SHA-256>.jpg`. The stamp keeps its name, so that every release can read it. */
async function sealedName(path: string, bytes: Bytes): Promise<string> {
    if (path === PATHS.stamp) return path;
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 8);
    return path.replace(/\.\w+$/, `.${Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')}$&`);
}

export async function appendMember(append: Append, path: string, bytes: Bytes): Promise<void> {
    refuseUnless(bytes.length <= LIMITS.memberBytes, 'tooLarge');
    const name = await sealedName(path, bytes);
    append(encodeHeader({ name, size: bytes.length, seconds: Math.floor(Date.now() / 1000) }));
    append(bytes);
    const padding = paddingAfter(bytes.length) + (path === PATHS.end ? TRAILER_BYTES : 0);
    if (padding) append(new Uint8Array(padding));
}

export function appendJson(append: Append, path: string, value: unknown): Promise<void> {
    return appendMember(append, path, new TextEncoder().encode(JSON.stringify(value)));
}

export interface Member {
    path: string;
    /** Where the next member starts. */
    next: number;
    /** Refuses bytes that are not the ones that were written. */
    bytes: () => Promise<Bytes>;
}

export async function memberAt(file: PickedFile, offset: number): Promise<Member> {
    refuseUnless(offset + BLOCK <= file.size, 'cutOff');
    const header = decodeHeader(await readPickedFile(file, offset, BLOCK));
    refuseUnless(header);
    const { name, size } = header;
    const path = name.replace(SEAL, '');
    const next = offset + BLOCK + size + paddingAfter(size);
    refuseUnless(size <= LIMITS.memberBytes, 'tooLarge');
    refuseUnless(next + TRAILER_BYTES <= file.size, 'cutOff');
    const bytes = async (): Promise<Bytes> => {
        const content = await readPickedFile(file, offset + BLOCK, size);
        refuseUnless(size && (await sealedName(path, content)) === name);
        return content;
    };
    return { path, next, bytes };
}

export async function jsonOf(member: Member): Promise<unknown> {
    const bytes = await member.bytes();
    try {
        return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
        throw new BackupRefusal('damaged');
    }
}

/** The member after the stamp, once the stamp has shown that this release can read the file. */
export async function openArchive(file: PickedFile): Promise<Member> {
    const opening = String.fromCharCode(...(await readPickedFile(file, 0, PATHS.stamp.length)));
    refuseUnless(PATHS.stamp.startsWith(opening), 'foreign');
    refuseUnless(file.size <= LIMITS.fileBytes, 'tooLarge');
    const stamp = await memberAt(file, 0);
    const { format, version } = Object(await jsonOf(stamp)) as Record<string, unknown>;
    refuseUnless(format === STAMP.format, 'foreign');
    refuseUnless(
        version === STAMP.version,
        typeof version === 'number' && version > STAMP.version ? 'newer' : 'damaged',
    );
    return memberAt(file, stamp.next);
}
