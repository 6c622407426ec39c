import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const TITLE = 'Tile broken beside the tap';

/** Drags with `tool` between two points, given as fractions of the photo. */
async function drawShape(app, tool, from, to) {
    await app.pressControl(app.t(`photos.markup.tools.${tool}`), 'radio');
    const box = await app.findControl(app.t('photos.markup.canvas'), 'img').boundingBox();
    const movePointer = ([x, y]) => app.page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    await movePointer(from);
    await app.page.mouse.down();
    await movePointer(to);
    await app.page.mouse.up();
}

defineScene('marking up a photo', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.setOffline(true);
    await app.openProject('Hall 3', 'defects');
    await app.pressControl(app.t('defectForm.new'));
    await app.fillField(app.t('defects.fields.title'), TITLE);
    await app.pressControl(app.t('defects.priority.critical'), 'radio');
    await app.pressControl(app.t('photos.addPhoto'));
    await app.pressControl(app.t('photos.camera.gallery'));
    await app.pressControl(app.t('common.next'));
    const firstPhotoName = app.t('photos.position', { position: 1, total: 2 });
    await app.pressControl(firstPhotoName);
    await app.capture('photo-menu');

    await app.pressText(app.t('photos.markup.open'));
    await app.capture('photo-markup-empty');
    await drawShape(app, 'circle', [0.22, 0.2], [0.78, 0.8]);
    await drawShape(app, 'arrow', [0.93, 0.92], [0.76, 0.73]);
    await app.pressControl(app.t('photos.markup.colors.yellow'), 'radio');
    await drawShape(app, 'pen', [0.2, 0.16], [0.55, 0.17]);
    await app.pressControl(app.t('photos.markup.tools.text'), 'radio');
    await app.findControl(app.t('photos.markup.canvas'), 'img').click({ position: { x: 76, y: 34 } });
    await app.fillField(app.t('photos.markup.textTitle'), 'Replace tile');
    await app.capture('photo-markup-text');
    await app.pressControl(app.t('photos.markup.addText'));
    await app.capture('photo-markup');
    await app.pressControl(app.t('common.close'));
    await app.capture('photo-markup-discard');
    await app.pressControl(app.t('common.cancel'));
    await app.pressControl(app.t('common.done'));
    await app.capture('photo-marked-in-form');

    await app.pressControl(app.t('common.save'));
    await app.pressControl(TITLE);
    await app.pressControl(firstPhotoName);
    await app.expectText(app.t('photos.markup.open'));
    await app.capture('photo-viewer');
});

defineScene('viewing a photo that is not on the phone', async (app) => {
    await app.signIn(LOGINS.lead);
    // Only the URL of an original has no query.
    const pendingRoute = new Promise((resolve) => app.page.route(/\/files\/[^?]+$/, resolve));
    await app.openProject('Hall 3', 'defects');
    await app.pressText('Live wires in open junction box');
    await app.pressControl(new RegExp(app.t('photos.position', { position: 1, total: '\\d+' })));
    await app.expectText(app.t('photos.downloading', { percent: 0 }));
    await app.capture('photo-viewer-loading');
    await (await pendingRoute).abort();
    await app.expectText(app.t('photos.notDownloaded'));
    await app.capture('photo-viewer-offline');
});
