import { randomUUID } from 'node:crypto';
import { dropRequest } from '../../sync/support/faults';

const BURST_SIZE = 8;
const BURST_PULL_COUNT = 3;

function chooseFailedChange({ phone, choose }) {
    return choose(phone.device.listUnsentChanges().filter(({ error }) => error));
}

export const syncActions = {
    retryChange: (context) => context.workspace.retryChanges([chooseFailedChange(context)]),
    discardChange: (context) => context.workspace.discardChange(chooseFailedChange(context)),

    /** Leaves a cursor behind, which the phone resumes from after later steps have changed the data. */
    async interruptPull({ phone, workspace, choose }) {
        phone.network.setPageSize(choose([3, 6]));
        phone.network.scheduleFault({
            routePrefix: 'GET /sync',
            skipCount: choose([1, 2, 3]),
            handleRequest: dropRequest,
        });
        await workspace.sync.syncNow();
    },

    /** Another phone pulls while the transaction of a long batch is open. */
    async pullDuringBatch({ simulation, phone, hooks, label, choose, chooseRecord }) {
        const project = await chooseRecord('projects');
        const otherPhone = choose(simulation.phones.filter((other) => other !== phone));
        const addNote = () => hooks.addNote(project.id, { id: randomUUID(), name: label, noteText: label });
        await Promise.all(Array.from({ length: BURST_SIZE }, addNote));
        for (let count = 0; count < BURST_PULL_COUNT; count++) {
            await otherPhone.runInApp(({ workspace }) => workspace.sync.syncNow());
        }
    },
};
