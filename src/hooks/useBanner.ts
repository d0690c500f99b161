import { useQuery } from '@tanstack/react-query';

import { useToday } from '@/context/TodayContext';
import { loadBanner } from '@/services/ads/banners';
import type { AdPlacement, Banner } from '@/types/ads';

/** Null while it loads, when there is none, and when the source fails. */
export function useBanner(placement: AdPlacement): Banner | null {
    const today = useToday();
    return (
        useQuery({ queryKey: ['banner', placement, today], queryFn: () => loadBanner(placement, today) }).data ?? null
    );
}
