import { isRefusal } from '../api/errors';
import { getSyncPage } from '../api/sync';

async function pullPages({ client, records, serverClock, onOrganization }) {
    let page;
    do {
        page = await serverClock.measureRequest(() => getSyncPage(client, records.getPullState()));
        if (page.organization) {
            await onOrganization(page.organization);
        }
        await records.applySyncPage(page);
    } while (page.nextCursor !== null);
}

async function resumePull(context) {
    try {
        await pullPages(context);
    } catch (error) {
        if (!isRefusal(error)) {
            throw error;
        }
        // A server update can invalidate a stored cursor.
        await context.records.clearPullCursor();
    }
}

/** Pulls until the phone is up to date. A resumed pull ends at the time when it began, so a new one follows it. */
export async function pullChanges(context) {
    if (context.records.getPullState().cursor !== null) {
        await resumePull(context);
    }
    await pullPages(context);
}
