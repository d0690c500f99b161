import { File } from 'expo-file-system';

import { admitWrite } from '../disk';
import { pictureBytes, pictureOf, type Picture } from '../pictures';
import { cacheFile } from './files';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

class Context {
    private size: { width?: number | null; height?: number | null } = {};
    private cropped: Partial<Picture> = {};

    constructor(private readonly uri: string) {}

    crop({ width, height }: Pick<Picture, 'width' | 'height'>): this {
        this.cropped = { width, height };
        return this;
    }

    resize(size: Context['size']): this {
        this.size = size;
        return this;
    }

    async renderAsync(): Promise<object> {
        const source = { ...pictureOf(await new File(this.uri).bytes()), ...this.cropped };
        const ratio = source.width / source.height;
        const width = this.size.width ?? Math.round((this.size.height ?? source.height) * ratio);
        const height = this.size.height ?? Math.round(width / ratio);
        const saveAsync = async ({ format = 'jpeg' }: Partial<Picture> = {}): Promise<object> => {
            if (!admitWrite()) throw new Error('ENOSPC (No space left on device)');
            const bytes = pictureBytes({ ...source, width, height, format, located: false });
            return { uri: cacheFile(`encoded.${format}`, bytes), width, height };
        };
        return { width, height, saveAsync, release: this.release };
    }

    release(): void {}
}

export const ImageManipulator = { manipulate: (uri: string): Context => new Context(uri) };
