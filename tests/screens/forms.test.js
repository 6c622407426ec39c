import { createJpeg, createSite } from '@chalkline/server/test/support/fixtures';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import {
    expectNoText,
    expectText,
    fillField,
    launchApp,
    openProject,
    pressControl,
    restartApp,
    takePhotos,
} from '../support/app';
import { createSiteWithTemplate, signField, startForm, TEMPLATE_NAME, waitForSubmissions } from '../support/formSteps';
import { server } from '../support/server';
import { createSignaturePng } from '../support/SignaturePad';

const NOTES = { key: 'notes', label: 'Notes', type: 'text' };
const VOLUME = { key: 'volume', label: 'Volume', type: 'number', required: true };
const PHOTOS = { key: 'photos', label: 'Photos', type: 'photo' };
const SIGNATURE = { key: 'signature', label: 'Signature', type: 'signature', required: true };
const DRAFT_CARD_NAME = /^Draft: Daily site report/;

async function openNewForm(fields) {
    const site = await createSiteWithTemplate(fields);
    const phone = await launchApp(site.worker);
    await startForm();
    return { ...site, phone };
}

async function leaveDraft(notes) {
    await fillField('Notes', notes);
    await expectText('Hall 3 · Draft saved');
    await pressControl('Back');
    await expectNoText('Submit');
}

describe('filling', () => {
    test('an answer of each field type reaches the server', async () => {
        const { lead } = await openNewForm([
            NOTES,
            VOLUME,
            { key: 'secured', label: 'Site secured', type: 'checkbox' },
            { key: 'weather', label: 'Weather', type: 'select', options: ['Dry', 'Rain'] },
            { key: 'day', label: 'Day', type: 'date' },
            PHOTOS,
            SIGNATURE,
        ]);

        await fillField('Notes', 'Slab poured');
        await fillField('Volume *', '12,5');
        await pressControl('Site secured', 'checkbox');
        await pressControl('Rain', 'radio');
        await pressControl('Day: Choose a date');
        await pressControl('Done');
        await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Add a photo' })[0]));
        await takePhotos(1);
        await signField('Signature *');
        await pressControl('Submit');

        const [{ values }] = await waitForSubmissions(lead);
        expect(values).toEqual({
            notes: 'Slab poured',
            volume: 12.5,
            secured: true,
            weather: 'Rain',
            day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
            photos: [expect.any(String)],
            signature: expect.any(String),
        });
    });

    test("a select with many options uses the system's picker", async () => {
        const options = Array.from({ length: 12 }, (_, index) => `Level ${index}`);
        const { lead } = await openNewForm([{ key: 'level', label: 'Level', type: 'select', options }]);

        fireEvent.press((await screen.findAllByLabelText(/^Level/))[0]);
        await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'Level 7'));
        await pressControl('Submit');

        expect(await waitForSubmissions(lead)).toMatchObject([{ values: { level: 'Level 7' } }]);
    });

    test('a user with several projects must choose one', async () => {
        const { admin, lead, worker } = await createSiteWithTemplate([NOTES]);
        const harbour = await admin.createRecord('projects', {
            name: 'Harbour',
            status: 'active',
            leadId: lead.id,
            memberIds: [worker.id],
        });
        await launchApp(worker);
        await startForm();
        await pressControl('Submit');
        await expectText('Choose the project that this form is for.');

        await pressControl('Project: Choose a project');
        await pressControl(/Harbour/);
        await pressControl('Submit');

        expect(await waitForSubmissions(lead)).toMatchObject([{ projectId: harbour.id }]);
    });

    test('the progress counts 0 as an answer', async () => {
        await openNewForm([VOLUME, SIGNATURE]);
        await expectText('0 of 2 required fields');

        await fillField('Volume *', '0');

        await expectText('1 of 2 required fields');
    });

    test('a blocked submit scrolls to the first field with an error', async () => {
        await openNewForm([NOTES, VOLUME, SIGNATURE]);
        await fillField('Volume *', '1.2.3');
        const measureLayout = jest.spyOn(View.prototype, 'measureLayout').mockClear();

        await pressControl('Submit');

        await expectText('Sign before you submit.');
        const measuredView = screen
            .UNSAFE_getAllByType(View)
            .find(({ instance }) => instance === measureLayout.mock.contexts[0]);
        expect(within(measuredView).getByText('Enter a number such as 12.5.')).toBeOnTheScreen();
    });

    test('an empty pad is not taken as a signature', async () => {
        await openNewForm([SIGNATURE]);
        await pressControl('Signature *: Tap to sign');
        await pressControl('Draw a stroke');
        await pressControl('Clear');

        await pressControl('Done');

        await expectText('The box is still empty. Sign first.');
    });

    test('closing the pad asks first, and Cancel keeps the strokes', async () => {
        await openNewForm([SIGNATURE]);
        await pressControl('Signature *: Tap to sign');
        await pressControl('Draw a stroke');

        await pressControl('Close');
        await expectText('Discard this signature?');
        await pressControl('Cancel');
        await pressControl('Done');

        expect(await screen.findByRole('button', { name: 'Signature *: Signed' })).toBeOnTheScreen();
    });

    test('a submit that cannot be stored says so and keeps the answers', async () => {
        const { phone } = await openNewForm([NOTES]);
        await fillField('Notes', 'Slab poured');
        jest.spyOn(phone.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full'));

        await pressControl('Submit');

        await expectText(/Check that the phone has free storage/);
        expect(screen.getByDisplayValue('Slab poured')).toBeOnTheScreen();
        expect(phone.takeReportedErrors()).toHaveLength(1);
    });

    test("a form submitted offline waits in its project's list", async () => {
        const { worker } = await createSiteWithTemplate([NOTES]);
        const phone = await launchApp(worker);
        phone.setOnline(false);
        await openProject('Hall 3', 'Forms');
        await pressControl('Fill a form');
        await pressControl(`Start: ${TEMPLATE_NAME}`);

        await pressControl('Submit');
        await expectNoText('Submit');
        await pressControl('Back');

        await screen.findByRole('button', { name: 'All' });
        await expectText(/^Waiting to send/);
    });

    test('the empty Forms tab leads an admin to the templates', async () => {
        await launchApp((await createSite(server)).admin);

        await pressControl('Forms', 'tab');
        await pressControl('Set up templates');

        expect(await screen.findByRole('heading', { name: /^(Form t|T)emplates$/ })).toBeOnTheScreen();
    });
});

