import { buildNotePayload, createPhoto } from '../../support/fixtures.js';
import { CREW, MEMBERS, REVIEWERS } from '../site.js';

const createWorkerNote = ({ worker, project }) => worker.createRecord('fileItems', buildNotePayload(project));
const createWorkerPhoto = ({ worker, project }) => createPhoto(worker, project);

async function buildDocumentPayload({ user, project }) {
    const { storageKey } = await user.uploadFile(Buffer.from('Delivery note'));
    return { projectId: project.id, kind: 'document', name: 'Delivery.txt', storageKey };
}

const authorOrReviewer = { allowed: [...REVIEWERS, 'worker'], forbidden: ['memberLead'] };

export default {
    visibleTo: MEMBERS,
    records: { 'a note': createWorkerNote, 'a photo': createWorkerPhoto },
    actions: {
        'add a note': { op: 'create', payload: ({ project }) => buildNotePayload(project), allowed: MEMBERS },
        'add a document': { op: 'create', payload: buildDocumentPayload, allowed: MEMBERS },
        "rename the worker's file": {
            ...authorOrReviewer,
            op: 'update',
            record: createWorkerNote,
            payload: { name: 'Scaffold check' },
        },
        "mark up the worker's photo": {
            ...authorOrReviewer,
            op: 'update',
            record: createWorkerPhoto,
            payload: { annotations: [{ type: 'pen', color: 'red', points: [[0.5, 0.5]] }] },
        },
        "delete the worker's file": { ...authorOrReviewer, op: 'delete', record: createWorkerNote },
        "delete the lead's file": {
            op: 'delete',
            record: ({ lead, project }) => lead.createRecord('fileItems', buildNotePayload(project)),
            allowed: REVIEWERS,
            forbidden: CREW,
        },
    },
};
