import { getSyncPage } from '../api/sync';

/** Pulls until the last page. An interrupted pull resumes at its stored cursor. */
export async function pullChanges({ client, records, serverClock, onOrganization }) {
    let page;
    do {
        page = await serverClock.measureRequest(() => getSyncPage(client, records.getPullState()));
        if (page.organization) {
            await onOrganization(page.organization);
        }
        await records.applySyncPage(page);
    } while (page.nextCursor !== null);
}
