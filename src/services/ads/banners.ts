import type { AdPlacement, Banner } from '@/types/ads';
import type { Day } from '@/types/diary';
import { dayNumber } from '@/utils/days';

const SETTINGS = { name: 'Tabs', params: { screen: 'Settings' } } as const;

const BANNERS: Banner[] = [
    { text: 'ads.colours', picture: 'rainbow_lorikeet', destination: SETTINGS },
    { text: 'ads.diet', picture: 'sun_conure', destination: { name: 'Article', params: { topic: 'diet' } } },
    { text: 'ads.backup', picture: 'galah', destination: SETTINGS },
];

/** The one source of ads, which a vendor's can replace. Ours take turns by the day, and no request is made. */
export async function loadBanner(placement: AdPlacement, today: Day): Promise<Banner | null> {
    const turn = dayNumber(today) + (placement === 'gallery' ? 1 : 0);
    return BANNERS[turn % BANNERS.length] ?? null;
}
