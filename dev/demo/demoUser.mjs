import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { TIME_ZONE } from './demoTime.mjs';
import { DEMO_PASSWORD } from './logins.mjs';

export async function getDemoAsset(name) {
    const assetPath = fileURLToPath(new URL(`assets/${name}`, import.meta.url));
    return { path: assetPath, size: (await stat(assetPath)).size };
}

/** A user with the actions of `backend`. `updatedAt` dates a write in the past. */
async function activateDemoUser(backend, identifier, code) {
    const activation = { identifier, code, password: DEMO_PASSWORD, deviceName: 'Galaxy XCover 7' };
    const { session, applyWrite, saveUpload, createUser, ...actions } = await backend.activateUser(activation);
    const createRecord = (collection, payload, updatedAt) =>
        applyWrite({ op: 'create', collection, docId: payload.clientId ?? randomUUID(), payload, updatedAt });
    const uploadAsset = async (name) => saveUpload(await getDemoAsset(name));

    return {
        ...actions,
        id: session.userId,
        orgId: session.orgId,
        createRecord,
        updateRecord: (collection, docId, payload, updatedAt) =>
            applyWrite({ op: 'update', collection, docId, payload, updatedAt }),
        deleteRecord: (collection, docId) => applyWrite({ op: 'delete', collection, docId }),
        uploadAsset,

        async createPhoto(project, name, capturedAt, values) {
            const { storageKey } = await uploadAsset(name);
            return createRecord(
                'fileItems',
                { projectId: project.id, kind: 'photo', name, storageKey, capturedAt, ...values },
                capturedAt,
            );
        },

        async createColleague(values) {
            const { signInCode } = await createUser(values);
            return activateDemoUser(backend, values.email ?? values.username, signInCode);
        },
    };
}

/** Creates an organization and returns its admin. */
export async function createDemoOrganization(backend, values) {
    const { signInCode } = await backend.createOrganization({ timeZone: TIME_ZONE, ...values });
    return activateDemoUser(backend, values.adminEmail, signInCode);
}
