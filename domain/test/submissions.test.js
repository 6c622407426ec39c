import { MAX_PHOTO_COUNT } from '../src/limits.js';
import {
    clearSignatures,
    countAnswers,
    createAnswersSchema,
    listPhotoKeys,
    listSignatureKeys,
} from '../src/submissions.js';
import { FIELD_TYPES } from '../src/templates.js';
import { getIssueCode } from '../src/validation.js';

const STORAGE_KEY = '3f2b8c1e-7a4d-4e0b-9c55-0d6f1a2b3c4d';

const SUBMISSION = {
    fields: FIELD_TYPES.map((type) => ({ key: type, type })),
    values: { text: null, number: 0, checkbox: false, select: 'Dry', photo: ['slab'], signature: 'foreman' },
    photoKeys: ['crane'],
    signatureKey: 'client',
};

function parseAnswer(type, answer, { required }) {
    const schema = createAnswersSchema([{ key: 'answer', type, required, options: ['Dry'] }]);
    return schema.safeParse({ answer }, { error: getIssueCode });
}

test.each([
    ['text', ' Slab poured. ', 'Slab poured.'],
    ['number', 0, 0],
    ['number', '-3,5', -3.5],
    ['checkbox', true, true],
    ['select', 'Dry', 'Dry'],
    ['date', '2027-03-15', '2027-03-15'],
    ['photo', [STORAGE_KEY, STORAGE_KEY], [STORAGE_KEY]],
    ['signature', STORAGE_KEY, STORAGE_KEY],
])('a required %s field parses %j as %j', (type, answer, expected) => {
    expect(parseAnswer(type, answer, { required: true }).data).toEqual({ answer: expected });
});

test.each([
    ['text', ' \n'],
    ['number', ''],
    ['checkbox', false],
    ['select', null],
    ['date', undefined],
    ['photo', []],
    ['signature', null],
])('a required %s field is not filled by %j', (type, answer) => {
    expect(parseAnswer(type, answer, { required: true }).error.issues).toMatchObject([{ message: 'required' }]);
});

test.each([
    ['text', 12, 'invalid'],
    ['number', '1.2.3', 'not_a_number'],
    ['checkbox', 'yes', 'invalid'],
    ['select', 'Hail', 'invalid'],
    ['date', '2027-02-30', 'invalid'],
    ['signature', 'local:signature.png', 'invalid'],
])('an optional %s field refuses %j as %s', (type, answer, expectedCode) => {
    expect(parseAnswer(type, answer, { required: false }).error.issues[0].message).toBe(expectedCode);
});

test('a photo field refuses one photo too many', () => {
    const { error } = parseAnswer('photo', Array(MAX_PHOTO_COUNT + 1).fill(STORAGE_KEY), { required: false });

    expect(error.issues).toMatchObject([{ message: 'too_many' }]);
});

test('gives each optional field its empty value, and drops unknown keys', () => {
    const fields = ['text', 'checkbox', 'photo'].map((type) => ({ key: type, type }));

    expect(createAnswersSchema(fields).parse({ other: 1 })).toEqual({ text: null, checkbox: false, photo: [] });
});

test('counts 0 as an answer, but no photo, signature or unticked checkbox', () => {
    expect(countAnswers(SUBMISSION)).toBe(2);
});

test('lists the photos of the fields, then the attached ones', () => {
    expect(listPhotoKeys(SUBMISSION)).toEqual(['slab', 'crane']);
});

test('lists the signatures of the fields, then the attached one', () => {
    expect(listSignatureKeys(SUBMISSION)).toEqual(['foreman', 'client']);
});

test('clears both kinds of signature and nothing else', () => {
    expect(clearSignatures(SUBMISSION)).toEqual({
        ...SUBMISSION,
        values: { ...SUBMISSION.values, signature: null },
        signatureKey: null,
    });
});
