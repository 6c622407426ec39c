import { createMessage } from '@chalkline/server/test/support/chatFixtures';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { expectNoText, expectText, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CLIP_BYTES_PER_SECOND = 8000;

let site;
let phone;

beforeEach(async () => {
    site = await createSite(server);
});

async function openThread() {
    await openDeepLink(`chat/${site.project.id}`);
    await screen.findByRole('button', { name: /^(Record a|Send) voice message$/ });
}

async function launchThread() {
    phone = await launchApp(site.worker);
    await openThread();
}

function setDeviceState(state) {
    return act(async () => phone.deviceState.setState(state));
}

// fireGestureHandler ends a gesture in the same tick, so it cannot hold one.
function fireHoldEvent(name, ...parameters) {
    return act(async () => getByGestureTestId('record').handlers[name](...parameters));
}

async function recordOneMinute() {
    await screen.findByRole('timer', { name: /^Recording/ });
    await setDeviceState({ recordingOffsetMs: 60_000 });
}

async function recordByHolding() {
    await launchThread();
    await fireHoldEvent('onStart');
    await recordOneMinute();
}

async function recordByTapping() {
    await launchThread();
    await pressControl('Record a voice message');
    await recordOneMinute();
}

async function waitForSentClip() {
    return (await waitUntil(async () => (await site.lead.listRecords('/messages'))[0])).attachment;
}

async function expectNoMessage() {
    await phone.waitUntilIdle();
    expect(await site.lead.listRecords('/messages')).toEqual([]);
}

/** Checks that a stopped clip waits in the composer, then sends and returns it. */
async function sendKeptClip() {
    await screen.findByRole('button', { name: 'Play voice message' });
    await expectNoMessage();
    await pressControl('Send voice message');
    return waitForSentClip();
}

test('the screen stays awake from the start of a recording', async () => {
    useKeepAwake.mockClear();
    await launchThread();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressControl('Record a voice message');

    await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

describe('holding the microphone', () => {
    test('sends the clip on release, with its duration and waveform', async () => {
        await recordByHolding();

        await fireHoldEvent('onEnd', {}, true);

        const clip = await waitForSentClip();
        expect(clip.durationS).toBeGreaterThanOrEqual(60);
        expect(clip.levels).toHaveLength(64);
    });

    test('sends nothing after a slide to the left', async () => {
        await recordByHolding();

        await fireHoldEvent('onUpdate', { translationX: -120, translationY: 0 });
        await fireHoldEvent('onEnd', {}, true);

        await expectNoText('Slide to cancel');
        await expectNoMessage();
    });

    test('records on after a slide up and a release', async () => {
        await recordByHolding();

        await fireHoldEvent('onUpdate', { translationX: 0, translationY: -80 });
        await fireHoldEvent('onEnd', {}, true);

        await pressControl('Stop recording');
        expect((await sendKeptClip()).kind).toBe('voice');
    });

    test('keeps the clip when the system cancels the touch', async () => {
        await recordByHolding();

        await fireHoldEvent('onEnd', {}, false);

        expect((await sendKeptClip()).kind).toBe('voice');
    });
});

describe('a recording that a tap started', () => {
    test('stops at 5 minutes and is kept', async () => {
        await recordByTapping();

        await setDeviceState({ recordingOffsetMs: 300_000 });

        expect((await sendKeptClip()).durationS).toBe(300);
    });

    test('is kept after an interruption', async () => {
        await recordByTapping();

        await setDeviceState({ isRecordingInterrupted: true });

        expect((await sendKeptClip()).kind).toBe('voice');
    });

    test('is kept when the app goes to the background and is killed there', async () => {
        await recordByTapping();

        await setDeviceState({ isForeground: false });
        await waitUntil(() => phone.getWorkspace().drafts.loadDraft(`voice/${site.project.id}`));
        await restartApp(phone);
        await openThread();

        expect((await sendKeptClip()).kind).toBe('voice');
    });

    test('is kept when the user leaves the chat', async () => {
        await recordByTapping();

        await pressControl('Back');
        await screen.findByRole('tab', { name: 'Chat' });
        await openThread();

        expect((await sendKeptClip()).kind).toBe('voice');
    });

    test('is kept when its message cannot be queued', async () => {
        await recordByTapping();
        jest.spyOn(phone.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('The storage is full'));

        await pressControl('Send voice message');

        expect((await sendKeptClip()).kind).toBe('voice');
        expect(phone.takeReportedErrors()).toHaveLength(1);
    });

    test('can be deleted', async () => {
        await recordByTapping();

        await pressControl('Delete recording');

        await screen.findByRole('button', { name: 'Record a voice message' });
        await expectNoMessage();
    });
});

test('a denied microphone links to the settings', async () => {
    await launchThread();
    await setDeviceState({ hasMicrophonePermission: false });

    await pressControl('Record a voice message');
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('playback', () => {
    async function postClip(durationS) {
        const { storageKey } = await site.lead.uploadFile(Buffer.alloc(durationS * CLIP_BYTES_PER_SECOND));
        await createMessage(site.lead, site.project.id, {
            text: '',
            attachment: { kind: 'voice', storageKey, durationS },
        });
    }

    function expectButtons(expectedVerbs) {
        return waitFor(() => {
            const buttons = screen.getAllByRole('button', { name: /^(Play|Pause) voice message$/, busy: false });
            expect(buttons.map(({ props }) => props.accessibilityLabel.split(' ')[0])).toEqual(expectedVerbs);
        });
    }

    test('of a second clip stops the first', async () => {
        await postClip(200);
        await postClip(200);
        await launchThread();
        await pressControl('Play voice message');
        await expectButtons(['Play', 'Pause']);

        await pressControl('Play voice message');

        await expectButtons(['Pause', 'Play']);
    });

    test('returns to the start after a seek to the end', async () => {
        await postClip(100);
        await launchThread();
        await pressControl('Play voice message');
        await pressControl('Pause voice message');

        for (let stepCount = 0; stepCount < 20; stepCount++) {
            fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
        }
        expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '1:40 of 1:40' });
        await pressControl('Play voice message');

        expect(await screen.findByRole('slider', { value: { text: '0:00 of 1:40' } })).toBeOnTheScreen();
    });

    test('says why a clip that was never downloaded does not play offline', async () => {
        await postClip(5);
        await launchThread();
        await setDeviceState({ isOnline: false });

        await pressControl('Play voice message');

        await expectText(/not on your phone yet/);
    });
});
