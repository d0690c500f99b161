import type { FILE_KINDS } from '@/constants/fileKinds';

export type FileKind = keyof typeof FILE_KINDS;

export interface OutgoingFile {
    /** Any text, such as a bird's name. It is made safe and given its ending. */
    title: string;
    kind: FileKind;
}

/** Writes a file's bytes in order, in as many pieces as it likes. */
export type FileFiller = (append: (bytes: Uint8Array) => void) => Promise<void> | void;

/** Plain data, so a route can carry it. */
export interface PickedFile {
    uri: string;
    name: string;
    size: number;
}
