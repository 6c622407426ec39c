import { createDefect, createJpeg, createSite } from '@chalkline/server/test/support/fixtures';
import { uploadPlan } from '@chalkline/server/test/support/planFixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { expectText, fillField, launchApp, openDeepLink, pressControl, takePhotos } from '../support/app';
import { server } from '../support/server';
import { createDataUri, getAssetPath } from '../support/testMedia';

// The plan is drawn at 400 x 200 in the center of this viewport.
const VIEWPORT = { width: 424, height: 600 };
const PDF_DOCUMENT = { uri: getAssetPath('floor-plan.pdf'), name: 'Basement.pdf', mimeType: 'application/pdf' };

async function createPlan({ lead, project }, name) {
    const { body } = await uploadPlan(lead, project, await createJpeg({ width: 400, height: 200 }), { name });
    return body;
}

async function createSiteWithPlan() {
    const site = await createSite(server);
    return { ...site, plan: await createPlan(site, 'Ground floor') };
}

function createPinnedDefect({ lead, project, plan }, x, values) {
    return createDefect(lead, project, { pin: { planId: plan.id, x, y: 0.5 }, ...values });
}

async function openPlans(user, project, deviceState) {
    const phone = await launchApp(user, { deviceState });
    await openDeepLink(`projects/${project.id}/plans`);
    return phone;
}

async function layOutCanvas() {
    const canvas = await screen.findByTestId('plan-canvas');
    await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: VIEWPORT } }));
}

function tapPlan(point) {
    return act(async () => fireGestureHandler(getByGestureTestId('tap'), [point]));
}

function waitForRecord(user, path, predicate) {
    return waitUntil(async () => (await user.listRecords(path)).find(predicate));
}

