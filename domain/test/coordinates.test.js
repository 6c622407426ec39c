import { parseCoordinatePair } from '../src/coordinates.js';

test.each([
    '54.3151, 10.1472',
    '54.3151,10.1472',
    '54,3151, 10,1472',
    '54,3151; 10,1472',
    '54,3151\t10,1472',
    ' (54.3151, 10.1472) ',
    '54,3151° N, 10,1472° O',
])('parses the pair %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 54.3151, lng: 10.1472 });
});

test.each(['-33.45, -70.66', '33.45° S, 70.66° W'])('parses %j as south and west', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: -33.45, lng: -70.66 });
});

test.each(['52,52', '52.52', '', '54.3151, ', '1.2, 3.4, 5.6', 'Kiel'])('finds no pair in %j', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
});
