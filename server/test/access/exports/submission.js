import { createSubmission, createTemplate } from '../../support/formFixtures.js';
import { REVIEWERS } from '../site.js';

export default {
    paths: ['/exports/submission.pdf'],
    cases: {
        'the form of a worker': {
            async query({ admin, worker, project }) {
                const { id } = await createSubmission(worker, { project, template: await createTemplate(admin) });
                return { id };
            },
            allowed: [...REVIEWERS, 'worker'],
        },
    },
};
