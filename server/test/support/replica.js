/** The records that a device holds after applying `/sync` answers as the API reference describes. */
export function createReplica(user, { limit = 1000 } = {}) {
    let records = new Map();
    let replacement = null;
    let since;
    let cursor;

    function dropOtherProjects(projectIds) {
        for (const [key, record] of records) {
            const projectId = key.startsWith('projects/') ? record.id : record.projectId;
            const isOwnWork = /^(timeEntries|timeRequests|submissions)\//.test(key) && record.userId === user.id;
            if (projectId && !projectIds.includes(projectId) && !isOwnWork) {
                records.delete(key);
            }
        }
    }

    async function pullPage() {
        const page = await user.getJson('/sync', { since, cursor, limit });
        replacement = page.reset ? new Map() : replacement;
        const target = replacement ?? records;
        for (const [collection, ids] of Object.entries(page.removed)) {
            ids.forEach((id) => target.delete(`${collection}/${id}`));
        }
        for (const [collection, changedRecords] of Object.entries(page.changes)) {
            changedRecords.forEach((record) => target.set(`${collection}/${record.id}`, record));
        }
        cursor = page.nextCursor ?? undefined;
        if (!cursor) {
            [records, replacement, since] = [target, null, page.nextSince];
        }
        dropOtherProjects(page.projectIds);
        return page;
    }

    async function pullAll() {
        do {
            await pullPage();
        } while (cursor);
        return Object.fromEntries(records);
    }

    return { pullPage, pullAll };
}
