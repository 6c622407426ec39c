import { buildMessagePayload, createMessage } from '../../support/chatFixtures.js';
import { createJpeg } from '../../support/fixtures.js';
import { MEMBERS, ORGANIZATION } from '../site.js';

async function createProjectMessage({ worker, project }) {
    const { storageKey } = await worker.uploadFile(await createJpeg());
    return createMessage(worker, project.id, { attachment: { kind: 'photo', storageKey } });
}

const createOrganizationMessage = ({ worker }) => createMessage(worker, worker.orgId);

export default {
    visibleTo: ({ projectId }) => (projectId ? MEMBERS : ORGANIZATION),
    records: {
        "a photo in the project's channel": createProjectMessage,
        "a message in the organization's channel": createOrganizationMessage,
    },
    actions: {
        "write in the project's channel": {
            op: 'create',
            payload: ({ project }) => buildMessagePayload(project.id),
            allowed: MEMBERS,
        },
        "write in the organization's channel": {
            op: 'create',
            payload: ({ worker }) => buildMessagePayload(worker.orgId),
            allowed: ORGANIZATION,
        },
        "delete the worker's message in the project's channel": {
            op: 'delete',
            record: createProjectMessage,
            allowed: ['admin', 'worker'],
            forbidden: ['lead', 'memberLead'],
        },
        "delete the worker's message in the organization's channel": {
            op: 'delete',
            record: createOrganizationMessage,
            allowed: ['admin', 'worker'],
            forbidden: ['lead', 'memberLead', 'nonMember'],
        },
    },
};
