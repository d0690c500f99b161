import { randomUUID } from 'expo-crypto';

import { PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@/constants/limits';
import { discardPickedFile } from '@/services/device/filePicker';
import { encodeJpeg } from '@/services/device/jpegEncoder';
import { keepPhotoFile } from '@/services/device/photoFolder';
import type { Photo } from '@/types/diary';
import { thumbnailOf } from '@/utils/photoNames';

import { announceFiles } from './looseFiles';

// Picking and copying load together, when the first photo is added.
export { pickPictures } from '@/services/device/photoPicker';

/** Encodes the cached image at `pickedUri` into the photo directory with a thumbnail, and deletes the source. */
export async function takeInPhoto(pickedUri: string): Promise<Photo> {
    const id = randomUUID();
    const file = `${id}.jpg`;
    const picture = await encodeJpeg(pickedUri, PHOTO_LONG_EDGE);
    discardPickedFile(pickedUri);
    const thumbnail = await encodeJpeg(picture, THUMBNAIL_LONG_EDGE);
    await announceFiles([file]);
    await keepPhotoFile(picture, file);
    await keepPhotoFile(thumbnail, thumbnailOf(file));
    return { id, file, takenAt: new Date().toISOString(), shared: false };
}
