import type { Day } from '@/types/diary';
import { shiftDay } from '@/utils/days';

import type { DemoBird, DemoDiary, DemoEntry } from './records';
import { steadyDays } from './steadyDays';

/** By days before the bird's last entry. */
type Story = Record<number, Partial<DemoEntry>>;

/** Steady, and already logged today. */
function pepper(today: Day): DemoBird {
    const story: Story = {
        0: { photos: 2, songLevel: 'lots', note: 'Whistled the whole doorbell tune, twice.' },
        3: { photos: 1 },
        6: { events: ['newTune'], note: 'Has started on the doorbell.' },
        11: { photos: 1 },
        23: { events: ['vetVisit'], note: 'Yearly check. Nails trimmed.' },
        40: { condition: 'fair', signs: ['discharge'], passedSigns: ['discharge'], note: 'Sneezy after the dusting.' },
    };
    const entries = steadyDays({ seed: 'Pepper', grams: 94, days: 120, lastDay: today, change: (back) => story[back] });
    const holiday = (entry: DemoEntry): boolean =>
        entry.date > shiftDay(today, -56) && entry.date < shiftDay(today, -50);
    return {
        name: 'Pepper',
        speciesId: 'cockatiel',
        sex: 'male',
        birthDate: shiftDay(today, -1250),
        entries: entries.filter((entry) => !holiday(entry)),
    };
}

/** Has lost an eighth of her weight in six days, and needs a vet. */
function bluebell(today: Day): DemoBird {
    const story: Story = {
        0: {
            condition: 'poor',
            songLevel: 'silent',
            foodTenths: 15,
            signs: ['fluffed', 'appetite'],
            note: 'Fluffed up on the low perch. Rang the vet.',
        },
        1: { condition: 'fair', songLevel: 'silent', foodTenths: 24, note: 'Left most of her millet.' },
        2: {
            condition: 'fair',
            songLevel: 'some',
            foodTenths: 33,
            signs: ['thirst'],
            note: 'Sleeping more than usual.',
        },
        3: { songLevel: 'some', foodTenths: 40, note: '' },
        9: { photos: 1 },
    };
    const change = (back: number, usual: number): Partial<DemoEntry> => ({
        weightTenths: Math.round(usual * (1 - 0.021 * Math.max(0, 6 - back))),
        ...story[back],
    });
    const entries = steadyDays({ seed: 'Bluebell', grams: 35, days: 75, lastDay: today, change });
    return { name: 'Bluebell', speciesId: 'budgerigar', sex: 'female', entries };
}

/** Moulting, and quiet with it. Not logged yet today. */
function sol(today: Day): DemoBird {
    const change = (back: number): Partial<DemoEntry> | undefined =>
        back < 12
            ? {
                  events: ['moult'],
                  songLevel: back < 8 ? 'silent' : 'some',
                  note: back % 5 ? '' : 'Feathers all over the cage floor.',
              }
            : undefined;
    const entries = steadyDays({ seed: 'Sol', grams: 21, days: 60, lastDay: shiftDay(today, -1), change });
    return { name: 'Sol', speciesId: 'canary', sex: 'male', entries };
}

/** Heavy enough for kilograms, with over a year of records. Not logged yet today. */
function rio(today: Day): DemoBird {
    const entries = steadyDays({ seed: 'Rio', grams: 1250, days: 400, lastDay: shiftDay(today, -1) });
    return { name: 'Rio', speciesId: 'green_winged_macaw', avatar: true, birthDate: shiftDay(today, -4100), entries };
}

/** Four birds, each with a story. Diary opens on `chosen`. */
export function demoFlock(today: Day, chosen: 'Pepper' | 'Bluebell' | 'Sol' | 'Rio' = 'Pepper'): DemoDiary {
    const birds = [pepper, bluebell, sol, rio].map((bird) => ({ ...bird(today), id: crypto.randomUUID() }));
    return { birds, settings: { chosenBirdId: birds.find((bird) => bird.name === chosen)?.id } };
}