describe('pins', () => {
    test('a tapped pin shows the card of its defect offline', async () => {
        const site = await createSiteWithPlan();
        await createPinnedDefect(site, 0.5);
        const phone = await launchApp(site.worker);
        phone.setOnline(false);
        await openDeepLink(`projects/${site.project.id}/plans`);
        await layOutCanvas();

        await pressControl('#1 · Cracked wall tiles · Open');

        await expectText('Cracked wall tiles');
    });

    test('a cluster that no zoom separates lists its defects', async () => {
        const site = await createSiteWithPlan();
        await createPinnedDefect(site, 0.5, { title: 'Loose socket' });
        await createPinnedDefect(site, 0.5, { title: 'Missing cover' });
        await openPlans(site.worker, site.project);
        await layOutCanvas();

        await pressControl('2 defects here');

        await expectText('Loose socket');
        await expectText('Missing cover');
    });

    test('"Mine" hides the pins of other people', async () => {
        const site = await createSiteWithPlan();
        await createPinnedDefect(site, 0.2);
        await createPinnedDefect(site, 0.8, { responsibleIds: [site.worker.id] });
        await openPlans(site.worker, site.project);
        await layOutCanvas();

        await pressControl('Mine');

        expect(screen.getByRole('button', { name: /^#\d/ })).toHaveTextContent('2');
    });

    test('a defect that starts on the plan is saved with the tapped position', async () => {
        const { worker, project, plan } = await createSiteWithPlan();
        await openPlans(worker, project);
        await layOutCanvas();

        await pressControl('Add pin');
        await tapPlan({ x: 112, y: 350 });
        await pressControl('New defect here');
        await pressControl('Add a photo');
        await takePhotos(1);
        await fillField('Title', 'Loose socket');
        await pressControl('Save');

        const defect = await waitForRecord(worker, '/defects', Boolean);
        expect(defect.pin).toEqual({ planId: plan.id, x: 0.25, y: 0.75 });
    });

    test('the Defect form moves a pin', async () => {
        const site = await createSiteWithPlan();
        const { id } = await createPinnedDefect(site, 0.5);
        await launchApp(site.lead);
        await openDeepLink(`defects/${id}/edit`);

        await pressControl(/Ground floor/);
        await layOutCanvas();
        await tapPlan({ x: 312, y: 250 });
        await pressControl('Done');
        await pressControl('Save');

        const defect = await waitForRecord(site.lead, '/defects', ({ pin }) => pin.x !== 0.5);
        expect(defect.pin).toEqual({ planId: site.plan.id, x: 0.75, y: 0.25 });
    });

    test('the Defect form clears a pin', async () => {
        const site = await createSiteWithPlan();
        const { id, updatedAt } = await createPinnedDefect(site, 0.5);
        await launchApp(site.lead);
        await openDeepLink(`defects/${id}/edit`);

        await pressControl(/Ground floor/);
        await pressControl('Remove pin');
        await pressControl('Save');

        const defect = await waitForRecord(site.lead, '/defects', (record) => record.updatedAt !== updatedAt);
        expect(defect.pin).toBeNull();
    });
});

describe('managing plans', () => {
    test('a worker is told to ask the lead for a plan', async () => {
        const { worker, project } = await createSite(server);

        await openPlans(worker, project);

        await expectText(/Ask your site lead/);
        expect(screen.queryByRole('button', { name: 'Add a plan' })).toBeNull();
    });

    test('an added PDF opens as a plan with the name of its file', async () => {
        const { lead, project } = await createSite(server);
        await openPlans(lead, project, { pickedDocument: PDF_DOCUMENT });

        await pressControl('Add a plan');
        await pressControl('Choose a file');
        await expectText('Basement.pdf');
        await pressControl('Add plan');

        await expectText('Hall 3 · 0 pins');
        expect(await lead.listRecords('/plans')).toMatchObject([{ name: 'Basement', width: 4096 }]);
    });

    test('an image from the gallery keeps its resolution', async () => {
        const { lead, project } = await createSite(server);
        await openPlans(lead, project, { galleryUris: [getAssetPath('floor-plan.png')] });

        await pressControl('Add a plan');
        await pressControl('Choose from the gallery');
        await expectText('Image from the gallery');
        await fillField('Name', 'Roof');
        await pressControl('Add plan');

        await expectText('Hall 3 · 0 pins');
        expect(await lead.listRecords('/plans')).toMatchObject([{ name: 'Roof', width: 2400 }]);
    });

    test.each([
        ['a damaged PDF', createDataUri('%PDF-1.7 cut off'), '1', /This PDF is damaged/],
        ['a missing page', PDF_DOCUMENT.uri, '9', 'This PDF has only one page.'],
    ])('the form names %s', async (title, uri, pageNumber, expectedText) => {
        const { lead, project } = await createSite(server);
        await openPlans(lead, project, { pickedDocument: { ...PDF_DOCUMENT, uri } });

        await pressControl('Add a plan');
        await pressControl('Choose a file');
        await fillField('Page of the PDF', pageNumber);
        await pressControl('Add plan');

        await expectText(expectedText);
    });

    test('adding a plan offline says that it needs a connection', async () => {
        const { lead, project } = await createSite(server);
        const phone = await openPlans(lead, project);
        phone.setOnline(false);

        await pressControl('Add a plan');

        await expectText('You are offline. Adding a plan needs a connection.');
    });

    test('the plan list switches to another plan', async () => {
        const site = await createSiteWithPlan();
        await createPinnedDefect({ ...site, plan: await createPlan(site, 'Roof') }, 0.5);
        await openPlans(site.worker, site.project);

        await pressControl('All plans');
        await pressControl(/Roof/);

        await expectText('Hall 3 · 1 pin');
    });

    test('a lead renames a plan', async () => {
        const { lead, project, plan } = await createSiteWithPlan();
        await openPlans(lead, project);

        await pressControl('Plan options');
        await pressControl('Rename plan');
        await fillField('Name', 'Level 0');
        await pressControl('Save');

        expect(await waitForRecord(lead, '/plans', ({ name }) => name !== plan.name)).toMatchObject({
            name: 'Level 0',
        });
    });

    test('a lead removes a plan without pins', async () => {
        const { lead, project } = await createSiteWithPlan();
        const phone = await openPlans(lead, project);

        await pressControl('Plan options');
        await pressControl('Remove plan');
        await pressControl('Remove');

        await expectText('No plans yet');
        await phone.syncNow();
        expect(await lead.listRecords('/plans')).toEqual([]);
    });

    test('a plan with pins says how to free it for removal', async () => {
        const site = await createSiteWithPlan();
        await createPinnedDefect(site, 0.5);
        await openPlans(site.lead, site.project);

        await pressControl('Plan options');
        await pressControl('Remove plan');

        await expectText(/edit this defect and remove its pin/);
    });
});
