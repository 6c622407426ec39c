// Each function takes a site of `createSite`, and causes a notification through the real server.
import { createMessage } from '@chalkline/server/test/support/chatFixtures';

export function sendLeadMessage({ lead, project }, values) {
    return createMessage(lead, project.id, values);
}

export async function reviewWorkerRequest({ lead, worker, project }, status) {
    const { id } = await worker.createRecord('timeRequests', {
        type: 'missing',
        projectId: project.id,
        proposedStart: '2025-03-02T23:30:00.000Z',
        proposedEnd: '2025-03-03T04:00:00.000Z',
        reason: 'Night pour',
    });
    return lead.updateRecord('timeRequests', id, { status, reviewComment: 'Checked with the crew.' });
}

export async function reviewWorkerForm({ admin, lead, worker, project }, status) {
    const template = await admin.createRecord('templates', {
        name: 'Daily report',
        fields: [{ key: 'work', label: 'Work done', type: 'text' }],
    });
    const { id } = await worker.createRecord('submissions', {
        templateId: template.id,
        templateVersion: template.version,
        projectId: project.id,
        values: { work: 'Formwork on axis C' },
    });
    return lead.updateRecord('submissions', id, { status, reviewComment: 'Checked with the crew.' });
}
