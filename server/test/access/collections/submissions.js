import { buildSubmissionPayload, createSubmission, createTemplate, uploadImage } from '../../support/formFixtures.js';
import { getRole, MEMBERS, REVIEWERS } from '../site.js';

function submitAs(role) {
    return async ({ admin, project, [role]: user }) => {
        const media = { photoKeys: [await uploadImage(user)], signatureKey: await uploadImage(user) };
        return createSubmission(user, { project, template: await createTemplate(admin) }, media);
    };
}

const approval = { op: 'update', payload: { status: 'approved' } };

export default {
    visibleTo: (submission, site) => [...new Set([...REVIEWERS, getRole(site, submission.userId)])],
    records: { 'the form of a worker': submitAs('worker'), 'the form of the lead': submitAs('lead') },
    actions: {
        'submit a form': {
            op: 'create',
            record: ({ admin }) => createTemplate(admin),
            payload: ({ record, project }) => buildSubmissionPayload({ template: record, project }),
            allowed: MEMBERS,
        },
        'approve the form of a worker': {
            ...approval,
            record: submitAs('worker'),
            allowed: REVIEWERS,
            forbidden: ['worker'],
        },
        'approve the form of the lead': {
            ...approval,
            record: submitAs('lead'),
            allowed: ['admin'],
            forbidden: ['lead'],
        },
        'approve the form of the admin': { ...approval, record: submitAs('admin'), allowed: REVIEWERS },
        'reject the form of a lead who is only a member': {
            op: 'update',
            record: submitAs('memberLead'),
            payload: { status: 'rejected', reviewComment: 'The volume is missing.' },
            allowed: REVIEWERS,
            forbidden: ['memberLead'],
        },
    },
};
