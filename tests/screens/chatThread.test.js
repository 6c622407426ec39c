import { MessageBubble } from '@chalkline/mobile/src/screens/chat/MessageBubble';
import { createMessage } from '@chalkline/server/test/support/chatFixtures';
import { createJpeg, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';
import { createDataUri } from '../support/testMedia';
import { buildErrorResponse, interceptRoute, stallRequest } from '../sync/support/faults';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@chalkline/mobile/src/screens/chat/MessageBubble', () => ({
    MessageBubble: jest.fn(jest.requireActual('@chalkline/mobile/src/screens/chat/MessageBubble').MessageBubble),
}));

const DOCUMENT = { uri: createDataUri('Concrete log'), name: 'Log.txt', mimeType: 'text/plain', sizeBytes: 12 };

let site;

beforeEach(async () => {
    site = await createSite(server);
});

/** Posts one message as the lead for each of `texts`, and returns the records. */
async function postMessages(texts) {
    const messages = [];
    for (const text of texts) {
        messages.push(await createMessage(site.lead, site.project.id, { text }));
    }
    return messages;
}

function postLongThread() {
    return postMessages(Array.from({ length: 100 }, (_, index) => `Delivery ${index + 1}`));
}

async function launchThreadWithPhoto(caption) {
    const { storageKey } = await site.lead.uploadFile(await createJpeg());
    await createMessage(site.lead, site.project.id, { text: caption, attachment: { kind: 'photo', storageKey } });
    const { files, disk } = await launchThread();
    // The test phone cannot import from its own file URIs.
    jest.spyOn(files, 'getUri').mockImplementation(async (path) => createDataUri(disk.get(path)));
}

async function launchThread() {
    const phone = await launchApp(site.worker, { deviceState: { pickedDocument: DOCUMENT } });
    await openDeepLink(`chat/${site.project.id}`);
    await screen.findByLabelText('Message');
    return phone;
}

async function pressMenuOption(messageText, optionName) {
    fireEvent(await screen.findByText(messageText), 'longPress');
    await pressControl(optionName);
}

async function sendDocument() {
    await pressControl('Attach');
    await pressControl(/Document/);
    await pressControl('Send');
}

function waitForRecord(path) {
    return waitUntil(async () => (await site.worker.listRecords(path))[0]);
}

describe('reading', () => {
    test('marks a long thread as read only as far as it was shown', async () => {
        const messages = await postLongThread();

        await launchThread();

        await expectText('Delivery 1');
        const { lastReadAt } = await waitForRecord('/channel-states');
        expect(messages.slice(0, 10).map(({ sentAt }) => sentAt)).toContain(lastReadAt);
    });

    test('a thread that was just read opens without the unread marker', async () => {
        await postMessages(['First']);
        const phone = await launchThread();
        await waitForRecord('/channel-states');
        await postMessages(['Second']);
        await expectText('Second');
        await pressControl('Back');
        await expectNoText('Second');
        await act(phone.syncNow);

        await openDeepLink(`chat/${site.project.id}`);

        await expectText('Second');
        expect(screen.queryByRole('heading', { name: 'New messages' })).toBeNull();
    });

    test('"Jump to latest" shows the end of a long unread thread', async () => {
        await postLongThread();
        await launchThread();

        await pressControl('Jump to latest');

        await expectText('Delivery 100');
    });

    test('a search hit opens in the thread, among its neighbors', async () => {
        await postLongThread();
        await launchThread();

        await pressControl('Search this chat');
        await fillField('Word or file name', '77');
        await pressControl(/Delivery 77/);

        await expectText('Delivery 78');
    });

    test('an incoming message re-renders no unrelated row', async () => {
        await postMessages(['First', 'Second', 'Third']);
        const phone = await launchThread();
        await waitForRecord('/channel-states');
        MessageBubble.mockClear();

        await postMessages(['Fourth']);
        await expectText('Fourth');
        await act(phone.waitUntilIdle);

        // The third row passes its avatar on to the fourth.
        expect(MessageBubble.mock.calls.map(([{ message }]) => message.text)).toEqual(['Third', 'Fourth']);
    });

    test('messages that arrive while reading share one read mark', async () => {
        await postMessages(['First']);
        const phone = await launchThread();
        await waitForRecord('/channel-states');
        const enqueueWrites = jest.spyOn(phone.getWorkspace().outbox, 'enqueueWrites');

        await postMessages(['Second']);
        await expectText('Second');
        const [lastMessage] = await postMessages(['Third']);
        await expectText('Third');
        await pressControl('Back');

        await waitUntil(() => enqueueWrites.mock.calls.length > 0);
        expect(enqueueWrites.mock.calls.flat(2)).toMatchObject([{ payload: { lastReadAt: lastMessage.sentAt } }]);
    });

    test('a link opens in the browser', async () => {
        await postMessages(['Forecast: www.example.com/kiel.']);
        Linking.openURL.mockResolvedValueOnce();
        await launchThread();

        await pressControl('www.example.com/kiel', 'link');

        expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/kiel');
    });

    test('the header mutes the channel', async () => {
        await launchThread();

        await pressControl('Mute this chat');

        await expectText('2 members · Muted');
        expect(await waitForRecord('/channel-states')).toMatchObject({ muted: true });
    });
});

