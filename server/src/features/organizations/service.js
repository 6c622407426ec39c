import { ForbiddenError } from '@chalkline/domain/errors';
import { canManageOrganization } from '@chalkline/domain/permissions/users';
import { organizationCreateSchema, organizationUpdateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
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
    if (!canManageOrganization(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot edit the organization`);
    }
    await queries.saveOrganization(transaction, parseInput(organizationUpdateSchema, input));
    queueSyncHint(transaction, { scope: 'organization' });
    return queries.getOrganization(transaction);
}
