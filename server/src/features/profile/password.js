import { ValidationError } from '@chalkline/domain/errors';
import { getIdentifier, passwordChangeSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { readAsActor, writeAsActor } from '../auth/actor.js';
import { savePasswordHash } from '../auth/queries.js';
import { hashPassword, verifyPassword } from '../auth/secrets.js';
import { rotateSession } from '../auth/sessions.js';
import { getCredentials } from './queries.js';

async function assertCurrentPassword(context, session, password, address) {
    const credentials = await readAsActor(context, session, (transaction, actor) =>
        getCredentials(transaction, actor.id),
    );
    const attempt = { identifier: getIdentifier(credentials), address };
    await context.signInLimiter.assertBelowLimit(attempt);
    if (!(await verifyPassword(password, credentials.passwordHash))) {
        await context.signInLimiter.recordFailure(attempt);
        throw new ValidationError({ currentPassword: 'wrong_password' });
    }
    // Parallel guesses all pass the first check.
    await context.signInLimiter.assertBelowLimit(attempt);
}

/** Ends every session of the user, and returns new tokens for the device that made the request. */
export async function changePassword(context, session, input, address) {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, input);
    await assertCurrentPassword(context, session, currentPassword, address);
    const passwordHash = await hashPassword(newPassword, context.scryptCost);

    // A password that was set during the hashing has ended `session`, so this write then answers 401.
    return writeAsActor(context, session, async (transaction, actor) => {
        await savePasswordHash(transaction, actor.id, passwordHash);
        return rotateSession(context, transaction, actor);
    });
}
