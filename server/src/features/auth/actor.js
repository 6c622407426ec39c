import { NotFoundError, UnauthorizedError } from '@chalkline/domain/errors';
import { runReadTransaction, runWriteTransaction } from '../../db/transactions.js';
import { findActor } from './queries.js';

/** The actor is the signed-in user with their current rights: `id`, `orgId`, `role` and visible `projects`. */
export async function getActor(transaction, session) {
    const actor = await findActor(transaction, session);
    if (!actor) {
        throw new UnauthorizedError('session_ended', `Session ${session.sessionId} has ended`);
    }
    return actor;
}

/** Runs `task(transaction, actor)` in a read transaction. */
export function readAsActor(context, session, task) {
    return runReadTransaction(context, session.orgId, async (transaction) =>
        task(transaction, await getActor(transaction, session)),
    );
}

/** Runs `task(transaction, actor)` in a write transaction. The rights are read after the lock is taken. */
export function writeAsActor(context, session, task) {
    return runWriteTransaction(context, session.orgId, async (transaction) =>
        task(transaction, await getActor(transaction, session)),
    );
}

export function findActorProject(actor, projectId) {
    return actor.projects.find(({ id }) => id === projectId);
}

/** Returns the `{ id, leadId }` of a project that the actor can see, without a query. Answers 404 otherwise. */
export function getActorProject(actor, projectId) {
    const project = findActorProject(actor, projectId);
    if (!project) {
        throw new NotFoundError();
    }
    return project;
}

/** Answers 401 for an ended session, before slow work such as receiving an upload. */
export async function assertSessionActive(context, session) {
    await runReadTransaction(context, session.orgId, (transaction) => getActor(transaction, session));
}
