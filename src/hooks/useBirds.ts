import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useSettings, useSettingsActions } from '@/context/SettingsContext';
import { loadBirds } from '@/services/diary/birds';
import type { Bird } from '@/types/diary';
import { birdToShow } from '@/utils/birds';

import { DIARY_KEY } from './queryClient';

export const birdsQuery = queryOptions({ queryKey: [DIARY_KEY, 'birds'], queryFn: loadBirds });

/** Read at start-up, so it is never loading. Archived birds come last. */
export function useBirds(): Bird[] {
    return useQuery(birdsQuery).data ?? [];
}

export function useBird(birdId: string | undefined): Bird | null {
    return useBirds().find((bird) => bird.id === birdId) ?? null;
}

/** The bird that Diary and Charts show; null only while there is none. */
export function useChosenBird(): Bird | null {
    return birdToShow(useBirds(), useSettings().chosenBirdId);
}

export function useChooseBird(): (birdId: string) => void {
    const { changeSettings } = useSettingsActions();
    const { showFailure } = useMessages();
    return useCallback(
        (birdId) => void changeSettings({ chosenBirdId: birdId }).catch(showFailure),
        [changeSettings, showFailure],
    );
}
