import { CONDITIONS, LIFE_EVENTS, SEXES, SIGNS, SONG_LEVELS } from '@/constants/health';
import { LANGUAGES } from '@/constants/languages';
import { FOOD_RANGE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PHOTOS, WEIGHT_RANGE } from '@/constants/limits';
import { APPEARANCES, WEIGHT_UNITS } from '@/constants/settings';
import { THEME_COLORS } from '@/constants/theme';
import type { Bird, ChosenUsual, EntryWithPhotos, Photo, TenthsRange } from '@/types/diary';
import { isDay } from '@/utils/days';
import { knownSpecies } from '@/utils/species';
import { characterCount } from '@/utils/text';

import { ENTRIES_PER_PAGE, LIMITS, refuseUnless, type BackedUpSettings, type BackupHead } from './format';

/** Gives a value from a backup its type, or refuses the file. Fields that it does not name are dropped. */
type Reader<Value> = (value: unknown) => Value;

const text =
    (isSound: (value: string) => boolean): Reader<string> =>
    (value) => {
        refuseUnless(typeof value === 'string' && isSound(value));
        return value;
    };

const whole =
    ({ min, max }: TenthsRange): Reader<number> =>
    (value) => {
        refuseUnless(typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max);
        return value;
    };

const oneOf =
    <Value>(known: readonly Value[]): Reader<Value> =>
    (value) => {
        refuseUnless(known.includes(value as Value));
        return value as Value;
    };

const orNull =
    <Value>(reader: Reader<Value>): Reader<Value | null> =>
    (value) =>
        value === null ? null : reader(value);

const listOf =
    <Value>(reader: Reader<Value>, most: number = Infinity): Reader<Value[]> =>
    (value) => {
        refuseUnless(Array.isArray(value) && value.length <= most && new Set(value).size === value.length);
        return value.map(reader);
    };

function shape<Shape>(fields: { [Name in keyof Shape]-?: Reader<Shape[Name]> }): Reader<Shape> {
    const names = Object.keys(fields) as (keyof Shape)[];
    return (value) => {
        refuseUnless(typeof value === 'object' && value);
        const result = {} as Shape;
        for (const name of names) result[name] = fields[name]((value as Shape)[name]);
        return result;
    };
}

const flag = oneOf([true, false]);
const id = text((value) => /^[\w-]{1,64}$/.test(value));
const day = text(isDay);
const instant = text((value) => /^\d{4}-\d\d-\d\dT[\d:.]{8,12}Z$/.test(value) && !Number.isNaN(Date.parse(value)));
/** A bare name, so it cannot leave the photo folder, and never that of another photo's thumbnail. */
const photoFile = text((value) => /^(?!thumb-)[\w-]{1,64}\.jpg$/i.test(value));

const settings = shape<BackedUpSettings>({
    themeColor: oneOf(THEME_COLORS),
    gradient: flag,
    appearance: oneOf(APPEARANCES),
    locale: orNull(oneOf(LANGUAGES)),
    weightUnit: oneOf(WEIGHT_UNITS),
    autoShare: flag,
    widgetBirdId: orNull(id),
    chosenBirdId: orNull(id),
    reminderTime: orNull(text((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value))),
});

const bird = shape<Bird>({
    id,
    name: text((value) => /^[^\0]/.test(value) && characterCount(value) <= MAX_NAME_LENGTH),
    speciesId: (value) => knownSpecies(orNull(id)(value)),
    sex: orNull(oneOf(SEXES)),
    birthDate: orNull(day),
    avatarFile: orNull(photoFile),
    growing: flag,
    grownOn: orNull(day),
    archived: flag,
    chosenUsuals: listOf(shape<ChosenUsual>({ since: day, tenths: whole(WEIGHT_RANGE) })),
    createdAt: instant,
    updatedAt: instant,
});

const entry = shape<EntryWithPhotos>({
    id,
    birdId: id,
    date: day,
    weightTenths: orNull(whole(WEIGHT_RANGE)),
    condition: orNull(oneOf(CONDITIONS)),
    songLevel: orNull(oneOf(SONG_LEVELS)),
    foodTenths: orNull(whole(FOOD_RANGE)),
    note: text((value) => value.length <= 2 * MAX_NOTE_LENGTH && characterCount(value) <= MAX_NOTE_LENGTH),
    signs: listOf(oneOf(SIGNS)),
    passedSigns: listOf(oneOf(SIGNS)),
    events: listOf(oneOf(LIFE_EVENTS)),
    photos: listOf(shape<Photo>({ id, file: photoFile, takenAt: instant, shared: flag }), MAX_PHOTOS),
    createdAt: instant,
    updatedAt: instant,
});

const count = whole({ min: 0, max: Infinity });
const head = shape<BackupHead>({ createdAt: instant, entryCount: count, settings, birds: listOf(bird) });

export function readHead(value: unknown): BackupHead {
    const read = head(value);
    refuseUnless(read.entryCount <= LIMITS.entries && read.birds.length <= LIMITS.birds, 'tooLarge');
    const keys = read.birds.flatMap((one) => [one.id, ...(one.avatarFile ? [one.avatarFile] : [])]);
    const wanted = [read.settings.chosenBirdId, read.settings.widgetBirdId];
    refuseUnless(new Set(keys).size === keys.length && wanted.every((key) => key === null || keys.includes(key)));
    return read;
}

export const readPage: Reader<EntryWithPhotos[]> = listOf(entry, ENTRIES_PER_PAGE);
export const readEnd: Reader<{ fileCount: number }> = shape({ fileCount: count });
