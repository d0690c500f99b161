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
        if (Math.max(width, height) > longEdge) {
            const original = picture;
            picture = await context.resize(width >= height ? { width: longEdge } : { height: longEdge }).renderAsync();
            original.release();
        }
        return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
    } finally {
        picture.release();
        context.release();
    }
}
