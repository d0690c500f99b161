import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { WIDGET_PICTURE_PIXELS } from '@/constants/widget';

/**
 * The middle of a photo as a small square JPEG in the cache. The caller moves or deletes it.
 * Null for a photo that cannot be read, so that the widget does not keep an older one.
 */
export async function cutWidgetPicture(photoUri: string | null): Promise<File | null> {
    if (!photoUri) return null;
    const context = ImageManipulator.manipulate(photoUri);
    const held: { release: () => void }[] = [context];
    try {
        const whole = await context.renderAsync();
        held.push(whole);
        const side = Math.min(whole.width, whole.height);
        const inset = (length: number): number => Math.floor((length - side) / 2);
        const square = await context
            .crop({ originX: inset(whole.width), originY: inset(whole.height), width: side, height: side })
            .resize({ width: WIDGET_PICTURE_PIXELS })
            .renderAsync();
        held.push(square);
        return new File((await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri);
    } catch {
        return null;
    } finally {
        held.forEach((object) => object.release());
    }
}
