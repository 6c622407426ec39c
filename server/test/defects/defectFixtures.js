import { listStatusSteps } from '@chalkline/domain/defects';
import { createDefect, createSite, createUser } from '../support/fixtures.js';

/** Takes an open defect to `targetStatus`, step by step. */
export async function advanceDefect(user, defect, targetStatus) {
    for (const status of listStatusSteps('open', targetStatus)) {
        await user.updateRecord('defects', defect.id, { status, reopenCount: defect.reopenCount });
    }
}

/** A site with a defect in `status` that its `creator`, a second worker, assigned to its `worker`. */
export async function createSiteWithDefect(server, { status = 'open', ...values } = {}) {
    const site = await createSite(server);
    const creator = await createUser(site.admin);
    await site.admin.updateRecord('projects', site.project.id, { addMemberIds: [creator.id] });
    const defect = await createDefect(creator, site.project, { responsibleIds: [site.worker.id], ...values });
    await advanceDefect(site.lead, defect, status);
    return { ...site, creator, defect };
}

export function submitStatus(user, defect, status, reopenCount = 0) {
    return user.submitUpdate('defects', defect.id, { status, reopenCount });
}

export function submitComment(user, defect, values) {
    return user.submitCreate('defectEvents', { defectId: defect.id, type: 'comment', ...values });
}

export function listEvents(user, type) {
    return user.listRecords('/defect-events', { type });
}

export async function listNotifications(user, type) {
    return (await user.listRecords('/notifications')).filter((notification) => notification.type === type);
}
