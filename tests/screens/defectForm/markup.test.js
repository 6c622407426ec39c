import { createDefect, createPhoto, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl } from '../../support/app';
import { server } from '../../support/server';
import { failNextOutboxWrite, fillRequiredFields, openNewDefect, waitForDefects } from './formSteps';

const TOP_LEFT = [0, 0];
const BOTTOM_RIGHT = [1, 1];
const DIAGONAL_ARROW = { type: 'arrow', color: 'red', points: [TOP_LEFT, BOTTOM_RIGHT] };
const DOT = { type: 'pen', color: 'green', points: [[0.5, 0.5]] };

async function fireCanvasGesture(events) {
    await act(async () => fireGestureHandler(getByGestureTestId('markup'), events));
}

/** Drags from the top left corner of the photo to beyond its bottom right corner. */
function dragDiagonally() {
    return fireCanvasGesture([
        { state: State.BEGAN, x: 0, y: 0 },
        { state: State.ACTIVE, x: 0, y: 0 },
        { state: State.ACTIVE, x: 5000, y: 5000 },
    ]);
}

/** Opens the viewer, as the user with `role`, on a defect photo that the lead took. */
async function openSavedPhoto({ role = 'lead', annotations = [], isOnline = true } = {}) {
    const site = await createSite(server);
    const photo = await createPhoto(site.lead, site.project, { name: 'Wall.jpg', annotations });
    const defect = await createDefect(site.lead, site.project, { photoIds: [photo.id] });
    const phone = await launchApp(site[role]);
    await openDeepLink(`defects/${defect.id}`);
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    phone.setOnline(isOnline);
    await pressControl('Photo 1 of 1');
    return { ...site, phone };
}

/** Presses Done and returns the photo's annotations on the server. */
async function saveMarkup({ phone, lead }) {
    await pressControl('Done');
    await expectNoText('Mark the photo');
    await phone.syncNow();
    return (await lead.listRecords('/file-items'))[0].annotations;
}

test('markup drawn in the form is saved beside the photo', async () => {
    const { lead } = await openNewDefect();
    await fillRequiredFields();
    await pressControl('Photo 1 of 1');
    await pressControl(/Mark up/);

    await dragDiagonally();
    await pressControl('Yellow', 'radio');
    await pressControl('Text', 'radio');
    await fireCanvasGesture([{ x: 0, y: 0 }]);
    await fillField('Text on the photo', 'Replace');
    await pressControl('Add text');
    await pressControl('Done');
    await pressControl('Save');

    await waitForDefects(lead, 1);
    expect(await lead.listRecords('/file-items')).toMatchObject([
        { annotations: [DIAGONAL_ARROW, { type: 'text', color: 'yellow', points: [TOP_LEFT], text: 'Replace' }] },
    ]);
});

test('undo in the viewer removes the last saved annotation', async () => {
    const site = await openSavedPhoto({ annotations: [DOT, DIAGONAL_ARROW] });
    await pressControl('Mark up');

    await pressControl('Undo');

    expect(await saveMarkup(site)).toEqual([DOT]);
});

test('a second edit in the viewer starts from the saved markup', async () => {
    const site = await openSavedPhoto();
    await pressControl('Mark up');
    await dragDiagonally();
    await saveMarkup(site);

    await pressControl('Mark up');
    await dragDiagonally();

    expect(await saveMarkup(site)).toEqual([DIAGONAL_ARROW, DIAGONAL_ARROW]);
});

test('closing with unsaved markup asks first', async () => {
    await openSavedPhoto();
    await pressControl('Mark up');
    await dragDiagonally();

    await pressControl('Close');

    await expectText('Discard your changes?');
});

test('a failed save keeps the drawing', async () => {
    const site = await openSavedPhoto();
    await pressControl('Mark up');
    await dragDiagonally();
    failNextOutboxWrite(site.phone);

    await pressControl('Done');

    await expectText(/Check that the phone has free storage/);
    expect(site.phone.takeReportedErrors()).toHaveLength(1);
    expect(await saveMarkup(site)).toEqual([DIAGONAL_ARROW]);
});

test('a photo with 50 annotations says that it is full', async () => {
    await openSavedPhoto({ annotations: Array(49).fill(DOT) });
    await pressControl('Mark up');

    await dragDiagonally();

    await expectText('This photo is full. Undo a mark to add another.');
});

test("a worker can share a colleague's photo but not mark it up", async () => {
    const { phone } = await openSavedPhoto({ role: 'worker' });

    await pressControl('Share');

    const sharedItem = await waitUntil(() => phone.deviceState.getState().sharedItems[0]);
    expect(sharedItem).toMatchObject({ name: 'Wall.jpg', mimeType: 'image/jpeg' });
    expect(screen.queryByRole('button', { name: 'Mark up' })).toBeNull();
});

test('offline, the viewer says that the full-size photo is still to load', async () => {
    await openSavedPhoto({ isOnline: false });

    await expectText('The full-size photo loads when you have a connection.');
});
