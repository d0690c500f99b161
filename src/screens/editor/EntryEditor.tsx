import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleRun } from '@/hooks/useSingleRun';
import { isGalleryConfigured } from '@/services/gallery/config';
import type { Bird, Day } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import { changedFields, openEntryForm } from '@/utils/entryForm';

import { DetailFields, EntryDayField } from './EntryFields';
import { PhotosField } from './PhotosField';
import { useDraftKeeper } from './useDraftKeeper';
import type { EditorOpening } from './useEditorOpening';
import { useEntryDay } from './useEntryDay';
import { useEntryPhotos } from './useEntryPhotos';
import { useEntrySaving } from './useEntrySaving';
import { WeightField } from './WeightField';

interface EntryEditorProps {
    bird: Bird;
    opening: EditorOpening;
    weigh: boolean;
    /** Leaves this entry for another day's. */
    openDay: (day: Day) => void;
}

export function EntryEditor({ bird, opening, weigh, openDay }: EntryEditorProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const autoShare = useSettings().autoShare && isGalleryConfigured();
    const { place, stored } = opening;
    const [opened] = useState(() => openEntryForm({ date: place.date, stored, weigh, autoShare }, words));

    const form = useForm<EntryForm>({ defaultValues: { ...opened, ...opening.draft } });
    const { control } = form;
    const changed = useWatch({ control, compute: (values) => changedFields(opened, values).length > 0 });
    const draft = useDraftKeeper(place, form, opened);
    const guard = useLeaveGuard(changed, draft.discard);
    const photos = useEntryPhotos(form, draft, Boolean(opening.draft));
    const day = useEntryDay({
        form,
        opened,
        opening,
        confirmDiscard: guard.confirmDiscard,
        openDay: (other) => draft.discard().then(() => openDay(other)),
    });
    const store = useEntrySaving({ form, opened, opening, draft, birdName: bird.name });
    const deleteEntry = useEntryDeletion();

    const save = useSingleRun(async () => {
        await photos.settled();
        if (!guard.hasLeft() && (await day.settled()) && (await store())) guard.leave();
    }, t('failure.notSaved'));
    const remove = useSingleRun(async () => {
        if (!(await deleteEntry(bird.id, place.date))) return;
        await draft.discard();
        guard.leave();
    });

    return (
        <Screen
            inner
            title={t(stored ? 'editor.editTitle' : 'editor.newTitle')}
            subtitle={bird.name}
            action={
                <Button small label={t('common.save')} busy={save.running} onPress={save.run} testID="entry-save" />
            }
            testID="entry-editor"
        >
            <ScreenScroll form>
                <WeightField
                    control={control}
                    previous={day.previous}
                    speciesId={bird.speciesId}
                    focused={opened.weight === null}
                    onSubmit={save.run}
                />
                <EntryDayField control={control} storedDay={stored?.date} onChoose={day.choose} />
                <DetailFields control={control} />
                <PhotosField control={control} onPick={photos.add} copying={photos.copying} />
                {stored && (
                    <Button
                        small
                        kind="plain"
                        icon="trash-outline"
                        label={t('common.delete')}
                        onPress={remove.run}
                        testID="entry-delete"
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
}
