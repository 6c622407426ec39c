import { isLabel } from '../stepContext';

const SINGLE_NOTIFICATION_TYPE = /^(appointment_(created|cancelled)|submission_|time_request_)/;

function expectUnique(values) {
    expect(values).toEqual([...new Set(values)]);
}

function countUpdates(writeLog, id, matchesPayload) {
    return writeLog.entries.filter(
        ({ op, docId, payload }) => op === 'update' && docId === id && matchesPayload(payload),
    ).length;
}

function expectOneEventPerWrite(writeLog, defect, events) {
    expect(events.filter(({ type }) => type === 'created')).toHaveLength(1);
    expectUnique(events.flatMap(({ changes }) => Object.values(changes).map(({ to }) => to)).filter(isLabel));

    const statuses = events.map(({ changes }) => changes.status?.to).filter(Boolean);
    for (const status of new Set(statuses)) {
        const writeCount = countUpdates(writeLog, defect.id, (payload) => payload.status === status);
        expect(statuses.filter((other) => other === status).length).toBeLessThanOrEqual(writeCount);
    }
}

/** No write has left a second event, number, version, time entry or notification. */
export function expectNoRepeatedEffects({ observer, writeLog }, firstSyncs) {
    const { defects, defectEvents, templates, timeEntries, timeRequests } = firstSyncs.get(observer);
    for (const defect of defects) {
        const events = defectEvents.filter(({ defectId }) => defectId === defect.id);
        expectOneEventPerWrite(writeLog, defect, events);
    }
    expectUnique(defects.map(({ projectId, number }) => `${projectId}/${number}`));

    for (const { id, version } of templates) {
        expect(version).toBeLessThanOrEqual(1 + countUpdates(writeLog, id, ({ fields }) => fields));
    }

    const requestedIds = timeEntries.filter(({ source }) => source === 'request').map(({ id }) => id);
    const approvedIds = timeRequests.filter(({ status }) => status === 'approved').map(({ entryId }) => entryId);
    expect(new Set(requestedIds)).toEqual(new Set(approvedIds));

    for (const { notifications } of firstSyncs.values()) {
        const keys = notifications.map(({ type, target }) => `${type}/${target.id}`);
        expectUnique(keys.filter((key) => SINGLE_NOTIFICATION_TYPE.test(key)));
    }
}
