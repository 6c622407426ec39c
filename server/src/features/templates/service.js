import { applyTemplateUpdate, buildTemplate } from '@chalkline/domain/writes/forms';
import { getVisibleRow } from '../records/queries.js';
import * as queries from './queries.js';

export function getVisibleTemplate(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_TEMPLATES_SQL, id);
}

export async function createTemplate(transaction, actor, write) {
    const template = buildTemplate(actor, write);
    await queries.insertTemplate(transaction, template);
    await queries.insertTemplateVersion(transaction, template);
}

export async function updateTemplate(transaction, actor, write) {
    const previous = await getVisibleTemplate(transaction, actor, write.docId);
    const template = applyTemplateUpdate(actor, previous, write);
    await queries.saveTemplate(transaction, template);
    if (template.version > previous.version) {
        await queries.insertTemplateVersion(transaction, template);
    }
}
