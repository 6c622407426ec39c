import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

/** Presses the microphone until it records. Returns `moveFinger(x, y)`, relative to that point. */
async function holdMicrophone(app) {
    const { x, y, width, height } = await app.findControl(app.t('voice.record')).boundingBox();
    const moveFinger = (offsetX, offsetY) =>
        app.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
    await moveFinger(0, 0);
    await app.page.mouse.down();
    await app.expectText(app.t('voice.slideToCancel'));
    return moveFinger;
}

async function capturePlayback(app) {
    const slider = app.findControl(app.t('voice.position'), 'slider');
    await app.setOffline(true);
    await app.pressControl(app.t('voice.play'));
    await app.capture('voice-not-downloaded');
    await app.pressText(app.t('voice.notDownloaded'));
    await app.setOffline(false);

    const heldRoutes = [];
    await app.page.route('**/files/*', (route) => heldRoutes.push(route));
    await app.pressControl(app.t('voice.play'));
    await app.capture('voice-loading');
    await Promise.all(heldRoutes.map((route) => route.continue()));
    await app.page.unroute('**/files/*');

    await app.findControl(app.t('voice.pause')).waitFor();
    await slider.click({ position: { x: 45, y: 24 } });
    await app.capture('voice-playing');
}

async function captureRecording(app) {
    const moveFinger = await holdMicrophone(app);
    await app.capture('voice-holding');
    await moveFinger(-55, 0);
    await app.capture('voice-cancelling');
    await moveFinger(-140, 0);
    await app.page.mouse.up();
    await app.findText(app.t('voice.slideToCancel')).waitFor({ state: 'hidden' });

    await holdMicrophone(app);
    await app.setDeviceState({ recordingOffsetMs: 23_000 });
    await app.page.waitForTimeout(2000);
    await app.page.mouse.up();
    await app.capture('voice-waiting');

    await holdMicrophone(app);
    await moveFinger(0, -100);
    await app.page.mouse.up();
    await app.page.waitForTimeout(1500);
    await app.capture('voice-locked');
    await app.setDeviceState({ recordingOffsetMs: 300_000 });
    await app.capture('voice-limit');
    await app.findText(app.t('voice.limitReached', { minutes: 5 })).waitFor({ state: 'hidden' });
    await app.pressControl(app.t('voice.discard'));
}

async function captureRefusals(app) {
    await app.setDeviceState({ hasMicrophonePermission: false });
    await app.pressControl(app.t('voice.record'));
    await app.capture('voice-denied');
    await app.pressControl(app.t('common.cancel'));
    await app.setDeviceState({ hasMicrophonePermission: true, recordingOffsetMs: 0, isRecordingInterrupted: true });
    await app.pressControl(app.t('voice.record'));
    await app.capture('voice-too-short');
}

defineScene('voice messages', async (app) => {
    await app.signIn(LOGINS.lead);
    // The thread's read mark must not reach the demo data, and the clip's download needs the network.
    await app.page.route('**/outbox', () => {});
    await app.pressControl(app.t('common.tabs.Chat'), 'tab');
    await app.pressControl(/^Hall 3,/);
    await capturePlayback(app);
    await app.setOffline(true);
    await captureRecording(app);
    await captureRefusals(app);
});
