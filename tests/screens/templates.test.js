import { createAdmin, createSite } from '@chalkline/server/test/support/fixtures';
import { createTemplate, NOTES_FIELD, SIGNATURE_FIELD } from '@chalkline/server/test/support/formFixtures';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';

/** Opens the list, which holds "Pour record" if `fields` are given. */
async function openTemplates(fields) {
    const admin = await createAdmin(server);
    if (fields) {
        await createTemplate(admin, fields);
    }
    const phone = await launchApp(admin);
    await openDeepLink('templates');
    return { admin, phone };
}

async function chooseAction(name) {
    await pressControl('Actions for Pour record');
    await pressControl(name);
}

async function addField(typeHint, label) {
    await pressControl('Add field');
    await pressControl(typeHint);
    await fillField('Label', label);
}

async function listServerTemplates({ admin, phone }) {
    await phone.syncNow();
    return admin.listRecords('/templates');
}

async function saveTemplate() {
    await pressControl('Save');
    await expectText('Template saved');
}

test('adds a starter template with one tap, and stops offering it', async () => {
    const session = await openTemplates();

    await pressControl('Add Toolbox talk');

    await expectNoText('Proof of who was briefed on what');
    expect(await listServerTemplates(session)).toMatchObject([{ name: 'Toolbox talk', active: true }]);
});

test('builds a template with a required select, without its blank option', async () => {
    const session = await openTemplates();
    await pressControl('New template');
    await fillField('Template name', 'Crane check');
    await addField(/One of your own options/, 'Ropes');
    await fillField('Option 1', 'Good');
    await pressControl('Add option');
    await fillField('Option 2', 'Worn');
    await pressControl('Add option');
    await pressControl('Required', 'checkbox');

    await saveTemplate();

    expect(await listServerTemplates(session)).toMatchObject([
        {
            name: 'Crane check',
            fields: [{ type: 'select', label: 'Ropes', required: true, options: ['Good', 'Worn'] }],
        },
    ]);
});

test('refuses a template whose last field was removed', async () => {
    await openTemplates([NOTES_FIELD]);
    await chooseAction(/Edit/);
    await pressControl(/Notes/);
    await pressControl('Remove');
    await pressControl('Remove');

    await pressControl('Save');

    await expectText('Add at least one field.');
});

test('refuses a select until it has an option', async () => {
    await openTemplates([NOTES_FIELD]);
    await chooseAction(/Edit/);
    await addField(/One of your own options/, 'Grade');

    await pressControl('Save');
    await expectText('Enter at least one option.');

    await fillField('Option 1', 'C25/30');
    await expectNoText('Enter at least one option.');
});

test('keeps the edit of a field that is moved, and saves version 2', async () => {
    const session = await openTemplates([NOTES_FIELD, SIGNATURE_FIELD]);
    await chooseAction(/Edit/);
    await pressControl(/Notes/);
    await fillField('Label', 'Remarks');

    await pressControl('Reorder');
    await pressControl('Move Remarks down');
    await pressControl('Done');
    await saveTemplate();

    expect(await listServerTemplates(session)).toMatchObject([
        { version: 2, fields: [SIGNATURE_FIELD, { ...NOTES_FIELD, label: 'Remarks' }] },
    ]);
});

test('removes the chosen field alone', async () => {
    const session = await openTemplates([NOTES_FIELD, SIGNATURE_FIELD]);
    await chooseAction(/Edit/);
    await pressControl(/Notes/);

    await pressControl('Remove');
    await pressControl('Remove');
    await saveTemplate();

    expect(await listServerTemplates(session)).toMatchObject([{ fields: [SIGNATURE_FIELD] }]);
});

test('puts a duplicated field after its original', async () => {
    const session = await openTemplates([NOTES_FIELD, SIGNATURE_FIELD]);
    await chooseAction(/Edit/);
    await pressControl(/Notes/);

    await pressControl('Duplicate');
    await fillField('Label', 'Delays');
    await saveTemplate();

    const [{ fields }] = await listServerTemplates(session);
    expect(fields.map(({ label }) => label)).toEqual(['Notes', 'Delays', 'Foreman']);
});

test('duplicates a template', async () => {
    const session = await openTemplates([NOTES_FIELD]);

    await chooseAction(/Duplicate/);
    await saveTemplate();

    expect(await listServerTemplates(session)).toMatchObject([
        { name: 'Pour record' },
        { name: 'Pour record (copy)', fields: [NOTES_FIELD] },
    ]);
});

test('deactivates a template', async () => {
    const session = await openTemplates([NOTES_FIELD]);

    await chooseAction(/Deactivate/);

    await expectText('Deactivated');
    expect(await listServerTemplates(session)).toMatchObject([{ active: false }]);
});

test('after a kill, the editor returns with the new order of its fields', async () => {
    const session = await openTemplates([NOTES_FIELD, SIGNATURE_FIELD]);
    await chooseAction(/Edit/);
    await pressControl('Reorder');
    await pressControl('Move Foreman up');

    await restartApp(session.phone);
    await expectText('This is your unsaved draft.');
    await saveTemplate();

    expect(await listServerTemplates(session)).toMatchObject([{ fields: [SIGNATURE_FIELD, NOTES_FIELD] }]);
});

test('discarding a restored draft removes its added field', async () => {
    const { phone } = await openTemplates([NOTES_FIELD]);
    await chooseAction(/Edit/);
    await addField(/Amounts, hours/, 'Volume');
    await restartApp(phone);
    await expectText('Volume');

    await pressControl('Discard');
    await pressControl('Discard');

    await expectNoText('Volume');
    await expectText('Notes');
});

test('closes an unchanged template without a question', async () => {
    await openTemplates([NOTES_FIELD]);
    await chooseAction(/Edit/);
    await pressControl(/Notes/);

    await pressControl('Close');

    await expectNoText('Edit template');
});

test('hides the templates from a lead who follows a link', async () => {
    await launchApp((await createSite(server)).lead);

    await openDeepLink('templates');

    await expectText('Not found');
});
