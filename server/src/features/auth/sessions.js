import { randomUUID } from 'node:crypto';
import { NotFoundError, UnauthorizedError } from '@chalkline/domain/errors';
import { runWriteTransaction } from '../../db/transactions.js';
import { queueSessionCheck } from '../../realtime/events.js';
import * as queries from './queries.js';
import { generateRefreshToken, hashToken } from './secrets.js';

async function issueTokens(context, transaction, session, predecessorHash = null) {
    const refreshToken = generateRefreshToken();
    await queries.insertRefreshToken(transaction, {
        sessionId: session.sessionId,
        tokenHash: hashToken(refreshToken),
        predecessorHash,
    });
    return { accessToken: await context.accessTokens.signToken(session), refreshToken };
}

async function getSessionByRefreshToken(database, tokenHash) {
    const session = await queries.findSessionByRefreshToken(database, tokenHash);
    if (!session) {
        throw new UnauthorizedError('session_ended', 'The refresh token is unknown, expired or revoked');
    }
    return session;
}

export async function startSession(context, transaction, userId, deviceName) {
    const session = { orgId: transaction.orgId, userId, sessionId: randomUUID() };
    await queries.insertSession(transaction, session, deviceName);
    return issueTokens(context, transaction, session);
}

export async function refreshSession(context, refreshToken) {
    const tokenHash = hashToken(refreshToken);
    const { orgId } = await getSessionByRefreshToken(context.pool, tokenHash);
    return runWriteTransaction(context, orgId, async (transaction) => {
        // The session may have ended while this request waited for the lock.
        const session = await getSessionByRefreshToken(transaction, tokenHash);
        await queries.deleteSupersededRefreshTokens(transaction, session.sessionId, tokenHash);
        await queries.markSessionRefreshed(transaction, session.sessionId);
        return issueTokens(context, transaction, session, tokenHash);
    });
}

export async function logOut(context, refreshToken) {
    const session = await queries.findSessionByRefreshToken(context.pool, hashToken(refreshToken));
    if (session) {
        await runWriteTransaction(context, session.orgId, (transaction) => endSession(transaction, session));
    }
}

async function endSession(transaction, { sessionId, userId }) {
    await queries.deleteSession(transaction, sessionId);
    queueSessionCheck(transaction, userId);
}

export async function endUserSessions(transaction, userId) {
    await queries.deleteUserSessions(transaction, userId);
    queueSessionCheck(transaction, userId);
}

/** Ends all of the actor's sessions, and returns the tokens of a new one for the device that made the request. */
export async function rotateSession(context, transaction, actor) {
    const session = { orgId: actor.orgId, userId: actor.id, sessionId: randomUUID() };
    await queries.replaceUserSessions(transaction, session, actor.sessionId);
    queueSessionCheck(transaction, actor.id);
    return issueTokens(context, transaction, session);
}

export async function listOwnSessions(transaction, actor) {
    const sessions = await queries.listUserSessions(transaction, actor.id);
    return sessions.map((session) => ({ ...session, isCurrent: session.id === actor.sessionId }));
}

export async function endOwnSession(transaction, actor, sessionId) {
    const sessions = await queries.listUserSessions(transaction, actor.id);
    if (!sessions.some(({ id }) => id === sessionId)) {
        throw new NotFoundError();
    }
    await endSession(transaction, { sessionId, userId: actor.id });
}