describe('drafts', () => {
    test('after a kill, the form returns with its text, photo and signature', async () => {
        const { phone, lead } = await openNewForm([NOTES]);
        await fillField('Notes', 'Slab poured');
        await pressControl('Add a photo');
        await takePhotos(1);
        await signField('Signature');

        await restartApp(phone);
        await pressControl('Submit');

        expect(await waitForSubmissions(lead)).toMatchObject([
            { values: { notes: 'Slab poured' }, photoKeys: [expect.any(String)], signatureKey: expect.any(String) },
        ]);
    });

    test('two drafts of one template survive a restart', async () => {
        const { phone } = await openNewForm([NOTES]);
        await leaveDraft('Morning');
        await startForm();
        await leaveDraft('Afternoon');

        await restartApp(phone);
        await pressControl('Forms', 'tab');

        expect(await screen.findAllByRole('button', { name: DRAFT_CARD_NAME })).toHaveLength(2);
        await pressControl(DRAFT_CARD_NAME);
        expect(await screen.findByDisplayValue('Morning')).toBeOnTheScreen();
    });

    test('a deleted draft leaves the list', async () => {
        await openNewForm([NOTES]);
        await leaveDraft('Morning');

        await pressControl('Delete draft');
        await pressControl('Delete');

        await expectNoText('Drafts');
    });

    test('a draft that cannot be stored is not shown as saved', async () => {
        const { phone } = await openNewForm([NOTES]);
        await fillField('Notes', 'Slab');
        await expectText(/Draft saved/);
        jest.spyOn(phone.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));

        await fillField('Notes', 'Slab poured');

        await expectNoText(/Draft saved/);
        expect(phone.takeReportedErrors()).toHaveLength(1);
    });

    test('a draft that outlives its submission cannot be submitted again', async () => {
        const { phone } = await openNewForm([NOTES]);
        phone.setOnline(false);
        await fillField('Notes', 'Slab poured');
        jest.spyOn(phone.getWorkspace().drafts, 'removeDraft').mockResolvedValue();
        await pressControl('Submit');
        await expectText('Form submitted');

        await restartApp(phone);

        await expectText('Already submitted');
        expect(phone.listUnsentChanges()).toHaveLength(1);
    });

    test('a draft is submitted against its own version after the admin adds a required field', async () => {
        const { phone, admin, lead, template } = await openNewForm([SIGNATURE]);
        await signField('Signature *');
        await admin.updateRecord('templates', template.id, { fields: [VOLUME, SIGNATURE] });
        await phone.syncNow();

        await restartApp(phone);
        await expectText(/The template has changed since you started/);
        await pressControl('Submit');

        expect(await waitForSubmissions(lead)).toMatchObject([{ templateVersion: 1, fields: [SIGNATURE] }]);
    });

    test('a rejected form is copied onto the current version, and must be signed again', async () => {
        const { admin, lead, worker, project, template } = await createSiteWithTemplate([NOTES, PHOTOS, SIGNATURE]);
        const photoKey = (await worker.uploadFile(await createJpeg())).storageKey;
        const signatureKey = (await worker.uploadFile(await createSignaturePng())).storageKey;
        const { id } = await worker.createRecord('submissions', {
            templateId: template.id,
            templateVersion: 1,
            projectId: project.id,
            values: { notes: 'Slab poured', photos: [photoKey], signature: signatureKey },
        });
        await lead.updateRecord('submissions', id, { status: 'rejected', reviewComment: 'The volume is missing.' });
        await admin.updateRecord('templates', template.id, { fields: [NOTES, VOLUME, PHOTOS, SIGNATURE] });
        await launchApp(worker);

        await pressControl('Forms', 'tab');
        await pressControl('My submissions', 'tab');
        await pressControl(new RegExp(`^${TEMPLATE_NAME}`));
        await pressControl('Copy into a new draft');
        await fillField('Volume *', '8');
        await signField('Signature *');
        await pressControl('Submit');

        expect(await waitForSubmissions(lead)).toMatchObject([
            { templateVersion: 2, values: { notes: 'Slab poured', volume: 8, photos: [photoKey] } },
        ]);
    });
});
