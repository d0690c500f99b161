import { getNameKey } from './birdTargets';

test.each(['PIP', ' Pip ', 'Ｐｉｐ', 'Pip.'])('%j names the same bird as "Pip"', (name) => {
    expect(getNameKey(name)).toBe(getNameKey('Pip'));
});

test('names that differ by an accent are different birds', () => {
    expect(getNameKey('Zoé')).not.toBe(getNameKey('Zoe'));
});
