import { birdDetailsOf, openBirdFields } from './birdForm';
import { NEW_BIRD } from './birds';

const words = { number: (value, decimals) => value.toFixed(decimals) };
const pip = { ...NEW_BIRD, name: 'Pip', chosenUsuals: [{ since: '2026-03-01', tenths: 354 }] };
const edited = (bird, changes) => birdDetailsOf({ ...openBirdFields(bird, words), ...changes }, bird, '2026-05-10');

test('saving the form as it opened changes nothing', () => {
    expect(edited(pip, {})).toEqual(pip);
});

test('a new usual weight leaves the earlier one in force for earlier days', () => {
    expect(edited(pip, { usual: '33,0' }).chosenUsuals).toEqual([
        ...pip.chosenUsuals,
        { since: '2026-05-10', tenths: 330 },
    ]);
});

test('emptying the usual weight hands it back to the app', () => {
    expect(edited(pip, { usual: '' }).chosenUsuals).toEqual([]);
});

test('a chick that is grown keeps the day it stopped growing', () => {
    const grown = edited({ ...pip, growing: true }, { growing: false });
    expect(grown.grownOn).toBe('2026-05-10');
    expect(edited(grown, { growing: true }).grownOn).toBeNull();
});
