import { getIssueCode } from '@chalkline/domain/validation';
import { createFormatters } from '../../src/i18n/formatters';
import {
    buildCopiedValues,
    buildEmptyValues,
    countRequiredFields,
    createFormSchema,
} from '../../src/screens/forms/formValues';

const PROJECT = { id: 'hall' };

function buildField(type, values) {
    return { key: type, label: type, type, required: true, options: ['Dry', 'Rain'], ...values };
}

function parseForm(fields, values) {
    const input = { ...buildEmptyValues(fields, PROJECT.id), ...values };
    return createFormSchema(fields, [PROJECT]).safeParse(input, { error: getIssueCode });
}

describe('createFormSchema', () => {
    test.each(['text', 'number', 'checkbox', 'select', 'date', 'photo', 'signature'])(
        'refuses an empty required %s field',
        (type) => {
            expect(parseForm([buildField(type)]).error.issues).toMatchObject([
                { path: ['answers', type], message: 'required' },
            ]);
        },
    );

    test.each([
        ['12,5', 12.5],
        ['12.5', 12.5],
        ['0', 0],
        ['-3', -3],
    ])('reads %s in a required number field as %d', (text, expectedNumber) => {
        const { data } = parseForm([buildField('number')], { answers: { number: text } });

        expect(data.values).toEqual({ number: expectedNumber });
    });

    test('refuses 1.2.3 in a number field', () => {
        const { error } = parseForm([buildField('number')], { answers: { number: '1.2.3' } });

        expect(error.issues).toMatchObject([{ path: ['answers', 'number'], message: 'not_a_number' }]);
    });

    test.each([null, 'former-project'])('asks for a project when projectId is %s', (projectId) => {
        expect(parseForm([], { projectId }).error.issues).toMatchObject([{ path: ['projectId'], message: 'required' }]);
    });

    test('replaces each photo and signature with its storage key', () => {
        const { data } = parseForm([buildField('photo'), buildField('signature')], {
            answers: { photo: [{ id: 'a', storageKey: 'local:a.jpg' }], signature: { storageKey: 'local:b.png' } },
            photos: [{ id: 'c', storageKey: 'local:c.jpg' }],
            signature: { storageKey: 'local:d.png' },
        });

        expect(data).toEqual({
            projectId: PROJECT.id,
            values: { photo: ['local:a.jpg'], signature: 'local:b.png' },
            photoKeys: ['local:c.jpg'],
            signatureKey: 'local:d.png',
        });
    });
});

describe('countRequiredFields', () => {
    test('counts 0 as filled, and neither blank text nor an unticked checkbox', () => {
        const fields = ['number', 'text', 'checkbox'].map((type) => buildField(type));

        expect(countRequiredFields(fields, { number: '0', text: '  ', checkbox: false })).toEqual({
            filledCount: 1,
            requiredCount: 3,
        });
    });

    test('ignores optional fields', () => {
        const fields = [buildField('text', { required: false })];

        expect(countRequiredFields(fields, { text: 'Slab poured' })).toEqual({ filledCount: 0, requiredCount: 0 });
    });
});

describe('buildCopiedValues', () => {
    function copyAnswer(oldField, answer, newField = oldField) {
        const submission = { fields: [oldField], values: { [oldField.key]: answer }, photoKeys: [] };
        const { formatNumber } = createFormatters({ language: 'de' });
        return buildCopiedValues(submission, [newField], formatNumber).answers;
    }

    test('clears a signature', () => {
        expect(copyAnswer(buildField('signature'), 'key')).toEqual({ signature: null });
    });

    test("writes a number with the reader's decimal mark and no grouping", () => {
        expect(copyAnswer(buildField('number'), 1234.5678)).toEqual({ number: '1234,5678' });
    });

    test('clears an option that the new version lacks', () => {
        expect(copyAnswer(buildField('select'), 'Rain', buildField('select', { options: ['Dry'] }))).toEqual({
            select: null,
        });
    });

    test('clears an answer whose field changed its type', () => {
        expect(copyAnswer(buildField('text'), 'Monday', buildField('date', { key: 'text' }))).toEqual({ text: null });
    });

    test('holds exactly the fields of the new version', () => {
        expect(copyAnswer(buildField('text'), 'Slab poured', buildField('photo'))).toEqual({ photo: [] });
    });
});
