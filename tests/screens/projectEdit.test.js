import { createAdmin, createDefect, createPhoto, createSite } from '@chalkline/server/test/support/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, fillField, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';

async function openEditor({ admin, project }, deviceState) {
    const phone = await launchApp(admin, { deviceState });
    await openDeepLink(`projects/${project.id}/edit`);
    return phone;
}

async function expectSavedProject({ admin }, expected) {
    await pressControl('Save');
    await waitFor(async () => expect(await admin.listRecords('/projects')).toMatchObject([expected]));
}

describe('the site position', () => {
    test('accepts a decimal comma', async () => {
        const site = await createSite(server);
        await openEditor(site);

        await fillField('Latitude', '52,52');
        await fillField('Longitude', '13,405');

        await expectSavedProject(site, { lat: 52.52, lng: 13.405 });
    });

    test('accepts a pasted pair', async () => {
        const site = await createSite(server);
        await openEditor(site);

        await fillField('Longitude', '54.3151, 10.1472');

        await expectSavedProject(site, { lat: 54.3151, lng: 10.1472 });
    });

    test('from "Use my position" survives a restart in the draft', async () => {
        const site = await createSite(server);
        const phone = await openEditor(site, { position: { lat: 48.13715449, lng: 11.57612, accuracyM: 8 } });

        await pressControl('Use my position');
        await screen.findByDisplayValue('11.57612');
        await phone.getWorkspace().drafts.listStoredEntries();
        await restartApp(phone);

        await expectSavedProject(site, { lat: 48.137154, lng: 11.57612 });
    });

    test('offers the settings when location access is denied', async () => {
        await openEditor(await createSite(server), { locationAccess: 'denied' });

        await pressControl('Use my position');

        await expectText('Open settings');
    });
});

test('warns when the location check is on without a position', async () => {
    await openEditor(await createSite(server));

    await pressControl('Check the location when clocking in', 'checkbox');

    await expectText('Nobody can clock in while the check is on and the site has no position.');
});

test('warns when a removed member has an open defect', async () => {
    const site = await createSite(server);
    await createDefect(site.lead, site.project, { responsibleIds: [site.lead.id, site.worker.id] });
    await openEditor(site);

    await pressControl(/^Members:/);
    await pressControl('Willi Worker', 'checkbox');
    await pressControl('Done');

    await expectText('Willi Worker is still responsible for 1 open defect, and will no longer see it.');
});

describe('the cover photo', () => {
    test('of a project created offline arrives with it', async () => {
        const admin = await createAdmin(server);
        const phone = await launchApp(admin);
        phone.setOnline(false);
        await openDeepLink('projects/new');
        await fillField('Name', 'Hall 4');
        await pressControl('Add a photo');
        await pressControl('Choose from gallery');
        await expectText('Change photo');
        await pressControl('Save');
        await expectText('Project saved');

        phone.setOnline(true);
        await phone.syncNow();

        const [photo] = await admin.listRecords('/file-items');
        expect(await admin.listRecords('/projects')).toMatchObject([{ name: 'Hall 4', coverPhotoId: photo.id }]);
    });

    test('can be removed', async () => {
        const site = await createSite(server);
        const photo = await createPhoto(site.admin, site.project);
        await site.admin.updateRecord('projects', site.project.id, { coverPhotoId: photo.id });
        await openEditor(site);

        await pressControl('Change photo');
        await pressControl('Remove');

        await expectSavedProject(site, { coverPhotoId: null });
    });
});

test('discarding a restored draft brings back the saved values', async () => {
    const site = await createSite(server);
    await openEditor(site);
    await fillField('Name', 'Hall 9');
    await pressControl('Close');
    await pressControl('Keep draft');
    await openDeepLink(`projects/${site.project.id}/edit`);

    await pressControl('Discard');
    await pressControl('Discard');

    expect(await screen.findByDisplayValue('Hall 3')).toBeOnTheScreen();
});

test('the list leads to the completed projects when it has no other', async () => {
    const { admin } = await createSite(server, { status: 'completed' });
    await launchApp(admin);
    await pressControl('Projects', 'tab');

    await pressControl('Show completed');

    await expectText('Hall 3');
});
