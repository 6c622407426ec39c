import { MAX_FIELD_COUNT } from '@chalkline/domain/limits';
import { createAdmin } from '../support/fixtures.js';
import { createTemplate, NOTES_FIELD, SIGNATURE_FIELD } from '../support/formFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let admin;

beforeAll(async () => {
    admin = await createAdmin(server);
});

test('creates an active template as version 1, with its fields in order', async () => {
    const fields = [SIGNATURE_FIELD, NOTES_FIELD];

    expect(await createTemplate(admin, fields)).toMatchObject({ version: 1, active: true, fields });
});

test.each([
    ['no fields', [], 'required'],
    ['a select without options', [{ ...NOTES_FIELD, type: 'select' }], 'options_required'],
    ['an unknown field type', [{ ...NOTES_FIELD, type: 'video' }], 'invalid'],
    ['a null field', [null], 'required'],
    ['U+0000 in a label', [{ ...NOTES_FIELD, label: 'a\0' }], 'invalid_characters'],
    ['one field too many', Array(MAX_FIELD_COUNT + 1).fill(NOTES_FIELD), 'too_many'],
    ['200,000 invalid fields, by their count alone', Array(200_000).fill({}), 'too_many'],
])('refuses a template with %s', async (_description, fields, expectedCode) => {
    expect(await admin.submitCreate('templates', { name: 'Pour record', fields })).toMatchObject({
        status: 422,
        error: { details: { fields: { fields: expectedCode } } },
    });
});

test('refuses to remove the last field', async () => {
    const { id } = await createTemplate(admin);

    expect((await admin.submitUpdate('templates', id, { fields: [] })).status).toBe(422);
});

test.each([
    ['new fields', { fields: [NOTES_FIELD, SIGNATURE_FIELD] }, 2],
    ['the same fields', { fields: [NOTES_FIELD] }, 1],
    ['a new name', { name: 'Concrete record' }, 1],
    ['a deactivation', { active: false }, 1],
])('numbers the version after %s', async (_description, changes, expectedVersion) => {
    const { id } = await createTemplate(admin);

    expect(await admin.updateRecord('templates', id, changes)).toMatchObject({ ...changes, version: expectedVersion });
});

test('ignores a version that the client sends', async () => {
    const { id } = await createTemplate(admin);

    expect((await admin.updateRecord('templates', id, { version: 7 })).version).toBe(1);
});

test('keeps the newer fields when an older offline edit arrives late', async () => {
    const { id } = await createTemplate(admin);
    await admin.updateRecord('templates', id, { fields: [SIGNATURE_FIELD] });
    const updatedAt = new Date(Date.now() - 60_000).toISOString();

    const { record } = await admin.submitUpdate('templates', id, { fields: [NOTES_FIELD] }, { updatedAt });

    expect(record).toMatchObject({ version: 2, fields: [SIGNATURE_FIELD] });
});
