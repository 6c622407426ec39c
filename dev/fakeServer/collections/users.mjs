import { randomUUID } from 'node:crypto';
import { organizationCreateSchema, profileUpdateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import {
    applyUserUpdate,
    assertCanEditUser,
    describeAccessChange,
    parseNewUser,
    parseOrganizationUpdate,
} from '@chalkline/domain/writes/users';
import { generateSignInCode, hashSignInCode } from '@chalkline/server/src/features/auth/secrets.js';
import { createDuplicateError, createStore, findRecord, getVisibleRecord, listRecords, saveRecord } from '../store.mjs';
import { markRightsChanged, reassignLedProjects } from './projects.mjs';

export const USER_DEFAULTS = {
    role: 'worker',
    active: true,
    email: null,
    username: null,
    personnelNumber: null,
    locale: null,
    hasPassword: false,
    deletionRequestedAt: null,
};

export function findUserByIdentifier(context, identifier) {
    return [...context.stores.values()]
        .flatMap((store) => listRecords(store, 'users'))
        .find(({ email, username }) => identifier === email || identifier === username);
}

export function listActiveAdmins(store) {
    return listRecords(store, 'users', { role: 'admin', active: true });
}

function assertUniqueIdentifiers(context, user) {
    for (const field of ['email', 'username']) {
        const owner = user[field] && findUserByIdentifier(context, user[field]);
        if (owner && owner.id !== user.id) {
            throw createDuplicateError(field);
        }
    }
}

function saveOrganizationChannel(store) {
    const { id, name } = store.organization;
    const memberIds = listRecords(store, 'users', { active: true }).map((user) => user.id);
    saveRecord(store, 'channels', { id, projectId: null, name, memberIds: memberIds.sort() });
}

export function saveUser(store, user) {
    saveRecord(store, 'users', user);
    saveOrganizationChannel(store);
}

function issueSignInCode(store, userId) {
    const signInCode = generateSignInCode();
    store.accountsByUserId.get(userId).signInCodeHash = hashSignInCode(signInCode);
    return signInCode;
}

/** Returns the id of the new user. Their account holds what is never synced. */
function insertUser(context, store, values) {
    const user = { ...USER_DEFAULTS, ...values, id: randomUUID() };
    assertUniqueIdentifiers(context, user);
    saveUser(store, user);
    store.accountsByUserId.set(user.id, {
        orgId: store.organization.id,
        userId: user.id,
        password: null,
        signInCodeHash: null,
        rightsChangedAt: null,
        sessions: new Map(),
        // An entry outlasts the membership, and so also marks a former member.
        grantedAtByProjectId: new Map(),
        appliedItemIds: [],
    });
    return user.id;
}

export function createOrganization(context, input) {
    const { name, timeZone, adminName, adminEmail } = parseInput(organizationCreateSchema, input);
    const orgId = randomUUID();
    const store = createStore({ id: orgId, name, timeZone, createdAt: new Date().toISOString() });
    const adminId = insertUser(context, store, { displayName: adminName, email: adminEmail, role: 'admin' });
    context.stores.set(orgId, store);
    return { orgId, signInCode: issueSignInCode(store, adminId) };
}

export function updateOrganization(store, actor, input) {
    Object.assign(store.organization, parseOrganizationUpdate(actor, input));
    saveOrganizationChannel(store);
    return store.organization;
}

export function createUser(store, actor, input, context) {
    const userId = insertUser(context, store, parseNewUser(actor, input));
    return { user: getVisibleRecord(store, actor, 'users', userId), signInCode: issueSignInCode(store, userId) };
}

export function renewSignInCode(store, actor, userId) {
    assertCanEditUser(actor, getVisibleRecord(store, actor, 'users', userId));
    return issueSignInCode(store, userId);
}

function applyAccessChange(store, userId, { endsSessions, resetsSync, successorId }) {
    if (endsSessions) {
        store.accountsByUserId.get(userId).sessions.clear();
    }
    if (resetsSync) {
        markRightsChanged(store, userId);
    }
    if (successorId) {
        reassignLedProjects(store, userId, successorId);
    }
}

export function updateUser(store, actor, write, context) {
    const previous = getVisibleRecord(store, actor, 'users', write.docId);
    const { user, isAccessChange } = applyUserUpdate(actor, previous, write);
    assertUniqueIdentifiers(context, user);
    if (isAccessChange) {
        applyAccessChange(store, user.id, describeAccessChange(actor, previous, user, listActiveAdmins(store)));
    }
    saveUser(store, user);
}

export function getProfile(store, actor) {
    const pushTokens = [...actor.account.sessions.values()].flatMap(({ pushToken }) => pushToken ?? []);
    const user = { ...getVisibleRecord(store, actor, 'users', actor.id), pushTokens: [...new Set(pushTokens)] };
    return { user, organization: store.organization };
}

export function updateProfile(store, actor, input) {
    const { pushToken, ...changes } = parseInput(profileUpdateSchema, input);
    if (pushToken) {
        actor.account.sessions.get(actor.sessionId).pushToken = pushToken;
    }
    saveUser(store, { ...findRecord(store, 'users', actor.id), ...changes });
    return getProfile(store, actor);
}
