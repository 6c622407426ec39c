import { parseDecimal } from '../src/numbers.js';

test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' -52,52 ', -52.52],
    ['0', 0],
    ['', null],
    ['1.2.3', NaN],
    ['1e3', NaN],
])('parses %j as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
});