describe('the composer', () => {
    test('keeps its draft when the app is killed', async () => {
        const phone = await launchThread();
        await fillField('Message', 'The crane is');

        await restartApp(phone);
        await openDeepLink(`chat/${site.project.id}`);

        expect(await screen.findByDisplayValue('The crane is')).toBeOnTheScreen();
    });

    test('keeps the text when it cannot be queued', async () => {
        const phone = await launchThread();
        await fillField('Message', 'Gate is open');
        jest.spyOn(phone.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('The disk is full'));

        await pressControl('Send');

        expect(await screen.findByDisplayValue('Gate is open')).toBeOnTheScreen();
        expect(phone.takeReportedErrors()).toHaveLength(1);
    });

    test('does not send more than 4,000 characters', async () => {
        await launchThread();

        await fillField('Message', 'a'.repeat(4001));

        await expectText('Too long · 4,001 of 4,000 characters');
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });
});

test('a document shows its name, size and upload progress', async () => {
    interceptRoute(await launchThread(), 'POST /files', stallRequest);

    await sendDocument();

    await expectText('TXT · 1 KB');
    await expectText('Log.txt');
    expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
});

describe('a failed message', () => {
    let phone;

    beforeEach(async () => {
        phone = await launchThread();
        interceptRoute(phone, 'POST /files', ({ position, send }) =>
            position === 1 ? buildErrorResponse(403, 'forbidden') : send(),
        );
        await sendDocument();
    });

    test('is sent by Retry', async () => {
        await pressControl('Retry');

        expect(await waitForRecord('/messages')).toMatchObject({ attachment: { name: 'Log.txt' } });
    });

    test('is removed by Discard after a question', async () => {
        await pressControl('Discard');
        await expectText('Discard this message?');
        await pressControl('Discard');

        await expectText('No messages yet');
        expect(phone.getWorkspace().outbox.listItems()).toEqual([]);
    });
});

describe('the message menu', () => {
    test('copies the text', async () => {
        await postMessages(['Gate code 4711']);
        await launchThread();

        await pressMenuOption('Gate code 4711', /Copy text/);

        expect(setStringAsync).toHaveBeenCalledWith('Gate code 4711');
    });

    test('deletes an own message for everyone', async () => {
        await launchThread();
        await fillField('Message', 'Wrong chat');
        await pressControl('Send');
        await screen.findByLabelText(/ · Sent$/);

        await pressMenuOption('Wrong chat', /Delete/);
        await pressControl('Delete');

        await expectNoText('Wrong chat');
        await waitUntil(async () => (await site.lead.listRecords('/messages')).length === 0);
    });

    test("turns a colleague's photo into a defect", async () => {
        await launchThreadWithPhoto('Column C4');

        await pressMenuOption('Column C4', /Record as a defect/);
        await fillField('Title', 'Exposed rebar');
        await pressControl('Save');

        expect(await waitForRecord('/defects')).toMatchObject({
            title: 'Exposed rebar',
            photoIds: [expect.any(String)],
        });
    });

    test("saves a colleague's photo as a project file", async () => {
        await launchThreadWithPhoto('Column C4');

        await pressMenuOption('Column C4', /Save to project files/);

        expect(await waitForRecord('/file-items')).toMatchObject({ kind: 'photo', createdBy: site.worker.id });
    });
});
