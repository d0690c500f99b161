export const region = { languages: ['en-GB'], timeZone: 'UTC' };

export function getLocales(): object[] {
    return region.languages.map((languageTag) => ({
        languageTag,
        languageCode: languageTag.split('-')[0],
        regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null,
        decimalSeparator: (1.5).toLocaleString(languageTag)[1],
    }));
}

export function getCalendars(): object[] {
    return [{ calendar: 'gregory', uses24hourClock: true, firstWeekday: 2, timeZone: region.timeZone }];
}

export { getCalendars as useCalendars, getLocales as useLocales };
