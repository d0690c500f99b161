import { ENGLISH_PACK, loadLanguage } from '@/locales';
import type { Bird, Day } from '@/types/diary';
import type { Settings } from '@/types/settings';
import type { LanguagePack } from '@/types/words';
import { birdToShow } from '@/utils/birds';

import { getCurrentDay } from './device/clock';
import { phoneLanguage } from './device/phoneLanguage';
import { loadBirds } from './diary/birds';
import { refreshDerivedData } from './diary/derived';
import { findUnfinishedDraft, type DraftPlace } from './diary/drafts';
import { eraseAllLooseFiles } from './diary/looseFiles';
import { loadOverview, type Overview } from './diary/overview';
import { loadSettings } from './diary/settings';

export interface Startup {
    settings: Settings;
    pack: LanguagePack;
    today: Day;
    birds: Bird[];
    overview: Overview | null;
    draft: DraftPlace | null;
}

/** Reads all that the first screen shows, so that it is drawn once and whole. */
export async function startUp(): Promise<Startup> {
    await refreshDerivedData();
    const today = getCurrentDay();
    const [settings, birds, draft] = await Promise.all([loadSettings(), loadBirds(), findUnfinishedDraft()]);
    const bird = birdToShow(birds, settings.chosenBirdId);
    const [pack, overview] = await Promise.all([
        loadLanguage(settings.locale ?? phoneLanguage()).catch(() => ENGLISH_PACK),
        bird && loadOverview(bird.id, today),
    ]);
    void eraseAllLooseFiles();
    return { settings, pack, today, birds, overview, draft };
}
