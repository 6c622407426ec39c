import path from 'node:path';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const CAPTION = 'Second floor, beside the tap';
const DOCUMENT_PATH = path.join(import.meta.dirname, '../../demo/assets/floor-plan.pdf');

async function chooseAttachment(app, source) {
    await app.pressControl(app.t('chat.attach.title'));
    await app.pressControl(app.t(`chat.attach.${source}`));
}

// A real upload to the local server ends too soon to be captured.
function showUploadProgress(app) {
    return app.page.evaluate(() => {
        const { outbox, syncStore } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        const upload = outbox.listItems().findLast(({ op }) => op === 'upload');
        syncStore.setState({ activeUpload: { localKey: upload.docId, fraction: 0.6 } });
    });
}

function refuseLastMessage(app) {
    return app.page.evaluate(() => {
        const { outbox, syncStore } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        syncStore.setState({ activeUpload: null });
        return outbox.markRefused(
            outbox.listItems().findLast(({ op }) => op === 'create'),
            { code: 'forbidden' },
        );
    });
}

/** Makes every read of a thread stay 'pending' or be 'rejected'. */
function breakThreadReads(app, outcome) {
    return app.page.evaluate((readOutcome) => {
        const { records } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        const { selectRecords } = records;
        records.selectRecords = (sql, parameters) =>
            sql.includes('channelId')
                ? new Promise((resolve, reject) => readOutcome === 'rejected' && reject(new Error('Disk I/O error')))
                : selectRecords(sql, parameters);
    }, outcome);
}

async function captureSearch(app) {
    const searchFor = (text) => app.fillField(app.t('chat.search.placeholder'), text);
    await app.pressControl(app.t('chat.search.title'));
    await app.capture('thread-search-empty');
    await searchFor('helicopter');
    await app.expectText(app.t('chat.search.noResults'));
    await app.capture('thread-search-no-results');
    await searchFor('gate');
    await app.findControl(/gate/i).waitFor();
    await app.capture('thread-search-results');
    await app.pressControl(/gate/i);
    await app.capture('thread-search-hit');
}

async function capturePhoto(app) {
    await app.pressControl(app.t('chat.attach.title'));
    await app.capture('thread-attach-menu');
    await app.pressControl(app.t('chat.attach.gallery'));
    await app.findControl(app.t('chat.attach.removePhoto', { position: 2 })).waitFor();
    await app.fillField(app.t('chat.composer.caption'), CAPTION);
    await app.capture('thread-caption');
    await app.pressControl(app.t('chat.attach.removePhoto', { position: 2 }));
    await app.pressControl(app.t('chat.composer.send'));
    await app.capture('thread-offline');
    await showUploadProgress(app);
    await app.capture('thread-photo-progress');
    await app.findText(CAPTION).click({ delay: 900 });
    await app.capture('thread-message-menu');
    await app.pressControl(app.t('common.discard'));
    await app.capture('thread-discard');
    await app.pressControl(app.t('common.cancel'));
}

async function captureDocument(app) {
    const fileChooser = app.page.waitForEvent('filechooser');
    await chooseAttachment(app, 'document');
    await (await fileChooser).setFiles(DOCUMENT_PATH);
    await app.fillField(app.t('chat.composer.caption'), 'All sheets are at www.example.com');
    await app.capture('thread-document-draft');
    await app.pressControl(app.t('chat.composer.send'));
    await app.findControl('floor-plan.pdf').waitFor();
    await showUploadProgress(app);
    await app.capture('thread-document-progress');
    await refuseLastMessage(app);
    await app.capture('thread-failed');
}

defineScene('a chat thread', async (app) => {
    await app.signIn(LOGINS.lead);
    // The read mark stays on this phone, while the thread still looks online.
    await app.page.route('**/outbox', () => {});
    await app.openProject('Hall 3', 'chat');
    await app.expectText(app.t('chat.newMessages'));
    await app.capture('thread-unread');
    await captureSearch(app);

    await app.setOffline(true);
    await capturePhoto(app);
    await captureDocument(app);
    await app.pressControl(app.t('chat.mute'));
    await app.fillField(app.t('chat.composer.message'), 'Keep the east gate clear. '.repeat(156));
    await app.capture('thread-muted-too-long');
    await app.pressControl(app.t('chat.openPhoto'));
    await app.capture('thread-photo-viewer');
});

defineScene('a chat thread without messages', async (app) => {
    const openThread = () => app.pressControl(/NewCo/i);
    await app.signIn(LOGINS.emptyAdmin);
    await app.pressControl(app.t('common.tabs.Chat'), 'tab');
    await openThread();
    await app.expectText(app.t('chat.empty.title'));
    await app.capture('thread-empty');

    for (const [outcome, name] of [
        ['pending', 'thread-loading'],
        ['rejected', 'thread-error'],
    ]) {
        await app.pressControl(app.t('common.back'));
        await breakThreadReads(app, outcome);
        await openThread();
        await app.capture(name);
    }
});
