import { createDefect } from '../../support/fixtures.js';
import { MEMBERS } from '../site.js';

const buildComment = (defect) => ({ defectId: defect.id, type: 'comment', text: 'Tiles are ordered.' });

export default {
    visibleTo: MEMBERS,
    records: {
        'a comment': async ({ worker, project }) =>
            worker.createRecord('defectEvents', buildComment(await createDefect(worker, project))),
    },
    actions: {
        'comment on a defect': {
            op: 'create',
            record: ({ worker, project }) => createDefect(worker, project),
            payload: ({ record }) => buildComment(record),
            allowed: MEMBERS,
        },
    },
};
