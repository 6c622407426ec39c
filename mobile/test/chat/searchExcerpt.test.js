import { buildExcerpt } from '../../src/screens/chat/searchExcerpt';

test('marks each word that matches, ignoring case and accents', () => {
    const excerpt = buildExcerpt('Das Gerüst steht im Osten', 'gerust OST');

    expect(excerpt.filter(({ isMatch }) => isMatch).map(({ word }) => word)).toEqual(['Gerüst', 'Osten']);
});

test('starts shortly before a late match', () => {
    const excerpt = buildExcerpt('1 2 3 4 5 6 7 8 crane', 'crane');

    expect(excerpt.map(({ word }) => word).join(' ')).toBe('… 3 4 5 6 7 8 crane');
});
