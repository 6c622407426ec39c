export function findRecord(phone, collection, id) {
    return phone.getWorkspace().records.findRecord(collection, id);
}

export function listRecords(phone, collection) {
    return phone.getWorkspace().records.selectRecords('WHERE collection = ?', [collection]);
}

export function listItems(phone) {
    return phone.getWorkspace().outbox.listItems();
}

/** The error code of each unsent change, or null for one that is waiting. */
export function listErrorCodes(phone) {
    return phone.listUnsentChanges().map(({ error }) => error?.code ?? null);
}

export function getSessionStatus(phone) {
    return phone.runtime.sessionStore.getState().status;
}

export function countRequests(phone, route) {
    return phone.network.requests.filter((request) => request === route).length;
}

export async function listServerFileNames(user) {
    return (await user.listRecords('/file-items')).map(({ name }) => name).sort();
}
