import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createDefect, createJpeg, createSite, createUser } from '@chalkline/server/test/support/fixtures';
import { uploadPlan } from '@chalkline/server/test/support/planFixtures';
import { server } from '../support/server';
import { buildTemplateFields } from './actions/forms';
import { MAX_BACKOFF_MS } from './actions/network';
import { buildProposedTimes } from './actions/time';
import { createSimulatedPhone } from './simulatedPhone';
import { createWriteLog } from './writeLog';

const MAX_SETTLE_ROUNDS = 5;

/** An organization with four phones. Its `observer` is an admin without a phone, whose rights never change. */
export async function createSimulation() {
    const { admin: observer, lead, worker, project } = await createSite(server);
    const admin = await createUser(observer, { role: 'admin' });
    const jpeg = await createJpeg({ width: 16, height: 12 });
    await observer.createRecord('projects', { name: 'Depot', memberIds: [lead.id, worker.id] });
    await observer.createRecord('templates', { name: 'Daily report', fields: buildTemplateFields('Work done') });
    await uploadPlan(lead, project, jpeg).expect(201);
    await createAppointment(lead, project);
    await createDefect(lead, project, { responsibleIds: [worker.id] });
    await worker.createRecord('timeRequests', { type: 'missing', projectId: project.id, ...buildProposedTimes(10) });

    const writeLog = createWriteLog();
    const phones = await Promise.all([admin, lead, worker, worker].map((user) => createSimulatedPhone(user, writeLog)));
    return { observer, users: [admin, lead, worker], phones, writeLog, jpeg };
}

function hasDeliverableItems({ device }) {
    const { outbox } = device.getWorkspace();
    return outbox.listItems().some((item) => item.op !== 'upload' && outbox.findFailedItem(item)?.state !== 'refused');
}

/** Ends all faults, and lets the phones send by their own timers. Then each pulls what the others have sent. */
export async function settlePhones({ phones }) {
    await Promise.all(phones.map((phone) => phone.endFaults()));
    for (let round = 0; round < MAX_SETTLE_ROUNDS && phones.some(hasDeliverableItems); round++) {
        phones.forEach((phone) => phone.advanceTimers(MAX_BACKOFF_MS));
        await Promise.all(phones.map(({ device }) => device.waitUntilIdle()));
    }
    expect(phones.filter(hasDeliverableItems).map(({ device }) => device.listUnsentChanges())).toEqual([]);
    await Promise.all(phones.map(({ device }) => device.syncNow()));
}

/** Returns user → collection → the records of a first sync. */
export async function readFirstSyncs({ observer, users }) {
    const firstSyncs = new Map();
    for (const user of [observer, ...users]) {
        const { changes, nextCursor } = await user.getJson('/sync');
        expect(nextCursor).toBeNull();
        firstSyncs.set(user, changes);
    }
    return firstSyncs;
}

/** Sign-out frees each phone's database, which the garbage collector cannot do in WebAssembly. */
export function closeSimulation({ phones }) {
    return Promise.all(phones.map(({ device }) => device.runtime.signOut()));
}
