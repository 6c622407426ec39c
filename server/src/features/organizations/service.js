import { organizationCreateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { runWriteTransaction } from '../../db/transactions.js';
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
