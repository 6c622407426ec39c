import { UnauthorizedError } from '@chalkline/domain/errors';
import { findRecord, getNextTime, isVisible, listRecords } from './store.mjs';

/** Returns the same actor as the real server's, with the user's `account`. */
export function findActor(store, { userId, sessionId }) {
    const account = store?.accountsByUserId.get(userId);
    if (!account?.sessions.has(sessionId)) {
        return undefined;
    }
    const user = findRecord(store, 'users', userId);
    const projects = listRecords(store, 'projects')
        .filter((record) => isVisible(store, user, { collection: 'projects', record }))
        .map(({ id, leadId }) => ({ id, leadId, grantedAt: account.grantedAtByProjectId.get(id) }));
    return {
        id: user.id,
        orgId: user.orgId,
        role: user.role,
        rightsChangedAt: account.rightsChangedAt,
        timeZone: store.organization.timeZone,
        organizationClock: store.clock,
        sessionId,
        projects,
        account,
    };
}

/** Runs the synchronous `task(store, actor)`. */
export function readAsActor(context, session, task) {
    const store = context.stores.get(session.orgId);
    const actor = findActor(store, session);
    if (!actor) {
        throw new UnauthorizedError('session_ended', `Session ${session.sessionId} has ended`);
    }
    return task(store, actor);
}

/** Advances the store's clock, runs the synchronous `task()`, and tells the sockets. */
export function runWrite(context, store, task) {
    store.clock = getNextTime(store.clock, new Date().toISOString());
    const result = task();
    context.events.emit('write', store, store.pendingFrames.splice(0));
    return result;
}

export function writeAsActor(context, session, task) {
    return readAsActor(context, session, (store, actor) => runWrite(context, store, () => task(store, actor)));
}
