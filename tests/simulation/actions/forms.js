import { randomUUID } from 'node:crypto';
import { canReview } from '@chalkline/domain/permissions/reviews';
import { canManageTemplates } from '@chalkline/domain/permissions/templates';
import { isReviewed } from '@chalkline/domain/reviews';
import { submitForm } from '@chalkline/mobile/src/hooks/submissionWrites';
import { findTemplateVersion } from '@chalkline/mobile/src/storage/formDrafts';

export function buildTemplateFields(label) {
    return [
        { key: 'work', label, type: 'text', required: true, options: [] },
        { key: 'photos', label: 'Photos', type: 'photo', required: false, options: [] },
    ];
}

export const formActions = {
    async addTemplate({ hooks, user, label }) {
        if (canManageTemplates(user)) {
            await hooks.addTemplate(randomUUID(), { name: label, fields: buildTemplateFields(label), active: true });
        }
    },

    async editTemplate({ hooks, user, label, choose, chooseRecord }) {
        const template = await chooseRecord('templates', () => canManageTemplates(user));
        const values = choose([{ name: label }, { fields: buildTemplateFields(label) }, { active: !template.active }]);
        await hooks.updateTemplate(template.id, template, values);
    },

    async submitForm({ workspace, label, choose, chooseRecord, importFile }) {
        const project = await chooseRecord('projects');
        const { id: templateId } = await chooseRecord('templates', ({ active }) => active);
        const template = await findTemplateVersion(workspace, templateId);
        const photos = choose([true, false, false]) ? [(await importFile('jpg')).storageKey] : [];
        const signatureKey = choose([true, false, false]) ? (await importFile('jpg')).storageKey : null;
        const content = { projectId: project.id, values: { work: label, photos }, photoKeys: [], signatureKey };
        await submitForm(workspace, { submissionId: randomUUID(), template }, content);
    },

    async reviewRecord({ hooks, user, label, choose, chooseRecord }) {
        const collection = choose(['submissions', 'timeRequests']);
        const { id } = await chooseRecord(
            collection,
            (record, project) => !isReviewed(record) && canReview(user, project, record),
        );
        await hooks.saveReview(collection, [id], { status: choose(['approved', 'rejected']), reviewComment: label });
    },
};
