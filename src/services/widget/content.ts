import { INK, PAPER } from '@/constants/theme';
import { loadLanguage } from '@/locales';
import { read, type Database } from '@/services/database/connection';
import { getCurrentDay } from '@/services/device/clock';
import { phoneLanguage } from '@/services/device/phoneLanguage';
import { photoAddress } from '@/services/device/photoFolder';
import { selectBirds } from '@/services/diary/birds';
import { selectSettings } from '@/services/diary/settings';
import type { Day, Tenths } from '@/types/diary';
import type { WidgetContent } from '@/types/widget';
import { birdToShow } from '@/utils/birds';
import { diaryLink } from '@/utils/diaryLink';
import { colorsOf } from '@/utils/theme';
import { createWords } from '@/utils/words';

const APP_NAME = 'Plumeko';

interface ShownRecord {
    date: Day;
    tenths: Tenths | null;
    file: string | null;
}

const LATEST_PHOTO = `SELECT date, weight_tenths AS tenths, file FROM entries JOIN photos ON entry_id = entries.id
    WHERE bird_id = ? ORDER BY date DESC, taken_at DESC, photos.rowid DESC LIMIT 1`;
const LATEST_WEIGHT = `SELECT date, weight_tenths AS tenths, NULL AS file FROM entries
    WHERE bird_id = ? AND weight_tenths IS NOT NULL ORDER BY date DESC LIMIT 1`;

async function selectShownRecord(db: Database, birdId: string): Promise<ShownRecord | null> {
    return (await db.getFirstAsync<ShownRecord>(LATEST_PHOTO, [birdId])) ?? db.getFirstAsync(LATEST_WEIGHT, [birdId]);
}

/** Everything comes from the database, since Android also asks while no screen is open. */
export async function loadWidgetContent(): Promise<WidgetContent> {
    const { settings, bird, record } = await read(async (db) => {
        const settings = await selectSettings(db);
        const bird = birdToShow(await selectBirds(db), settings.widgetBirdId ?? settings.chosenBirdId);
        return { settings, bird, record: bird && (await selectShownRecord(db, bird.id)) };
    });
    const pack = await loadLanguage(settings.locale ?? phoneLanguage());
    const { t, weight, day } = createWords(pack, settings.weightUnit, getCurrentDay());
    const { accent, onAccent } = colorsOf(settings.themeColor, false);
    const file = record?.file ?? bird?.avatarFile;

    return {
        photoUri: file ? await photoAddress(file) : null,
        face: {
            name: bird?.name ?? APP_NAME,
            figure: record?.tenths ? weight(record.tenths) : t(bird ? 'common.notWeighed' : 'common.addBird'),
            date: record ? day(record.date) : '',
            link: diaryLink(bird?.id ?? null),
            fill: accent,
            textColor: onAccent,
            outline: INK,
            paper: PAPER,
        },
    };
}
