/** Jest decodes no pixels: a picture's file is a description of it, between JPEG's start and end markers. */
export interface Picture {
    /** Tells pictures apart, and survives encoding. */
    label: string;
    width: number;
    height: number;
    format: 'heic' | 'jpeg' | 'png' | 'webp';
    located: boolean;
}

const FROM_CAMERA: Picture = { label: 'bird', width: 4032, height: 3024, format: 'heic', located: true };

export function pictureBytes(picture: Partial<Picture> = {}): Uint8Array<ArrayBuffer> {
    const description = Buffer.from(JSON.stringify({ ...FROM_CAMERA, ...picture }));
    return Uint8Array.of(0xff, 0xd8, 0xff, 0xfe, 0, description.length + 2, ...description, 0xff, 0xd9);
}

/** Throws where the file is cut short or is no picture. */
export function pictureOf(bytes: Uint8Array): Picture {
    return JSON.parse(Buffer.from(bytes.slice(6, -2)).toString()) as Picture;
}
