import { randomUUID } from 'node:crypto';
import { InactiveAccountError, NotFoundError, UnauthorizedError, ValidationError } from '@chalkline/domain/errors';
import { activationSchema, loginSchema, passwordChangeSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { generateRefreshToken, hashSignInCode } from '@chalkline/server/src/features/auth/secrets.js';
import { runWrite } from './actor.mjs';
import { findUserByIdentifier } from './collections/users.mjs';
import { saveRecord } from './store.mjs';

// The used token and its successors stay valid, since the phone may hold any of them.
async function issueTokens(context, session, usedToken = null) {
    const refreshToken = generateRefreshToken();
    const keptTokens = session.refreshTokens.filter(({ token, predecessor }) =>
        [token, predecessor].includes(usedToken),
    );
    session.refreshTokens = [...keptTokens, { token: refreshToken, predecessor: usedToken }];
    session.lastActiveAt = new Date().toISOString();
    return { accessToken: await context.accessTokens.signToken(session), refreshToken };
}

function startSession(context, account, device) {
    const { orgId, userId } = account;
    const createdAt = new Date().toISOString();
    const session = { createdAt, ...device, orgId, userId, sessionId: randomUUID(), refreshTokens: [] };
    account.sessions.set(session.sessionId, session);
    return issueTokens(context, session);
}

/** Ends all sessions of `account`, and returns the tokens of a new one. */
function setPassword(context, account, password, device) {
    Object.assign(account, { password, signInCodeHash: null });
    account.sessions.clear();
    return startSession(context, account, device);
}

function getActiveUser(context, identifier) {
    const user = findUserByIdentifier(context, identifier);
    if (!user?.active) {
        throw new InactiveAccountError();
    }
    const store = context.stores.get(user.orgId);
    return { store, user, account: store.accountsByUserId.get(user.id) };
}

export function logIn(context, input) {
    const { identifier, password, deviceName } = parseInput(loginSchema, input);
    const { account } = getActiveUser(context, identifier);
    if (password !== account.password) {
        throw new UnauthorizedError('wrong_password', 'The password is wrong');
    }
    return startSession(context, account, { deviceName });
}

export function activateAccount(context, input) {
    const { identifier, code, password, deviceName } = parseInput(activationSchema, input);
    const { store, user, account } = getActiveUser(context, identifier);
    if (hashSignInCode(code) !== account.signInCodeHash) {
        throw new UnauthorizedError('wrong_code', 'The sign-in code is wrong or used');
    }
    return runWrite(context, store, () => {
        saveRecord(store, 'users', { ...user, hasPassword: true });
        return setPassword(context, account, password, { deviceName });
    });
}

export function changePassword(context, { account, sessionId }, input) {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, input);
    if (currentPassword !== account.password) {
        throw new ValidationError({ currentPassword: 'wrong_password' });
    }
    return setPassword(context, account, newPassword, account.sessions.get(sessionId));
}

function findSession(context, refreshToken) {
    return [...context.stores.values()]
        .flatMap((store) => [...store.accountsByUserId.values()])
        .flatMap((account) => [...account.sessions.values()])
        .find((session) => session.refreshTokens.some(({ token }) => token === refreshToken));
}

export function refreshSession(context, refreshToken) {
    const session = findSession(context, refreshToken);
    if (!session) {
        throw new UnauthorizedError('session_ended', 'The refresh token is unknown or revoked');
    }
    return issueTokens(context, session, refreshToken);
}

export function logOut(context, refreshToken) {
    const session = findSession(context, refreshToken);
    if (session) {
        const store = context.stores.get(session.orgId);
        runWrite(context, store, () => endSession(store.accountsByUserId.get(session.userId), session.sessionId));
    }
}

export function endSession(account, sessionId) {
    if (!account.sessions.delete(sessionId)) {
        throw new NotFoundError();
    }
}

export function listOwnSessions(actor) {
    return [...actor.account.sessions.values()].map(({ sessionId, deviceName, createdAt, lastActiveAt }) => ({
        id: sessionId,
        deviceName,
        createdAt,
        lastActiveAt,
        isCurrent: sessionId === actor.sessionId,
    }));
}
