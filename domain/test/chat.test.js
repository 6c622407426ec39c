import { parseMessage, resampleLevels } from '../src/chat.js';

const [CHANNEL_ID, CLIENT_ID, STORAGE_KEY] = [1, 2, 3].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const VOICE = { kind: 'voice', storageKey: STORAGE_KEY, durationS: 300 };

function parsePayload(values) {
    return parseMessage({ docId: CLIENT_ID, payload: { channelId: CHANNEL_ID, clientId: CLIENT_ID, ...values } });
}

describe('parseMessage', () => {
    test.each([
        ['4,000 characters', { text: 'x'.repeat(4000) }],
        ['a clip of 5 minutes without text', { attachment: VOICE }],
    ])('accepts %s', (_name, values) => {
        expect(parsePayload(values)).toMatchObject(values);
    });

    test.each([
        ['blank text without an attachment', { text: ' \n' }, { text: 'required' }],
        ['4,001 characters', { text: 'x'.repeat(4001) }, { text: 'too_long' }],
        ['U+0000', { text: 'a\0b' }, { text: 'invalid_characters' }],
        ['a clip past 5 minutes', { attachment: { ...VOICE, durationS: 301 } }, { attachment: 'out_of_range' }],
        ['65 levels', { attachment: { ...VOICE, levels: Array(65).fill(1) } }, { attachment: 'too_many' }],
        [
            'a document without a name',
            { attachment: { kind: 'document', storageKey: STORAGE_KEY } },
            { attachment: 'required' },
        ],
        ['a clientId that differs from the docId', { text: 'Hello', clientId: CHANNEL_ID }, { clientId: 'invalid' }],
    ])('refuses %s', (_name, values, expectedFields) => {
        expect(() => parsePayload(values)).toThrow(expect.objectContaining({ details: { fields: expectedFields } }));
    });
});

test.each([
    ['averages a longer waveform', [0, 10, 40, 60, 100, 100], [5, 50, 100]],
    ['repeats the levels of a shorter waveform', [20, 80], [20, 20, 80, 80]],
    ['gives silence for no levels', [], [0, 0]],
])('resampleLevels %s', (_name, levels, expectedLevels) => {
    expect(resampleLevels(levels, expectedLevels.length)).toEqual(expectedLevels);
});
