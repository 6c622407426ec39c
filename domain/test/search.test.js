import { matchesSearch } from '../src/search.js';

test('ignores letter case and accents', () => {
    expect(matchesSearch('LUBECK', ['Am Kai 4, Lübeck'])).toBe(true);
});

test('finds words in different fields', () => {
    expect(matchesSearch('kiel hall', ['Hall 3', 'Kiel'])).toBe(true);
});

test('needs every word', () => {
    expect(matchesSearch('hall plön', ['Hall 3', 'Kiel'])).toBe(false);
});
