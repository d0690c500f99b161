// Node has these and Hermes does not, so code that leans on one fails here as it would on a phone.
const MISSING: [object, string[]][] = [
    [Array.prototype, ['toSorted']],
    [
        Intl,
        ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    ],
    [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
    [Intl.DateTimeFormat.prototype, ['formatRange']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
