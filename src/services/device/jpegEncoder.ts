import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const QUALITY = 0.82;

/**
 * Writes a picture to the cache as a new JPEG, no larger than `longEdge`. Encoding from pixels drops HEIC,
 * rotation tags and location; the size comes from the decoded picture, since pickers misreport it.
 */
export async function encodeJpeg(uri: string, longEdge: number): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    let picture = await context.renderAsync();
    try {
        const { width, height } = picture;
        const scale = longEdge / Math.max(width, height);
        if (scale < 1) {
            // Given one dimension, iOS derives a fractional other, which leaves a semi-transparent edge.
            const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
            const original = picture;
            picture = await context.resize({ width: scaleEdge(width), height: scaleEdge(height) }).renderAsync();
            original.release();
        }
        return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
    } finally {
        picture.release();
        context.release();
    }
}
