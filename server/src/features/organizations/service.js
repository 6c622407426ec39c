import { organizationCreateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { parseOrganizationUpdate } from '@chalkline/domain/writes/users';
import { runWriteTransaction } from '../../db/transactions.js';
import { queueSyncHint } from '../../realtime/events.js';
import { issueSignInCode } from '../users/service.js';
import * as queries from './queries.js';

export async function createOrganization(context, input) {
    const values = parseInput(organizationCreateSchema, input);
    const { orgId, adminId } = await queries.insertOrganizationWithAdmin(context.pool, values);
    const signInCode = await runWriteTransaction(context, orgId, (transaction) =>
        issueSignInCode(transaction, adminId),
    );
    return { orgId, signInCode };
}

export async function updateOrganization(transaction, actor, input) {
    await queries.saveOrganization(transaction, parseOrganizationUpdate(actor, input));
    queueSyncHint(transaction, { scope: 'organization' });
    return queries.getOrganization(transaction);
}
