import { foldText, westernDigits } from '@/utils/text';

import { tidyText } from './cellText';

const HALF_DAY = '[AP]\\.? ?M\\b\\.?|午前|午後|上午|下午|오전|오후|ص|م';
const TIME = new RegExp(
    `(?:^|[T ])(${HALF_DAY})? ?(\\d\\d?)[:H](\\d\\d)(?::(\\d\\d)(?:[.,]\\d+)?)? ?(${HALF_DAY})?` +
        ' ?(?:Z|UTC|GMT)?(?:[+-]\\d\\d(?::?\\d\\d)?)?',
);
/** A spreadsheet's day number, with the time as its fraction. */
const SERIAL_WITH_TIME = /^(\d{5})[.,](\d+)$/;
const AFTERNOON = /^P|午後|下午|오후|م/;

interface TimeSplit {
    /** Since midnight, or null where the text has no time. */
    seconds: number | null;
    /** The text without it, folded and in Western digits. */
    rest: string;
}

/** A time zone is dropped, not applied: the day is the one that is written. */
export function splitOffTime(text: string): TimeSplit {
    const plain = foldText(westernDigits(tidyText(text)));
    const [, serial, fraction] = SERIAL_WITH_TIME.exec(plain) ?? [];
    if (serial) return { seconds: Number(`0.${fraction}`) * 86_400, rest: serial };
    const [time, halfBefore, hours, minutes, seconds = 0, halfAfter] = TIME.exec(plain) ?? [];
    if (!time) return { seconds: null, rest: plain };
    const half = halfBefore ?? halfAfter;
    const hour = half ? (Number(hours) % 12) + (AFTERNOON.test(half) ? 12 : 0) : Number(hours);
    return { seconds: hour * 3600 + Number(minutes) * 60 + Number(seconds), rest: plain.replace(time, ' ').trim() };
}
