import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('recording defects offline', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(app.t('defectForm.new'));
    await app.capture('defect-form-empty');
    await app.pressControl(app.t('common.save'));
    await app.capture('defect-form-invalid');
    await app.pressControl(app.t('photos.addPhoto'));
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.pressControl(app.t('common.next'));
    await app.pressText(app.t('defectForm.addDueDate'));
    await app.capture('defect-form-due-date');
    await app.pressControl(app.t('defectForm.due.oneWeek'));
    await app.pressText(app.t('defectForm.add.locationNote'));
    await app.fillField(app.t('defects.fields.locationNote'), 'Washroom');
    await app.capture('defect-form-location');
    await app.pressControl(app.t('common.done'));
    await app.pressText(app.t('defectForm.add.description'));
    await app.capture('defect-form-description');
    await app.pressControl(app.t('common.done'));
    await app.fillField(app.t('defects.fields.title'), 'Tile broken beside the tap');
    await app.findControl(app.t('photos.addPhoto')).evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await app.capture('defect-form');

    await app.pressControl(app.t('defectForm.saveAndNext'));
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.expectText(app.t('photos.camera.count', { taken: 2, max: 10 }));
    await app.capture('camera');

    await app.openPath('/');
    await app.expectText(app.t('defectForm.draft.restored'));
    await app.capture('defect-form-restored');
    await app.pressControl(app.t('common.close'));
    await app.capture('defect-form-leave');
});

defineScene('the camera without permission', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setDeviceState({ hasCameraPermission: false, galleryUris: ['data:image/heic;base64,AAAA'] });
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(app.t('defectForm.new'));
    await app.pressControl(app.t('photos.addPhoto'));
    await app.capture('camera-denied');
    await app.pressControl(app.t('photos.camera.gallery'));
    await app.expectText(app.t('photos.importFailed'));
    await app.capture('camera-import-failed');
});

defineScene('editing a defect', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3', 'defects');
    await app.pressText('Live wires in open junction box');
    await app.pressControl(app.t('defectForm.edit'));
    await app.expectText(app.t('common.save'));
    await app.capture('defect-form-edit');
    await app.pressText(app.t('defects.fields.responsibleIds'));
    await app.capture('defect-form-responsible');
});
