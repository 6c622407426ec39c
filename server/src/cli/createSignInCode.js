import { parseArgs } from 'node:util';
import { identifierSchema } from '@chalkline/domain/users';
import { runWriteTransaction } from '../db/transactions.js';
import { findActiveAccount } from '../features/auth/queries.js';
import { issueSignInCode } from '../features/users/service.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (context) => {
    const { values } = parseArgs({ options: { identifier: { type: 'string' } } });
    const identifier = identifierSchema.safeParse(values.identifier).data;
    if (!identifier) {
        throw new Error('The option --identifier must be an email or a username');
    }
    const account = await findActiveAccount(context.pool, identifier);
    if (!account) {
        throw new Error(`No active user has the identifier ${identifier}`);
    }
    const signInCode = await runWriteTransaction(context, account.orgId, (transaction) =>
        issueSignInCode(transaction, account.id),
    );
    console.log(`Sign-in code: ${signInCode}`);
});
