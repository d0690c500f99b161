import { Geologica_300Light } from '@expo-google-fonts/geologica/300Light';
import { Geologica_800ExtraBold } from '@expo-google-fonts/geologica/800ExtraBold';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { Ionicons } from '@/constants/icons';
import { FONT_FAMILIES } from '@/constants/layout';
import { onDiaryChange } from '@/services/diary/changes';
import { startUp, type Startup } from '@/services/startup';

import { refreshDiaryQueries } from './queryClient';
import { birdsQuery } from './useBirds';
import { overviewKey } from './useOverview';

function loadFonts(): Promise<void> {
    const fonts = {
        [FONT_FAMILIES.regular]: Geologica_300Light,
        [FONT_FAMILIES.bold]: Geologica_800ExtraBold,
        ...Ionicons.font,
    };
    // The diary is still usable in the system's font.
    return loadAsync(fonts).catch(() => undefined);
}

/** Opens the diary while the fonts load, and from then on keeps every diary query fresh. */
export function useStartup(): UseQueryResult<Startup> {
    const client = useQueryClient();
    useEffect(() => onDiaryChange(() => refreshDiaryQueries(client)), [client]);
    return useQuery({
        queryKey: ['startup'],
        queryFn: async () => {
            const [startup] = await Promise.all([startUp(), loadFonts()]);
            const { birds, overview, today } = startup;
            client.setQueryData(birdsQuery.queryKey, birds);
            if (overview) client.setQueryData(overviewKey(overview.birdId, today), overview);
            return startup;
        },
    });
}
