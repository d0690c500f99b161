import type { Buffer } from 'node:buffer';

const EXIF_LABEL = 'Exif\0\0';
const GPS_DIRECTORY_TAG = 0x8825;
/** Latitude and longitude, of the camera and of its subject. */
const POSITION_TAGS = [0x02, 0x04, 0x14, 0x16];
const XMP_POSITION = /GPS(Dest)?(Latitude|Longitude)/i;
const ENTRY_BYTES = 12;

/** Each tag of an Exif directory with its value or offset, as far as the data reaches. */
function readDirectory(tiff: DataView, start: number, littleEndian: boolean): Map<number, number> {
    const tags = new Map<number, number>();
    if (start + 2 > tiff.byteLength) return tags;
    const end = Math.min(tiff.byteLength, start + 2 + tiff.getUint16(start, littleEndian) * ENTRY_BYTES);
    for (let at = start + 2; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
        tags.set(tiff.getUint16(at, littleEndian), tiff.getUint32(at + 8, littleEndian));
    }
    return tags;
}

/** Whether Exif or XMP data holds a position. Cameras with location switched off still write a GPS directory. */
export function namesLocation(metadata: Buffer): boolean {
    const text = metadata.toString('latin1');
    if (!text.startsWith(EXIF_LABEL)) return XMP_POSITION.test(text);

    const { buffer, byteOffset, length } = metadata.subarray(EXIF_LABEL.length);
    if (length < 8) return false;
    const tiff = new DataView(buffer, byteOffset, length);
    const littleEndian = text.startsWith('II', EXIF_LABEL.length);
    const gpsStart = readDirectory(tiff, tiff.getUint32(4, littleEndian), littleEndian).get(GPS_DIRECTORY_TAG);
    if (gpsStart === undefined) return false;
    const gps = readDirectory(tiff, gpsStart, littleEndian);
    return POSITION_TAGS.some((tag) => gps.has(tag));
}
