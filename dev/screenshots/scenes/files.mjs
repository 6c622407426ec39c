import { truncate, writeFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { expect, test } from '@playwright/test';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const REPORT = { name: 'Prüfbericht Straße #3 100%.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(2e6, 1) };
const SLOW_BYTES_PER_SECOND = 200_000;

async function addFile(app, optionName) {
    await app.pressControl(app.t('files.add.button'));
    await app.pressText(app.t(`files.add.${optionName}`));
}

async function addDocument(app, file) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await addFile(app, 'document');
    await (await fileChooser).setFiles(file);
}

async function createOversizedFile() {
    const filePath = test.info().outputPath('Scan.pdf');
    await writeFile(filePath, '');
    await truncate(filePath, MAX_FILE_BYTES + 1);
    return filePath;
}

async function chooseAction(app, title) {
    await app.pressControl(app.t('common.moreActions'));
    await app.pressText(title);
}

async function throttleUploads(app) {
    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: SLOW_BYTES_PER_SECOND,
    });
}

// A browser has no WebKit view, so only the error state of the iOS preview can be shown.
function embedFailingDocumentView(app) {
    return app.page.evaluate(() => {
        Object.assign(globalThis.chalkline.runtime.services.fileViewer, {
            canEmbedFile: () => true,
            DocumentView: ({ renderError }) => renderError(),
        });
    });
}

function refuseUpload(route) {
    return route.fulfill({
        status: 403,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { error: { code: 'forbidden' } },
    });
}

defineScene('browsing files', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.openProject('Hall 3', 'files');
    await app.expectText('Scaffold handover');
    await app.capture('files-grid');

    await app.pressControl('Office wing.jpg');
    await app.capture('files-photo');
    await app.page.mouse.move(320, 320);
    await app.page.mouse.down();
    await app.page.mouse.move(40, 320, { steps: 8 });
    await app.page.mouse.up();
    await app.expectText('Steel frame, axis C.jpg');
    await app.pressControl(app.t('common.moreActions'));
    await app.capture('files-photo-menu');
    await app.pressText(app.t('common.delete'));
    await app.capture('files-delete');
    await app.pressControl(app.t('common.cancel'));
    await app.page
        .getByRole('button', { name: app.t('common.close') })
        .first()
        .click();

    await app.pressControl(app.t('files.showList'));
    await app.capture('files-list');
    await app.pressText('Scaffold handover');
    await app.capture('files-note');
    await app.pressControl(app.t('common.edit'));
    await app.capture('files-note-edit');
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('common.back'));

    await app.fillField(app.t('files.search'), 'bridge');
    await app.expectText(app.t('common.noResults.title'));
    await app.capture('files-no-results');
    await app.pressControl(app.t('common.clearSearch'));
    await app.pressControl(app.t('files.filters.document'));
    await app.pressText('Site safety briefing.pdf');
    await app.capture('files-document');
    await app.setDeviceState({ isOnline: false });
    await app.capture('files-document-offline');
    await app.setDeviceState({ isOnline: true });
    const heldRequests = [];
    await app.page.route(`${process.env.TEST_SERVER_URL}/files/*`, (route) => heldRequests.push(route), { times: 1 });
    await app.pressControl(app.t('files.document.open'));
    await expect.poll(() => heldRequests.length).toBe(1);
    await app.capture('files-document-downloading');
    await heldRequests[0].continue();
    await app.expectText(app.t('files.document.availableOfflineHint'));
    await app.capture('files-document-downloaded');
    await chooseAction(app, app.t('files.rename.action'));
    await app.capture('files-rename');
    await app.pressControl(app.t('common.cancel'));
    await embedFailingDocumentView(app);
    await app.pressControl(app.t('files.document.open'));
    await app.expectText(app.t('files.document.previewFailed'));
    await app.capture('files-preview-failed');
});

defineScene('adding files', async (app) => {
    await app.signIn(LOGINS.admin);
    // Uploads run in this scene, but no record may reach the shared demo data.
    await app.page.route('**/outbox', (route) => route.abort());
    await app.openProject('Tram depot extension', 'files');
    await app.expectText(app.t('files.empty.title'));
    await app.capture('files-empty');
    await addDocument(app, await createOversizedFile());
    const refusalText = app.t('errors.codes.too_large', { maxMegabytes: 50 });
    await app.expectText(refusalText);
    await app.capture('files-too-large');

    await app.page.route(`${process.env.TEST_SERVER_URL}/files`, refuseUpload, { times: 1 });
    await addDocument(app, REPORT);
    await app.expectText(app.t('files.notSent', { count: 1 }));
    await expect(app.findText(app.t('errors.codes.forbidden'))).toBeHidden();
    await app.setOffline(true);
    await app.pressControl(app.t('files.add.button'));
    await app.capture('files-add');
    await app.pressText(app.t('files.add.note'));
    await app.pressControl(app.t('common.save'));
    await app.capture('files-note-error');
    await app.fillField(app.t('files.note.text'), 'Gate code is with the depot manager.');
    await app.pressControl(app.t('common.save'));
    await addFile(app, 'camera');
    await app.pressControl(app.t('photos.camera.shutter'));
    await app.expectText(app.t('photos.camera.count', { taken: 1, max: 30 }));
    await app.capture('files-camera');
    await app.pressControl(app.t('common.next'));
    await app.capture('files-grid-unsent');
    await app.pressControl(app.t('files.showList'));
    await app.capture('files-list-unsent');

    await app.pressText(REPORT.name);
    await app.capture('files-document-failed');
    await app.pressControl(app.t('common.retry'));
    await app.expectText(app.t('sync.banner.pending'));
    await throttleUploads(app);
    await app.setOffline(false);
    await app.expectText(new RegExp(app.t('files.sending', { percent: '[2-9]\\d' })));
    await app.capture('files-document-sending');
    await app.pressControl(app.t('common.back'));
    await app.capture('files-list-sending');
});
