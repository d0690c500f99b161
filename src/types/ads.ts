import type { SpeciesId } from '@/constants/species';

import type { StackRoutes } from './routes';
import type { TextKey } from './words';

export type AdPlacement = 'gallery' | 'guide';

export interface Banner {
    text: TextKey;
    picture: SpeciesId;
    destination: { [Route in keyof StackRoutes]: { name: Route; params: StackRoutes[Route] } }[keyof StackRoutes];
}
