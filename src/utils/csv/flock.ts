import type { SpeciesId } from '@/constants/species';
import type { CsvRecord, ImportedBird, LogBird, LogChoices, LogContext } from '@/types/csv';
import type { Day } from '@/types/diary';

import { likelyTarget, getNameKey, type NameOrigin } from './birdTargets';
import { remembered } from './vocabulary';

export interface Sighting {
    record: CsvRecord;
    row: number;
    seconds: number | null;
}

interface Gathered extends Omit<LogBird, 'target'> {
    sightings: Sighting[];
}

interface SortedFlock {
    sources: LogBird[];
    birds: ImportedBird[];
    repeats: Sighting[];
}

/** The day's first weighing stands, since a bird is weighed before it has eaten. */
function comesFirst(next: Sighting, held: Sighting, newestFirst: boolean): boolean {
    const [nextWeighed, heldWeighed] = [next.record.weightTenths !== null, held.record.weightTenths !== null];
    if (nextWeighed !== heldWeighed) return nextWeighed;
    if (next.seconds === null || held.seconds === null || next.seconds === held.seconds) return newestFirst;
    return next.seconds < held.seconds;
}

function onePerDay(sightings: Sighting[], repeats: Sighting[]): CsvRecord[] {
    const newestFirst = (sightings[0]?.record.date ?? '') > (sightings.at(-1)?.record.date ?? '');
    const days = new Map<Day, Sighting>();
    for (const next of sightings) {
        const held = days.get(next.record.date);
        const replaces = !held || comesFirst(next, held, newestFirst);
        if (replaces) days.set(next.record.date, next);
        if (held) repeats.push(replaces ? held : next);
    }
    return [...days.values()].map(({ record }) => record).sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Gathers a file's records under the names it uses, then hands them to the diary's birds. */
export class Flock {
    private readonly named = new Map<string, Gathered>();
    private readonly keyOf = remembered(getNameKey);

    get size(): number {
        return this.named.size;
    }

    add(name: string, speciesId: SpeciesId | null, sighting: Sighting): void {
        const bird = this.named.get(this.keyOf(name)) ?? { name, speciesId, sightings: [] };
        bird.speciesId ??= speciesId;
        bird.sightings.push(sighting);
        this.named.set(this.keyOf(name), bird);
    }

    sort(origin: NameOrigin, { targets }: LogChoices, { birds: stored }: LogContext): SortedFlock {
        const homes = new Map<object, Gathered & Pick<ImportedBird, 'birdId'>>();
        const sources = [...this.named.values()].map(({ sightings, ...source }) => {
            const chosen = targets?.find(({ name }) => name === source.name)?.target;
            const target = chosen ?? likelyTarget(source, origin, stored);
            if (target && target !== 'leftOut') {
                const birdId = target === 'new' ? null : target.birdId;
                const home = stored.find(({ id }) => id === birdId) ?? source;
                const all = homes.get(home)?.sightings.concat(sightings) ?? sightings;
                homes.set(home, { birdId, name: home.name, speciesId: home.speciesId, sightings: all });
            }
            return { ...source, target };
        });
        const repeats: Sighting[] = [];
        const birds = [...homes.values()].map(({ sightings, ...bird }) => ({
            ...bird,
            records: onePerDay(sightings, repeats),
        }));
        return { sources, birds, repeats };
    }
}
