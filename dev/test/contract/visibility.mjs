import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures.js';
import { createMessage } from '@chalkline/server/test/support/chatFixtures.js';
import { createAdmin, createDefect, createUser } from '@chalkline/server/test/support/fixtures.js';
import { createSiteWithTemplate, createSubmission } from '@chalkline/server/test/support/formFixtures.js';
import {
    buildMissingPayload,
    createEntry,
    createRequest,
} from '@chalkline/server/test/timeRequests/requestFixtures.js';

const OWNER = ['worker'];
const OWNER_AND_REVIEWERS = [...OWNER, 'lead', 'admin'];
const MEMBERS = [...OWNER_AND_REVIEWERS, 'memberLead'];
const ORGANIZATION = [...MEMBERS, 'nonMember'];

async function createWorkerRecords(site) {
    const { lead, worker, project } = site;
    await createDefect(worker, project);
    await createAppointment(lead, project);
    await createEntry(worker, project, '07:00', '15:00');
    await createRequest(worker, buildMissingPayload(project));
    await createSubmission(worker, site);
    await createMessage(worker, project.id);
    await worker.updateRecord('channelStates', project.id, { muted: true });
}

export function testVisibility(server) {
    const changesByRole = {};

    beforeAll(async () => {
        const site = await createSiteWithTemplate(server);
        const { admin, lead, worker, project } = site;
        const [memberLead, nonMember] = [await createUser(admin, { role: 'lead' }), await createUser(admin)];
        await admin.updateRecord('projects', project.id, { addMemberIds: [memberLead.id] });
        await createWorkerRecords(site);

        const usersByRole = { worker, lead, admin, memberLead, nonMember, otherAdmin: await createAdmin(server) };
        for (const [role, user] of Object.entries(usersByRole)) {
            changesByRole[role] = (await user.getJson('/sync')).changes;
        }
    });

    test.each([
        ['users', ORGANIZATION],
        ['templates', ORGANIZATION],
        ['projects', MEMBERS],
        ['defects', MEMBERS],
        ['defectEvents', MEMBERS],
        ['fileItems', MEMBERS],
        ['appointments', MEMBERS],
        ['channels', MEMBERS],
        ['messages', MEMBERS],
        ['timeEntries', OWNER_AND_REVIEWERS],
        ['timeRequests', OWNER_AND_REVIEWERS],
        ['submissions', OWNER_AND_REVIEWERS],
        ['channelStates', OWNER],
        ['notifications', OWNER],
    ])('a record of %s is visible to %j', (collection, expectedRoles) => {
        const record = changesByRole.worker[collection].find(({ projectId }) => projectId !== null);

        const seesRecord = (role) => changesByRole[role][collection].some(({ id }) => id === record.id);

        expect(Object.keys(changesByRole).filter(seesRecord)).toEqual(expectedRoles);
    });
}
