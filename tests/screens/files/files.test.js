import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { buildNotePayload, createDefect, createPhoto, createSite } from '@chalkline/server/test/support/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Text } from 'react-native';
import {
    expectNoText,
    expectText,
    fillField,
    launchApp,
    openDeepLink,
    pressControl,
    takePhotos,
} from '../../support/app';
import { server } from '../../support/server';
import { createDataUri, demoPhotoUris } from '../../support/testMedia';
import { buildErrorResponse, interceptRoute, stallRequest } from '../../sync/support/faults';
import { countRequests, listItems, listServerFileNames } from '../../sync/support/inspection';
import { addDocument, addNote, PDF_TEXT } from './fileSteps';

let admin, lead, worker, project;

beforeEach(async () => {
    ({ admin, lead, worker, project } = await createSite(server));
});

async function openFiles(user = worker) {
    const phone = await launchApp(user);
    await openDeepLink(`projects/${project.id}?section=files`);
    return phone;
}

async function createDocument(user, name = 'Report.pdf') {
    const { storageKey } = await user.uploadFile(Buffer.from(PDF_TEXT));
    return user.createRecord('fileItems', { projectId: project.id, kind: 'document', name, storageKey });
}

const createNote = (values) => worker.createRecord('fileItems', buildNotePayload(project, values));

function expectServerFiles(expected) {
    return waitFor(async () => expect(await lead.listRecords('/file-items')).toMatchObject(expected));
}

async function chooseAction(fileName, actionName) {
    await pressControl(fileName);
    await pressControl('More actions');
    await pressControl(actionName);
}

describe('adding', () => {
    test('sends each photo from the camera', async () => {
        await openFiles();

        await pressControl('Add');
        await pressControl(/^Take photos/);
        await takePhotos(2);

        await expectServerFiles([{ kind: 'photo' }, { kind: 'photo' }]);
    });

    test('keeps the other gallery photos when one cannot be converted', async () => {
        const phone = await openFiles();
        phone.deviceState.setState({ galleryUris: [createDataUri('Not an image'), ...demoPhotoUris] });

        await pressControl('Add');
        await pressControl(/^Choose from gallery/);

        await expectText('A photo could not be added. Your other photos are kept.');
        await expectServerFiles([{ kind: 'photo' }, { kind: 'photo' }]);
    });

    test('names an untitled note after its first line', async () => {
        await openFiles();

        await addNote({ text: 'East gate\nLocked after 16:00.' });

        await expectServerFiles([{ name: 'East gate' }]);
    });

    test.each([
        ['over 50 MB', { sizeBytes: MAX_FILE_BYTES + 1 }, 'This is too large. The limit is 50 MB.'],
        ['without content', { uri: createDataUri(''), sizeBytes: 0 }, 'The file is empty.'],
    ])('refuses a document %s before it is queued', async (_title, document, message) => {
        const phone = await openFiles();

        await addDocument(phone, document);

        await expectText(message);
        expect([listItems(phone).length, countRequests(phone, 'POST /files')]).toEqual([0, 0]);
    });

    test('shows the progress of an upload', async () => {
        const phone = await openFiles();
        interceptRoute(phone, 'POST /files', (request) => {
            request.config.onUploadProgress({ progress: 0.4 });
            return stallRequest(request);
        });

        await addDocument(phone);

        await expectText('40 %');
    });

    test('sends a failed upload after Retry', async () => {
        const phone = await openFiles();
        interceptRoute(phone, 'POST /files', ({ position, send }) =>
            position === 1 ? buildErrorResponse(403, 'forbidden') : send(),
        );
        await addDocument(phone);
        await expectText('1 file was not sent.');

        await pressControl('Retry');

        await expectServerFiles([{ name: 'Report.pdf' }]);
    });
});

describe('the list', () => {
    test.each([
        ["a search in a note's text", () => fillField('Search names and notes', 'GERUST')],
        ['the filter by kind', () => pressControl('Notes')],
    ])('is narrowed by %s', async (_title, applyFilter) => {
        await createDocument(lead);
        await createNote({ noteText: 'Gerüst geprüft' });
        await openFiles();
        await expectText('Report.pdf');

        await applyFilter();

        await expectNoText('Report.pdf');
        await expectText('Scaffold handover');
    });
});

