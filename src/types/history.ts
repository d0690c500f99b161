import type { Condition, DayLog, Sign, SongLevel } from './diary';
import type { WeightWarning } from './warnings';

/** What History shows of an entry. */
export interface HistoryItem extends Omit<DayLog, 'foodTenths' | 'passedSigns'> {
    warning: WeightWarning['level'] | null;
    photoFile: string | null;
    /** The start of the note, or the part that a search found. */
    excerpt: string;
}

/** An entry must meet every part, and any one value of each list. An empty part lets all through. */
export interface HistoryFilter {
    text: string;
    conditions: Condition[];
    songLevels: SongLevel[];
    signs: Sign[];
}
