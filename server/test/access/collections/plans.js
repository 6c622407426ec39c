import { createJpeg } from '../../support/fixtures.js';
import { uploadPlan } from '../../support/planFixtures.js';
import { CREW, MEMBERS, REVIEWERS } from '../site.js';

async function createPlan({ lead, project }) {
    return (await uploadPlan(lead, project, await createJpeg()).expect(201)).body;
}

const reviewersOnly = { allowed: REVIEWERS, forbidden: CREW };

export default {
    visibleTo: MEMBERS,
    records: { 'a plan': createPlan },
    actions: {
        'add a plan': {
            ...reviewersOnly,
            request: async ({ user, project }) => uploadPlan(user, project, await createJpeg()),
        },
        'rename a plan': { ...reviewersOnly, op: 'update', record: createPlan, payload: { name: 'First floor' } },
        'delete a plan': { ...reviewersOnly, op: 'delete', record: createPlan },
    },
};