describe('a document', () => {
    test('opens offline after it was opened once', async () => {
        await createDocument(lead);
        const phone = await openFiles();
        await pressControl('Report.pdf');
        await pressControl('Open');
        await waitFor(() => expect(phone.deviceState.getState().openedFiles).toHaveLength(1));
        phone.setOnline(false);

        await pressControl('Open');

        await waitFor(() =>
            expect(String(Buffer.from(phone.deviceState.getState().openedFiles[1].bytes))).toBe(PDF_TEXT),
        );
    });

    test('opens inside the app where the phone can embed it', async () => {
        await createDocument(lead);
        const phone = await openFiles();
        Object.assign(phone.runtime.services.fileViewer, {
            canEmbedFile: () => true,
            DocumentView: ({ uri }) => createElement(Text, null, uri),
        });

        await pressControl('Report.pdf');
        await pressControl('Open');

        await expectText(/^file:.*\.pdf$/);
    });

    test('shows the progress of its download', async () => {
        const { storageKey } = await createDocument(lead);
        const phone = await openFiles();
        interceptRoute(phone, `GET /files/${storageKey}`, (request) => {
            request.config.onDownloadProgress({ progress: 0.25 });
            return stallRequest(request);
        });

        await pressControl('Report.pdf');
        // pressControl would wait for the end of the stalled download.
        fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

        await expectText('Downloading 25 %');
    });

    test.each(['Prüfbericht Straße #3 100%.pdf', 'План.pdf'])('is listed and shared as %s', async (name) => {
        const phone = await openFiles();
        await addDocument(phone, { name });
        await expectServerFiles([{ name }]);

        await pressControl(name);
        await pressControl('Share');

        await waitFor(() => expect(phone.deviceState.getState().sharedItems).toMatchObject([{ name }]));
    });

    test('keeps its extension when it is renamed', async () => {
        await createDocument(worker);
        await openFiles();

        await chooseAction('Report.pdf', 'Rename');
        await fillField('Name', 'Pour 2.1');
        await pressControl('Save');

        await expectServerFiles([{ name: 'Pour 2.1.pdf' }]);
    });
});

describe('an edited note', () => {
    async function editText() {
        await pressControl('Scaffold handover');
        await pressControl('Edit');
        await fillField('Text', 'Toe board added.');
    }

    test('reaches the server', async () => {
        const { id } = await createNote();
        await openFiles();

        await editText();
        await pressControl('Save');

        await expectServerFiles([{ id, noteText: 'Toe board added.' }]);
    });

    test('becomes a new note when the lead deletes it meanwhile', async () => {
        const { id } = await createNote();
        const phone = await openFiles();
        await editText();

        await lead.submitDelete('fileItems', id);
        await phone.syncNow();
        await pressControl('Save');

        await expectServerFiles([{ name: 'Scaffold handover', noteText: 'Toe board added.' }]);
    });
});

describe('deleting', () => {
    test('removes a sent file from the server', async () => {
        await createPhoto(worker, project);
        const phone = await openFiles();

        await chooseAction('Photo.jpg', 'Delete');
        await expectText('Delete this file?');
        await pressControl('Delete');

        await expectText('No files yet');
        await phone.waitUntilIdle();
        expect(await listServerFileNames(lead)).toEqual([]);
    });

    test('cancels the upload of an unsent file', async () => {
        const phone = await openFiles();
        phone.setOnline(false);
        await addDocument(phone);

        await chooseAction('Report.pdf · Waiting', 'Delete');
        await expectText('Delete this file?');
        await pressControl('Delete');

        await expectText('No files yet');
        expect(listItems(phone)).toEqual([]);
    });

    test("is refused for a defect's photo", async () => {
        await createDefect(worker, project);
        await openFiles();

        await chooseAction('Photo.jpg', 'Delete');

        await expectText('A defect uses this photo, so it cannot be deleted.');
    });
});

test("an admin makes a photo the project's cover", async () => {
    const photo = await createPhoto(worker, project);
    await openFiles(admin);

    await chooseAction('Photo.jpg', 'Use as project cover');

    await waitFor(async () => expect(await admin.listRecords('/projects')).toMatchObject([{ coverPhotoId: photo.id }]));
});
