import { randomUUID } from 'node:crypto';
import { DEFECT_DEFAULTS, DEFECT_STATUSES, listStatusSteps } from '@chalkline/domain/defects';
import { canEditDefect, canReassignDefect, canSetDefectStatus } from '@chalkline/domain/permissions/defects';
import { listProjectPlans } from '@chalkline/mobile/src/storage/queries/plans';

/** Returns a defect for which `isPermitted(user, project, defect)` is true, and its project. */
async function chooseDefect({ workspace, user, chooseRecord }, isPermitted = () => true) {
    const defect = await chooseRecord('defects', (record, project) => project && isPermitted(user, project, record));
    return { defect, project: await workspace.records.findRecord('projects', defect.projectId) };
}

async function saveDefectForm({ workspace, hooks }, defect, getChanges) {
    const { id, projectId, title, description, responsibleIds, photoIds } = defect;
    const photos = await workspace.records.listRecordsById('fileItems', photoIds);
    const baseValues = { id, title, description, responsibleIds, photos };
    await hooks.editDefect(projectId, baseValues, { ...baseValues, ...getChanges(baseValues) });
}

export const defectActions = {
    async createDefect({ workspace, hooks, label, choose, chooseRecord, takePhoto }) {
        const project = await chooseRecord('projects');
        const plan = choose([null, ...(await listProjectPlans(workspace.records, { projectId: project.id }))]);
        await hooks.createDefect(project.id, {
            ...DEFECT_DEFAULTS,
            id: randomUUID(),
            title: label,
            priority: 'high',
            responsibleIds: [choose(project.memberIds)],
            pin: plan && { planId: plan.id, x: 0.5, y: 0.5 },
            photos: await Promise.all(Array.from({ length: choose([1, 2]) }, takePhoto)),
        });
    },

    async editDefect(context) {
        const { defect } = await chooseDefect(context, canEditDefect);
        await saveDefectForm(context, defect, () => ({ [context.choose(['title', 'description'])]: context.label }));
    },

    async addDefectPhoto(context) {
        const { defect } = await chooseDefect(context, canEditDefect);
        const photo = await context.takePhoto();
        await saveDefectForm(context, defect, ({ photos }) => ({ photos: [...photos, photo] }));
    },

    async reassignDefect(context) {
        const { defect, project } = await chooseDefect(context, canReassignDefect);
        await saveDefectForm(context, defect, () => ({ responsibleIds: [context.choose(project.memberIds)] }));
    },

    async setDefectStatus(context) {
        const { hooks, user, label, choose } = context;
        const { defect, project } = await chooseDefect(context);
        const statuses = DEFECT_STATUSES.filter(
            (status) =>
                listStatusSteps(defect.status, status).length > 0 && canSetDefectStatus(user, project, defect, status),
        );
        const comment = choose([null, { id: randomUUID(), text: label, photos: [] }]);
        await hooks.saveDefectProgress(defect, { status: choose(statuses), comment });
    },

    async addComment(context) {
        const { hooks, label, choose, takePhoto } = context;
        const { defect } = await chooseDefect(context);
        const photos = choose([true, false]) ? [await takePhoto()] : [];
        await hooks.saveDefectProgress(defect, { comment: { id: randomUUID(), text: label, photos } });
    },
};
