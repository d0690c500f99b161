import type { CONDITIONS, LIFE_EVENTS, SEXES, SIGNS, SONG_LEVELS } from '@/constants/health';
import type { SpeciesId } from '@/constants/species';

/** A calendar day, `YYYY-MM-DD`. Never an instant, so it reads the same in every time zone. */
export type Day = string;
/** An ISO 8601 time in UTC. */
export type Instant = string;
/** Whole tenths of a gram. */
export type Tenths = number;

export type Condition = (typeof CONDITIONS)[number];
export type SongLevel = (typeof SONG_LEVELS)[number];
export type Sign = (typeof SIGNS)[number];
export type LifeEvent = (typeof LIFE_EVENTS)[number];
export type Sex = (typeof SEXES)[number];

/** Both ends are included. */
export interface DayRange {
    from: Day;
    to: Day;
}

export interface TenthsRange {
    min: Tenths;
    max: Tenths;
}

/** A usual weight that the keeper set or accepted. It holds from `since`. */
export interface ChosenUsual {
    since: Day;
    tenths: Tenths;
}

export interface BirdDetails {
    name: string;
    speciesId: SpeciesId | null;
    sex: Sex | null;
    birthDate: Day | null;
    /** A name inside the photo folder, never a full address: iOS moves that folder on update. */
    avatarFile: string | null;
    growing: boolean;
    /** The last day that it counted as growing, once the keeper has said it is grown. */
    grownOn: Day | null;
    archived: boolean;
    /** Oldest first, one per day at most. */
    chosenUsuals: ChosenUsual[];
}

export interface Bird extends BirdDetails {
    id: string;
    createdAt: Instant;
    updatedAt: Instant;
}

export interface EntryValues {
    weightTenths: Tenths | null;
    condition: Condition | null;
    songLevel: SongLevel | null;
    foodTenths: Tenths | null;
    note: string;
    signs: Sign[];
    /** Those of `signs` that the keeper has since said are over. */
    passedSigns: Sign[];
    events: LifeEvent[];
}

export interface Entry extends EntryValues {
    id: string;
    birdId: string;
    date: Day;
    createdAt: Instant;
    updatedAt: Instant;
}

/** What rules and charts need of an entry. */
export interface DayLog extends Omit<EntryValues, 'note'> {
    date: Day;
}

export interface Photo {
    id: string;
    /** A name inside the photo folder. */
    file: string;
    takenAt: Instant;
    /** Set once the photo has been handed to the gallery, so it is never shared twice. */
    shared: boolean;
}

export interface EntryWithPhotos extends Entry {
    photos: Photo[];
}
