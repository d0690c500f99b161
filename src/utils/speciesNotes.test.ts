import { SPECIES_IDS } from '@/constants/species';
import guide from '@/locales/en/guide.json';

import { speciesNotes } from './speciesNotes';

test.each(SPECIES_IDS)('%s has one staple diet, which comes first', (id) => {
    const notes = speciesNotes(id, 'diet');
    expect(notes.filter((note) => note.endsWith('Diet'))).toStrictEqual([notes[0]]);
});

test.each([
    ['budgerigar', ['grainDiet', 'lowFat']],
    ['galah', ['parrotDiet', 'lowFat']],
    ['african_grey_timneh', ['parrotDiet', 'calcium']],
    ['eclectus', ['parrotDiet', 'fibre']],
    ['scarlet_macaw', ['parrotDiet', 'macawFat']],
    ['rainbow_lorikeet', ['lorikeetDiet']],
    ['canary', ['finchDiet']],
    ['pigeon', ['doveDiet']],
    ['button_quail', ['quailDiet']],
    ['hill_mynah', ['mynahDiet']],
])('%s is fed by %j', (id, notes) => {
    expect(speciesNotes(id, 'diet')).toEqual(notes);
});

test('every note is shown for some species', () => {
    const shown = SPECIES_IDS.flatMap((id) =>
        ['weight', 'body', 'diet', 'vet'].flatMap((topic) => speciesNotes(id, topic)),
    );
    expect(new Set(shown)).toEqual(new Set(Object.keys(guide.notes)));
});
