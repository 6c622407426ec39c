import { isDeepStrictEqual } from 'node:util';
import { InactiveAccountError, UnauthorizedError } from '@chalkline/domain/errors';
import { activationSchema, loginSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { runWriteTransaction } from '../../db/transactions.js';
import * as queries from './queries.js';
import { hashPassword, hashSignInCode, verifyPassword } from './secrets.js';
import { endUserSessions, startSession } from './sessions.js';

async function authenticateAccount(context, attempt, { verifySecret, refusal }) {
    await context.signInLimiter.assertBelowLimit(attempt);
    const account = await queries.findActiveAccount(context.pool, attempt.identifier);
    if (!account || !(await verifySecret(account))) {
        await context.signInLimiter.recordFailure(attempt);
        throw account ? refusal : new InactiveAccountError();
    }
    // Parallel guesses all pass the first check.
    await context.signInLimiter.assertBelowLimit(attempt);
    return account;
}

// Hashing runs outside the lock, so the password, the code or `active` may have changed meanwhile.
async function assertAccountUnchanged(transaction, identifier, account, refusal) {
    if (!isDeepStrictEqual(await queries.findActiveAccount(transaction, identifier), account)) {
        throw refusal;
    }
}

export async function logIn(context, input, address) {
    const { identifier, password, deviceName } = parseInput(loginSchema, input);
    const refusal = new UnauthorizedError('wrong_password', 'The password is wrong');
    const verifySecret = ({ passwordHash }) => passwordHash !== null && verifyPassword(password, passwordHash);
    const account = await authenticateAccount(context, { identifier, address }, { verifySecret, refusal });

    return runWriteTransaction(context, account.orgId, async (transaction) => {
        await assertAccountUnchanged(transaction, identifier, account, refusal);
        return startSession(context, transaction, account.id, deviceName);
    });
}

export async function activateAccount(context, input, address) {
    const { identifier, code, password, deviceName } = parseInput(activationSchema, input);
    const refusal = new UnauthorizedError('wrong_code', 'The sign-in code is wrong, used or expired');
    const verifySecret = ({ signInCodeHash }) => signInCodeHash === hashSignInCode(code);
    const account = await authenticateAccount(context, { identifier, address }, { verifySecret, refusal });
    const passwordHash = await hashPassword(password, context.scryptCost);

    return runWriteTransaction(context, account.orgId, async (transaction) => {
        await assertAccountUnchanged(transaction, identifier, account, refusal);
        await queries.savePasswordHash(transaction, account.id, passwordHash);
        await endUserSessions(transaction, account.id);
        return startSession(context, transaction, account.id, deviceName);
    });
}
