// Only the header is ours to write. Archive libraries copy or sum every byte in JavaScript, which Hermes is slow at,
// and a zip's index grows with each photo.

export const BLOCK = 512;

const AT = { name: 0, mode: 100, size: 124, time: 136, checksum: 148, kind: 156, magic: 257 } as const;

export interface TarHeader {
    /** ASCII, under 100 characters. */
    name: string;
    size: number;
    seconds: number;
}

const octal = (value: number, digits: number): string => `${value.toString(8).padStart(digits, '0')}\0`;

export const paddingAfter = (size: number): number => (BLOCK - (size % BLOCK)) % BLOCK;

export function encodeHeader({ name, size, seconds }: TarHeader): Uint8Array {
    const block = new Uint8Array(BLOCK);
    const put = (at: number, text: string): void => block.set(new TextEncoder().encode(text), at);
    put(AT.name, name);
    put(AT.mode, octal(0o644, 7) + octal(0, 7) + octal(0, 7));
    put(AT.size, octal(size, 11));
    put(AT.time, octal(seconds, 11));
    put(AT.checksum, ' '.repeat(8));
    put(AT.kind, '0');
    put(AT.magic, 'ustar\x0000');
    const sum = block.reduce((total, byte) => total + byte);
    put(AT.checksum, octal(sum, 6));
    return block;
}

/** Null unless the block is exactly what `encodeHeader` writes. */
export function decodeHeader(block: Uint8Array): TarHeader | null {
    const text = (from: number, to: number): string => String.fromCharCode(...block.subarray(from, to));
    const header = {
        name: text(AT.name, AT.mode).replace(/\0+$/, ''),
        size: parseInt(text(AT.size, AT.time), 8),
        seconds: parseInt(text(AT.time, AT.checksum), 8),
    };
    return header.size >= 0 && encodeHeader(header).every((byte, index) => byte === block[index]) ? header : null;
}
