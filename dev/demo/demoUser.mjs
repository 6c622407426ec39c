import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { writeAsActor } from '@chalkline/server/src/features/auth/actor.js';
import { activateAccount } from '@chalkline/server/src/features/auth/service.js';
import { saveUpload } from '@chalkline/server/src/features/files/service.js';
import { createOrganization } from '@chalkline/server/src/features/organizations/service.js';
import { applySingleWrite } from '@chalkline/server/src/features/outbox/service.js';
import { createUser } from '@chalkline/server/src/features/users/service.js';
import { TIME_ZONE } from './demoTime.mjs';
import { DEMO_PASSWORD } from './logins.mjs';

export async function getDemoAsset(name) {
    const assetPath = path.join(import.meta.dirname, 'assets', name);
    return { path: assetPath, size: (await stat(assetPath)).size };
}

/** A user who acts through the server's real services. `updatedAt` dates a write in the past. */
async function activateDemoUser(context, identifier, code) {
    const { accessToken } = await activateAccount(
        context,
        { identifier, code, password: DEMO_PASSWORD, deviceName: 'Galaxy XCover 7' },
        'seed',
    );
    const session = await context.accessTokens.verifyToken(accessToken);
    const applyWrite = (write) => applySingleWrite(context, session, write);
    const createRecord = (collection, payload, updatedAt) =>
        applyWrite({ op: 'create', collection, docId: payload.clientId ?? randomUUID(), payload, updatedAt });
    const uploadAsset = async (name) => saveUpload(context, session, await getDemoAsset(name));

    return {
        id: session.userId,
        context,
        session,
        createRecord,
        updateRecord: (collection, docId, payload, updatedAt) =>
            applyWrite({ op: 'update', collection, docId, payload, updatedAt }),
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
            const { signInCode } = await writeAsActor(context, session, (transaction, actor) =>
                createUser(transaction, actor, values),
            );
            return activateDemoUser(context, values.email ?? values.username, signInCode);
        },
    };
}

/** Creates an organization and returns its admin. */
export async function createDemoOrganization(context, values) {
    const { signInCode } = await createOrganization(context, { timeZone: TIME_ZONE, ...values });
    return activateDemoUser(context, values.adminEmail, signInCode);
}
