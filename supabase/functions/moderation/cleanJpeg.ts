import { Buffer } from 'node:buffer';
import { PHOTO_LONG_EDGE } from '@/constants/limits';
import { namesLocation } from './location.ts';

export type CleanedJpeg = { rejection: 'broken' | 'location' } | { rejection: null; jpeg: Uint8Array<ArrayBuffer> };

interface Segment {
    marker: number;
    /** From the marker on. A scan includes its coded data. */
    bytes: Buffer;
}

const START = Buffer.of(0xff, 0xd8);
const END = Buffer.of(0xff, 0xd9);
const SCAN = 0xda;
const EXIF_OR_XMP = 0xe1;
/** Baseline, extended and progressive: the kinds that every phone and browser can draw. */
const FRAMES = [0xc0, 0xc1, 0xc2];
/** With Huffman tables, quantisation tables and the restart interval. */
const PICTURE_PARTS = [...FRAMES, SCAN, 0xc4, 0xdb, 0xdd];
/** The only metadata that changes how the picture looks. */
const COLOUR_LABELS: Record<number, string> = { 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

// Each scan makes a decoder pass over the whole picture. Real encoders write about ten.
const MAX_SCANS = 32;
const MAX_SEGMENTS = 256;

function endOfCodedData(file: Buffer, from: number): number {
    for (let at = from; at < file.length - 1; at++) {
        if (file[at] !== 0xff) continue;
        const next = file[at + 1] ?? 0;
        const escapedOrRestart = next === 0 || (next >= 0xd0 && next <= 0xd7);
        if (!escapedOrRestart) return at;
    }
    return file.length;
}

/** Null unless whole segments lead from the start marker to the end marker. */
function splitSegments(file: Buffer): Segment[] | null {
    if (!START.equals(file.subarray(0, 2))) return null;
    const segments: Segment[] = [];
    let at = START.length;
    while (file[at] === 0xff && segments.length < MAX_SEGMENTS) {
        while (file[at + 1] === 0xff) at++;
        if (file[at + 1] === END[1]) return segments;
        if (at + 4 > file.length) return null;
        const marker = file.readUInt8(at + 1);
        const length = file.readUInt16BE(at + 2);
        if (length < 2) return null;
        const end = marker === SCAN ? endOfCodedData(file, at + 2 + length) : at + 2 + length;
        segments.push({ marker, bytes: file.subarray(at, end) });
        at = end;
    }
    return null;
}

function isCheapToDecode(segments: Segment[]): boolean {
    const [frame, ...otherFrames] = segments.filter(({ marker }) => FRAMES.includes(marker));
    if (!frame || otherFrames.length > 0 || frame.bytes.length < 10) return false;
    const edges = [frame.bytes.readUInt16BE(5), frame.bytes.readUInt16BE(7)];
    const scans = segments.filter(({ marker }) => marker === SCAN).length;
    return edges.every((edge) => edge > 0 && edge <= PHOTO_LONG_EDGE) && scans > 0 && scans <= MAX_SCANS;
}

function isNeededToDraw({ marker, bytes }: Segment): boolean {
    const label = COLOUR_LABELS[marker];
    return label ? bytes.toString('latin1', 4, 4 + label.length) === label : PICTURE_PARTS.includes(marker);
}

/**
 * Checks a file's structure before any decoder sees it, and keeps only the picture: no camera details, comments,
 * embedded previews or trailing data, which the models would not have looked at.
 */
export function cleanJpeg(upload: Uint8Array): CleanedJpeg {
    const segments = splitSegments(Buffer.from(upload.buffer, upload.byteOffset, upload.length));
    if (!segments) return { rejection: 'broken' };
    if (segments.some(({ marker, bytes }) => marker === EXIF_OR_XMP && namesLocation(bytes.subarray(4)))) {
        return { rejection: 'location' };
    }
    if (!isCheapToDecode(segments)) return { rejection: 'broken' };
    const kept = segments.filter(isNeededToDraw).map(({ bytes }) => bytes);
    return { rejection: null, jpeg: new Uint8Array(Buffer.concat([START, ...kept, END])) };
}
