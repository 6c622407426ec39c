import { randomUUID } from 'node:crypto';
import { readAsActor, writeAsActor } from '../fakeServer/actor.mjs';
import { createOrganization, createUser } from '../fakeServer/collections/users.mjs';
import { requestDeletion } from '../fakeServer/deletion.mjs';
import { applySingleWrite } from '../fakeServer/outbox.mjs';
import { activateAccount } from '../fakeServer/sessions.mjs';
import { findRecord, isVisible, listRecords, saveRecord } from '../fakeServer/store.mjs';
import { saveUpload } from '../fakeServer/uploads.mjs';

function backdateMessage(store, id, sentAt) {
    saveRecord(store, 'messages', { ...findRecord(store, 'messages', id), sentAt });
    listRecords(store, 'notifications')
        .filter(({ params }) => params.messageId === id)
        .forEach((notification) => saveRecord(store, 'notifications', { ...notification, createdAt: sentAt }));
}

function createUserActions(context, session) {
    const runWrite = (task) => writeAsActor(context, session, task);
    const applyWrite = (write) => applySingleWrite(context, session, write, write.receivedAt);
    return {
        session,
        applyWrite,
        saveUpload: (file) => saveUpload(context, session, file),
        createUser: (values) => runWrite((store, actor) => createUser(store, actor, values, context)),
        requestDeletion: () => runWrite(requestDeletion),
        applyPastWrites: (writes) => writes.forEach(applyWrite),
        backdateMessage: (id, sentAt) => runWrite((store) => backdateMessage(store, id, sentAt)),

        // The fake server renders no plans.
        async createPlan({ projectId, name, renderedFile }) {
            const { storageKey, width, height } = await saveUpload(context, session, renderedFile);
            const plan = { id: randomUUID(), projectId, name, storageKey, width, height };
            return runWrite((store) => saveRecord(store, 'plans', plan));
        },

        listRecords(collection) {
            return readAsActor(context, session, (store, actor) =>
                listRecords(store, collection).filter((record) => isVisible(store, actor, { collection, record })),
            );
        },
    };
}

/** The counterpart of `createDatabaseBackend` for the fake server. */
export function createFakeBackend(context) {
    return {
        createOrganization: (values) => createOrganization(context, values),

        async activateUser(activation) {
            const { accessToken } = await activateAccount(context, activation);
            return createUserActions(context, await context.accessTokens.verifyToken(accessToken));
        },
    };
}
