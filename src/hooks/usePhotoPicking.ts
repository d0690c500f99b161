import { useRef, useState } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import type { PhotoSource } from '@/services/device/photoPicker';
import { openSystemSettings } from '@/services/device/systemSettings';
import type { Photo } from '@/types/diary';

export interface PhotoPicking {
    pick: (source: PhotoSource, room: number) => Promise<void>;
    /** While picked photos are being copied. The picker itself may never answer, so nothing waits on that. */
    copying: boolean;
    /** Resolves once every picked photo is handed over, so that a quick Save leaves none behind. */
    settled: () => Promise<void>;
}

/** Hands over each picked photo as soon as it is in the app's own folder. A refusal is explained. */
export function usePhotoPicking(onPhoto: (photo: Photo) => void): PhotoPicking {
    const { ask, toast, showFailure } = useMessages();
    const { t } = useWords();
    const [copying, setCopying] = useState(false);
    const copies = useRef(Promise.resolve());

    const explainRefusal = async (): Promise<void> => {
        const answer = await ask({
            title: t('photos.refusedTitle'),
            message: t('photos.refused'),
            yes: t('common.openSettings'),
        });
        if (answer === 'yes' && !(await openSystemSettings())) toast(t('photos.openByHand'));
    };

    const pick = async (source: PhotoSource, room: number): Promise<void> => {
        const { pickPictures, takeInPhoto } = await import('@/services/diary/photoIntake');
        const uris = await pickPictures(source, room);
        if (uris === 'refused') return explainRefusal();
        if (uris.length > room) toast(t('photos.tooMany'));
        setCopying(true);
        // One unreadable picture does not cost the others.
        for (const uri of uris.slice(0, room))
            copies.current = copies.current.then(() => takeInPhoto(uri)).then(onPhoto, showFailure);
        await copies.current;
        setCopying(false);
    };

    return { pick: (source, room) => pick(source, room).catch(showFailure), copying, settled: () => copies.current };
}
