import { applyTemplateChanges, templateCreateSchema } from '../src/templates.js';
import { getIssueCode } from '../src/validation.js';

const NOTES = { key: 'notes', type: 'text', label: 'Notes', required: false, options: [] };
const WEATHER = { key: 'weather', type: 'select', label: 'Weather', required: true, options: ['Dry', 'Rain'] };

test.each([
    ['no fields', [], 'fields', 'required'],
    ['two fields with one key', [NOTES, NOTES], 'fields', 'duplicate'],
    ['a blank label', [{ ...NOTES, label: ' ' }], 'fields.0.label', 'required'],
    ['a select without options', [NOTES, { ...WEATHER, options: [] }], 'fields.1.options', 'options_required'],
    [
        'options that differ by a space',
        [{ ...WEATHER, options: ['Dry', 'Dry '] }],
        'fields.0.options',
        'duplicate_options',
    ],
    ['the key __proto__', [{ ...NOTES, key: '__proto__' }], 'fields.0.key', 'invalid'],
    ['a key with a dot', [{ ...NOTES, key: 'a.b' }], 'fields.0.key', 'invalid'],
])('refuses %s at its path', (_description, fields, expectedPath, expectedCode) => {
    const { error } = templateCreateSchema.safeParse({ name: 'Report', fields }, { error: getIssueCode });

    expect(error.issues.map(({ path, message }) => [path.join('.'), message])).toEqual([[expectedPath, expectedCode]]);
});

test.each([
    ['a new order', [WEATHER, NOTES], 4],
    ['a new option', [NOTES, { ...WEATHER, options: ['Dry', 'Rain', 'Frost'] }], 4],
    ['equal fields', [{ ...NOTES }, { ...WEATHER }], 3],
])('numbers the version after %s', (_description, fields, expectedVersion) => {
    expect(applyTemplateChanges({ version: 3, fields: [NOTES, WEATHER] }, { fields }).version).toBe(expectedVersion);
});
