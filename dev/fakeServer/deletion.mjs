import { DELETED_USER_NAME } from '@chalkline/domain/deletion';
import { clearSignatures } from '@chalkline/domain/submissions';
import {
    assertCanAnonymize,
    assertNotLastAdmin,
    buildDeletionNotification,
    getSuccessorId,
} from '@chalkline/domain/writes/users';
import { addStorageKeys } from './collections/forms.mjs';
import { notifyUsers } from './collections/notifications.mjs';
import { reassignLedProjects } from './collections/projects.mjs';
import { getProfile, listActiveAdmins, saveUser, USER_DEFAULTS } from './collections/users.mjs';
import { findRecord, getVisibleRecord, listRecords, removeRecords, saveRecord } from './store.mjs';

const NO_COORDINATES = { inLat: null, inLng: null, inAccuracyM: null, inDistanceM: null, outLat: null, outLng: null };

function removeRequestNotifications(store, userId) {
    listRecords(store, 'notifications', { type: 'deletion_requested' })
        .filter(({ target }) => target.id === userId)
        .forEach(({ id }) => removeRecords(store, 'notifications', { id }));
}

export function requestDeletion(store, actor) {
    const user = findRecord(store, 'users', actor.id);
    if (!user.deletionRequestedAt) {
        saveUser(store, { ...user, deletionRequestedAt: store.clock });
        notifyUsers(store, actor, buildDeletionNotification(actor.id, listActiveAdmins(store)));
    }
    return getProfile(store, actor);
}

export function withdrawDeletionRequest(store, actor) {
    saveUser(store, { ...findRecord(store, 'users', actor.id), deletionRequestedAt: null });
    removeRequestNotifications(store, actor.id);
    return getProfile(store, actor);
}

function erasePersonalRecords(store, userId) {
    removeRequestNotifications(store, userId);
    removeRecords(store, 'notifications', { userId });
    removeRecords(store, 'channelStates', { userId });
    removeRecords(store, 'messages', { senderId: userId });
    for (const entry of listRecords(store, 'timeEntries', { userId })) {
        saveRecord(store, 'timeEntries', { ...entry, ...NO_COORDINATES });
    }
    for (const submission of listRecords(store, 'submissions', { userId })) {
        saveRecord(store, 'submissions', addStorageKeys(clearSignatures(submission)));
    }
}

export function anonymizeUser(store, actor, userId) {
    const user = getVisibleRecord(store, actor, 'users', userId);
    const admins = listActiveAdmins(store);
    assertCanAnonymize(actor, user);
    assertNotLastAdmin(user, admins);

    store.accountsByUserId.get(userId).sessions.clear();
    erasePersonalRecords(store, userId);
    reassignLedProjects(store, userId, getSuccessorId(userId, admins));
    saveUser(store, { ...USER_DEFAULTS, id: userId, displayName: DELETED_USER_NAME, active: false });
    return getVisibleRecord(store, actor, 'users', userId);
}
