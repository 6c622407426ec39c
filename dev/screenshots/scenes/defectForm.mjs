import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('recording a defect offline', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(app.t('defectForm.new'));
    await app.pressControl(app.t('common.save'));
    await app.capture('defect-form-invalid');
    await app.pressControl(app.t('photos.addPhoto'));
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.expectText(app.t('photos.camera.count', { taken: 1, max: 10 }));
    await app.capture('camera');
    await app.pressControl(app.t('common.next'));
    await app.fillField(app.t('defects.fields.title'), 'Tile broken beside the tap');
    await app.pressText(app.t('defectForm.addDueDate'));
    await app.capture('defect-form-due-date');
    await app.pressControl(app.t('defectForm.due.oneWeek'));
    await app.capture('defect-form');
    await app.pressControl(app.t('common.save'));
    await app.expectText(app.t('defectForm.saved'));
    await app.openPath('/sync');
    await app.expectText(app.t('sync.syncNow'));
    await app.capture('sync-waiting');
});
