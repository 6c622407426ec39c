import { randomUUID } from 'node:crypto';
import { OPEN_FORM_DRAFT_NAME } from '@chalkline/mobile/src/hooks/useDraftForm';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, launchApp, pressControl, restartApp, takePhotos } from '../../support/app';
import { createSiteWithTemplate, startForm, waitForSubmissions } from '../../support/formSteps';
import { demoPhotoUris } from '../../support/testMedia';
import { fillRequiredFields, listQueuedWrites, openNewDefect, TITLE, waitForDefects } from './formSteps';

const findPhoto = (name) => screen.findByRole('button', { name });

/** Restarts the app into the NewDefect route with `params`, as another screen would open it. */
async function reopenForm(phone, params) {
    await phone.getWorkspace().drafts.saveDraft(OPEN_FORM_DRAFT_NAME, { name: 'NewDefect', params });
    await restartApp(phone);
}

/** Opens the gallery from the camera, and restarts the app before the picker returns its two photos. */
async function killBehindPicker(phone) {
    const pickerSpy = jest
        .spyOn(phone.runtime.services.photos, 'pickFromGallery')
        .mockReturnValue(new Promise(() => {}));
    // pressControl would wait for the picker's result.
    fireEvent.press(await screen.findByRole('button', { name: 'Choose from gallery' }));
    await waitFor(() => expect(pickerSpy).toHaveBeenCalled());
    phone.deviceState.setState({ interruptedPickUris: demoPhotoUris });
    await restartApp(phone);
}

test('after a kill, the form returns with its text and photos', async () => {
    const { phone, lead } = await openNewDefect();
    await fillRequiredFields(2);

    await restartApp(phone);

    await expectText('This is your unsaved draft.');
    await pressControl('Save');
    expect(await waitForDefects(lead, 1)).toMatchObject([
        { title: TITLE, photoIds: [expect.any(String), expect.any(String)] },
    ]);
});

test('a pick that Android interrupted joins the photos of the draft', async () => {
    const { phone } = await openNewDefect();
    await fillRequiredFields();
    await pressControl('Add a photo');

    await killBehindPicker(phone);

    expect(await findPhoto('Photo 3 of 3')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
});

test('a form that was still empty returns with the pick that Android interrupted', async () => {
    const { phone } = await openNewDefect();
    await pressControl('Add a photo');

    await killBehindPicker(phone);

    expect(await findPhoto('Photo 2 of 2')).toBeOnTheScreen();
});

test('an interrupted pick returns to the photo field that opened the gallery', async () => {
    const { lead, worker } = await createSiteWithTemplate([
        { key: 'before', label: 'Before', type: 'photo' },
        { key: 'after', label: 'After', type: 'photo' },
    ]);
    const phone = await launchApp(worker);
    await startForm();
    fireEvent.press((await screen.findAllByRole('button', { name: 'Add a photo' }))[1]);

    await killBehindPicker(phone);

    await findPhoto('Photo 2 of 2');
    await pressControl('Submit');
    const [submission] = await waitForSubmissions(lead);
    expect(submission.values.after).toHaveLength(2);
});

test('the repeated values of a walk survive a kill behind the picker', async () => {
    const { phone } = await openNewDefect();
    await fillRequiredFields();
    await pressControl(/Add a location/);
    await pressControl('Washroom');
    await pressControl('Save and next');

    await killBehindPicker(phone);

    await expectText('2 of 10');
    await pressControl('Next');
    await expectText('Washroom');
});

test('the count of a walk survives a kill', async () => {
    const { phone } = await openNewDefect();
    await fillRequiredFields();
    await pressControl('Save and next');
    await takePhotos(1);
    await pressControl('Grout missing');

    await restartApp(phone);
    await pressControl('Save and next');

    await expectText('Hall 3 · 2 saved on this walk');
});

test('discarding a restored draft empties the form', async () => {
    const { phone } = await openNewDefect();
    await fillRequiredFields();
    await restartApp(phone);

    await pressControl('Discard');
    await expectText('Discard this draft?');
    await pressControl('Discard');

    await expectNoText('This is your unsaved draft.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
});

test('a pin from the route joins an existing draft', async () => {
    const { phone, project } = await openNewDefect();
    const pin = { planId: randomUUID(), x: 0.25, y: 0.75 };
    phone.setOnline(false);
    await fillRequiredFields();

    await reopenForm(phone, { projectId: project.id, pin });
    await pressControl('Save');

    await expectText('Defect saved');
    expect(listQueuedWrites(phone).at(-1).payload).toMatchObject({ title: TITLE, pin });
});

test('a photo from the route joins an existing draft once', async () => {
    const { phone, project } = await openNewDefect();
    await fillRequiredFields();
    const photo = { ...(await phone.getWorkspace().unsentMedia.importPhoto(demoPhotoUris[1])), id: randomUUID() };

    await reopenForm(phone, { projectId: project.id, photos: [photo] });
    await pressControl('Photo 2 of 2');
    await pressControl(/Remove/);
    await restartApp(phone);

    expect(await findPhoto('Photo 1 of 1')).toBeOnTheScreen();
});
