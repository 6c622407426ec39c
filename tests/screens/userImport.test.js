import { activateUser } from '@chalkline/server/test/support/apiUser';
import { createAdmin, createEmail, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { expectNoText, expectText, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';
import { createDataUri } from '../support/testMedia';

const CODE_PATTERN = /(?<=Sign-in code: )\S+/g;

async function previewFile(content) {
    const pickedDocument = { uri: createDataUri(content), name: 'Crew.csv', sizeBytes: content.length };
    const phone = await launchApp(await createAdmin(server), { deviceState: { pickedDocument } });
    await openDeepLink('user-import');
    await pressControl('Choose a file');
    return phone;
}

async function importCrew(firstEmail = createEmail()) {
    const phone = await previewFile(`Name;Email\nJörg Müller;${firstEmail}\nAna Pop;${createEmail()}`);
    await pressControl('Import 2 people');
    await expectText('2 people imported');
    return phone;
}

function waitForSharedItem(phone) {
    return waitUntil(() => phone.deviceState.getState().sharedItems[0]);
}

test('the preview names the row and the cause of an error', async () => {
    await previewFile(`Crew\nName;Email;Role\nAna Pop;${createEmail()};\nBen Roth;${createEmail()};Boss`);

    await expectText('1 person is ready to import');
    await expectText('Row 4');
    await expectText('“Boss” is not a role. Use Worker, Site lead or Office admin.');
});

test('a file that does not decode says how to save it', async () => {
    await previewFile(Buffer.from('Name;Username\nJörg;joerg', 'latin1'));

    await expectText(/Save it as “CSV UTF-8” or .xlsx/);
});

test("a person's shared code activates their account", async () => {
    const email = createEmail();
    const phone = await importCrew(email);

    await pressControl('Share the code of Jörg Müller');

    const codes = (await waitForSharedItem(phone)).text.match(CODE_PATTERN);
    expect(codes).toHaveLength(1);
    expect(await activateUser(server, email, codes[0])).toMatchObject({ displayName: 'Jörg Müller' });
});

test('all codes are shared as one file', async () => {
    const phone = await importCrew();

    await pressControl('Share all codes');
    await pressControl(/As a file/);

    const { name, bytes } = await waitForSharedItem(phone);
    expect(name).toBe('Chalkline sign-in codes.txt');
    expect(Buffer.from(bytes).toString().match(CODE_PATTERN)).toHaveLength(2);
});

test('the codes stay when going back is cancelled', async () => {
    await importCrew();

    await pressControl('Back');
    await pressControl('Cancel');

    await expectText('2 people imported');
});

test('the codes close when going back is confirmed', async () => {
    await importCrew();

    await pressControl('Back');
    await pressControl('Leave');

    await expectNoText('Have you shared the codes?');
    await expectNoText('2 people imported');
});

test('a link to the import shows "Not found" to a lead', async () => {
    await launchApp((await createSite(server)).lead);

    await openDeepLink('user-import');

    await expectText('Not found');
});
