import type { FaultCode } from '@/types/sharing';
import type { Translate } from '@/types/words';

export class GalleryFault extends Error {
    constructor(readonly code: FaultCode) {
        super(code);
    }
}

export function faultCodeOf(error: unknown): FaultCode {
    return error instanceof GalleryFault ? error.code : 'unavailable';
}

export function describeFault(code: FaultCode, t: Translate): string {
    if (code === 'limit') return t('gallery.fault.limit');
    if (code === 'noPhoto') return t('common.photoMissing');
    if (code === 'notFound' || code === 'deleted') return t('gallery.fault.gone');
    if (code === 'invalid' || code === 'notYours') return t('gallery.fault.refused');
    return t('gallery.fault.unreachable');
}
