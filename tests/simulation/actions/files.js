import { randomUUID } from 'node:crypto';
import { canEditFileItem } from '@chalkline/domain/permissions/fileItems';
import { canManagePlans } from '@chalkline/domain/permissions/plans';

function chooseEditableFileItem({ user, chooseRecord }) {
    return chooseRecord('fileItems', (fileItem, project) => canEditFileItem(user, project, fileItem));
}

function chooseEditablePlan({ user, chooseRecord }) {
    return chooseRecord('plans', (plan, project) => canManagePlans(user, project));
}

export const fileActions = {
    async addNote({ hooks, label, chooseRecord }) {
        const project = await chooseRecord('projects');
        await hooks.addNote(project.id, { id: randomUUID(), name: label, noteText: label });
    },

    async addPhoto({ hooks, chooseRecord, takePhoto }) {
        const project = await chooseRecord('projects');
        await hooks.addPhoto(project.id, await takePhoto());
    },

    async addDocument({ hooks, label, chooseRecord, importFile }) {
        const project = await chooseRecord('projects');
        const file = await importFile('txt');
        await hooks.addDocument(project.id, { ...file, id: randomUUID(), name: label, mimeType: 'text/plain' });
    },

    async editFileItem(context) {
        const { hooks, label, choose } = context;
        const fileItem = await chooseEditableFileItem(context);
        const contentByKind = {
            note: { noteText: label },
            photo: { annotations: [{ type: 'text', color: 'red', points: [[0.5, 0.5]], text: label }] },
            document: { name: label },
        };
        await hooks.updateFileItem(fileItem.id, fileItem, choose([{ name: label }, contentByKind[fileItem.kind]]));
    },

    async deleteFileItem(context) {
        await context.hooks.deleteFileItem((await chooseEditableFileItem(context)).id);
    },

    async openFile({ workspace, chooseRecord }) {
        const { storageKey } = await chooseRecord('fileItems', ({ kind }) => kind !== 'note');
        await workspace.mediaCache.loadPath({ storageKey, variant: 'original' });
    },

    async addPlan({ hooks, user, label, chooseRecord, importFile }) {
        const project = await chooseRecord('projects', (record) => canManagePlans(user, record));
        await hooks.addPlan({ projectId: project.id, name: label, pageNumber: 1, file: await importFile('jpg') });
    },

    async renamePlan(context) {
        await context.hooks.renamePlan(await chooseEditablePlan(context), context.label);
    },

    async removePlan(context) {
        await context.hooks.removePlan(await chooseEditablePlan(context));
    },
};
