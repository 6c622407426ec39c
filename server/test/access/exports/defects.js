import { createDefect } from '../../support/fixtures.js';
import { MEMBERS } from '../site.js';

export default {
    paths: ['/exports/defects.pdf', '/exports/defects.csv'],
    cases: {
        'a project': {
            async query({ worker, project }) {
                await createDefect(worker, project, { title: 'Loose handrail' });
                return { projectId: project.id };
            },
            allowed: MEMBERS,
            content: { text: 'Loose handrail', visibleTo: MEMBERS },
        },
    },
};
