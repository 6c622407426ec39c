import { randomUUID } from 'node:crypto';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

/** The server refuses the note, because its project does not exist. */
function saveRefusedNote(page, name, noteText) {
    const payload = { projectId: randomUUID(), kind: 'note', name, noteText };
    return page.evaluate(
        (write) => globalThis.chalkline.runtime.sessionStore.getState().workspace.saveWrites([write]),
        { op: 'create', collection: 'fileItems', docId: randomUUID(), payload },
    );
}

async function saveDefect({ t, ...app }) {
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(t('defectForm.new'));
    await app.pressControl(t('photos.addPhoto'));
    await app.pressControl(t('photos.camera.shutter'));
    await app.expectText(t('photos.camera.count', { taken: 1, max: 10 }));
    await app.pressControl(t('common.next'));
    await app.fillField(t('defects.fields.title'), 'Cracked wall tiles');
    await app.pressControl(t('common.save'));
    await app.expectText(t('sync.state.pending'));
}

defineScene('sync states', async (app) => {
    const { page, t } = app;
    await app.signIn(LOGINS.lead);
    await app.pressControl(t('sync.status.synced.badge'));
    await app.capture('sync-done');
    await app.setOffline(true);
    await app.capture('sync-offline');

    await app.pressControl(t('common.back'));
    await saveDefect(app);
    await saveRefusedNote(page, 'Scaffold handover', 'East side checked and tagged. Two toe boards replaced.');
    await saveRefusedNote(page, 'Crane inspection', 'Next inspection in March.');
    await app.openPath('/sync');
    await app.expectText(t('sync.syncNow'));
    await app.capture('sync-waiting');

    await page.route('**/files', () => {});
    await app.setOffline(false);
    await app.expectText(t('sync.retryAll'));
    await app.capture('sync-refusal-notice');
    await page.reload();
    await app.expectText(t('sync.retryAll'));
    await app.capture('sync-failed');

    await app.pressControl(t('sync.view'));
    await app.capture('sync-failed-change');
    await app.pressControl(t('common.discard'));
    await app.capture('sync-discard');
});
