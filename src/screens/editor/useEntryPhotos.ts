import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { MAX_PHOTOS } from '@/constants/limits';
import { usePhotoPicking, type PhotoPicking } from '@/hooks/usePhotoPicking';
import type { PhotoSource } from '@/services/device/photoPicker';
import type { EntryForm } from '@/types/entryForm';

import type { DraftKeeper } from './useDraftKeeper';

interface EntryPhotos extends Omit<PhotoPicking, 'pick'> {
    add: (source: PhotoSource) => Promise<void>;
}

export function useEntryPhotos(form: UseFormReturn<EntryForm>, draft: DraftKeeper, resumed: boolean): EntryPhotos {
    const { pick, ...picking } = usePhotoPicking((photo) =>
        form.setValue('photos', [...form.getValues('photos'), photo]),
    );

    const add = async (source: PhotoSource): Promise<void> => {
        // Android may end the app while the picker is open, so the draft goes first.
        await draft.keepNow();
        await pick(source, MAX_PHOTOS - form.getValues('photos').length);
        await draft.update();
    };

    const recover = useEffectEvent(() => add('interrupted'));
    useEffect(() => {
        if (resumed) void recover();
    }, [resumed]);

    return { ...picking, add };
}
