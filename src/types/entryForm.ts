import type { Day, EntryValues, Photo } from './diary';

/** The Entry Editor's fields as typed. A draft stores this shape, so change it only by adding to it. */
export interface EntryForm extends Omit<EntryValues, 'weightTenths' | 'foodTenths'> {
    date: Day;
    /** Null until the keeper touches it: the field then shows the previous weight. Empty means not weighed. */
    weight: string | null;
    food: string;
    photos: Photo[];
    share: boolean;
    privatePhotoIds: string[];
}
