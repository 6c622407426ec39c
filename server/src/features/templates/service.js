import { ForbiddenError } from '@chalkline/domain/errors';
import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { applyTemplateChanges, templateCreateSchema, templateUpdateSchema } from '@chalkline/domain/templates';
import { parseInput } from '@chalkline/domain/validation';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { getVisibleRow } from '../records/queries.js';
import * as queries from './queries.js';

export function getVisibleTemplate(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_TEMPLATES_SQL, id);
}

function assertCanManageTemplates(actor) {
    if (!canManageTemplates(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit templates`);
    }
}

export async function createTemplate(transaction, actor, write) {
    assertCanManageTemplates(actor);
    const values = acceptLatestChanges(write, parseInput(templateCreateSchema, write.payload));
    const template = { ...values, id: write.docId, version: 1 };
    await queries.insertTemplate(transaction, template);
    await queries.insertTemplateVersion(transaction, template);
}

export async function updateTemplate(transaction, actor, write) {
    const previous = await getVisibleTemplate(transaction, actor, write.docId);
    assertCanManageTemplates(actor);
    const changes = acceptLatestChanges(write, parseInput(templateUpdateSchema, write.payload));
    const template = applyTemplateChanges(previous, changes);
    await queries.saveTemplate(transaction, template);
    if (template.version > previous.version) {
        await queries.insertTemplateVersion(transaction, template);
    }
}
