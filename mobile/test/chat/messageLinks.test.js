import { splitLinks } from '../../src/screens/chat/messageLinks';

test.each([
    ['See https://example.com/plan?id=3#b.', ['https://example.com/plan?id=3#b']],
    ['www.example.com, then http://example.org!', ['https://www.example.com', 'http://example.org']],
    ['(https://example.com/a)', ['https://example.com/a']],
    ['https://example.com/Estrich_(Boden)', ['https://example.com/Estrich_(Boden)']],
    ['Https://example.com/A', ['https://example.com/A']],
    ['„https://example.com“', ['https://example.com']],
    ['javascript:alert(1) chalkline://sync file:///a https:// awww.nice', []],
])('finds the web links in %p', (text, expected) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

test('keeps every character of the text', () => {
    const text = 'Plan:\nhttps://example.com/a. Thanks';

    expect(
        splitLinks(text)
            .map((part) => part.text)
            .join(''),
    ).toBe(text);
});
