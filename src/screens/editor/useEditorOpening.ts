import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadDraft, type DraftPlace } from '@/services/diary/drafts';
import { loadEntry } from '@/services/diary/entries';
import { loadWeighingBefore } from '@/services/diary/weighings';
import type { EntryWithPhotos } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import type { Weighing } from '@/types/warnings';

export interface EditorOpening {
    place: DraftPlace;
    stored: EntryWithPhotos | null;
    draft: EntryForm | null;
    previous: Weighing | null;
}

async function loadOpening(place: DraftPlace): Promise<EditorOpening> {
    const [stored, draft] = await Promise.all([loadEntry(place.birdId, place.date), loadDraft(place)]);
    return { place, stored, draft, previous: await loadWeighingBefore(place.birdId, draft?.date ?? place.date) };
}

/** Read once for each opening: the form is the truth from then on. */
export function useEditorOpening(place: DraftPlace): UseQueryResult<EditorOpening> {
    return useQuery({ queryKey: ['editor', place], queryFn: () => loadOpening(place), gcTime: 0 });
}
