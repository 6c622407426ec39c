import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

/** Queues a message in two project chats, and has the second one refused. */
function queueUnsentMessages(app) {
    return app.page.evaluate(async () => {
        const { records, outbox, userId } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        const projects = await records.selectRecords(`WHERE collection = 'projects' ORDER BY data ->> 'name'`);
        const writes = ['On my way to the gate.', 'Who has the container key?'].map((text, index) => ({
            op: 'create',
            collection: 'messages',
            docId: crypto.randomUUID(),
            payload: { channelId: projects[index].id, text },
            localFields: { senderId: userId, sentAt: new Date().toISOString() },
        }));
        await outbox.enqueueWrites(writes);
        await outbox.markRefused(outbox.listItems().at(-1), { code: 'not_found' });
    });
}

/** Replaces the result of the list's read: 'empty' before a first sync, or 'rejected'. */
function replaceListRead(app, outcome) {
    return app.page.evaluate((readOutcome) => {
        const { records, syncStore } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        const { selectRows } = records;
        const readList = async () => (readOutcome === 'empty' ? [] : Promise.reject(new Error('Disk I/O error')));
        records.selectRows = (sql, parameters) =>
            sql.includes('last_message') ? readList() : selectRows(sql, parameters);
        syncStore.setState({ lastSyncAt: null });
        return records.savePendingStates([{ collection: 'channels', id: '', syncState: null }]);
    }, outcome);
}

defineScene('the chat list', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.pressControl(app.t('common.tabs.Chat'), 'tab');
    await app.capture('chats');
    await app.fillField(app.t('chatList.search'), 'bridge');
    await app.capture('chats-no-results');
    await app.pressControl(app.t('common.clearSearch'));
    await app.findControl(/^Hall 3,/).click({ delay: 900 });
    await app.capture('chats-menu');
    await app.pressControl(app.t('common.close'));
    await app.setOffline(true);
    await queueUnsentMessages(app);
    await app.capture('chats-unsent');
});

defineScene('the chat list of a new company', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.pressControl(app.t('common.tabs.Chat'), 'tab');
    await app.capture('chats-empty');
    await replaceListRead(app, 'empty');
    await app.capture('chats-loading');
    await replaceListRead(app, 'rejected');
    await app.capture('chats-error');
});
