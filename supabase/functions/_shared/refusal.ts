import type { GalleryErrorCode } from '@/types/gallery';

export const HTTP_STATUS: Record<GalleryErrorCode, number> = {
    invalid: 400,
    noIdentity: 401,
    notYours: 403,
    notFound: 404,
    noFile: 409,
    deleted: 410,
    limit: 429,
    unavailable: 503,
};

export function isErrorCode(text: string): text is GalleryErrorCode {
    return Object.hasOwn(HTTP_STATUS, text);
}

export class Refusal extends Error {
    constructor(readonly code: GalleryErrorCode) {
        super(code);
    }
}
