import { isLabel } from '../stepContext';
import { isItemOfWrite } from '../writeLog';
import { listLostFields } from './fieldEffects';

const PRIVATE_COLLECTIONS = ['channelStates', 'notifications'];

function isShownAsFailed(write) {
    const changes = write.phone?.device.listUnsentChanges() ?? [];
    return changes.some(({ error, items }) => error && items.some((item) => isItemOfWrite(item, write)));
}

/** Leaving a project deletes or hides the user's channel state and notifications for it. */
function isAffectedByAccessChange({ entries }, { phone, localFields, baseRecord }) {
    const { id } = phone.user;
    const changesAccess = ({ docId, payload }) => payload.removeMemberIds?.includes(id) || docId === id;
    return Boolean((localFields ?? baseRecord).projectId) && entries.some(changesAccess);
}

/** Lists the writes to the same record that may rightly take effect after `write`. */
function listCompetingWrites({ entries }, write) {
    const writeIndex = entries.indexOf(write);
    return entries.filter((other, index) => {
        const isSameRecord = other.collection === write.collection && other.docId === write.docId;
        const isEarlier =
            other.op === 'create' || (other.phone === write.phone && index <= writeIndex && !other.isRetried);
        return isSameRecord && !isEarlier;
    });
}

async function hasIntactMedia(observer, { mediaContents }, record) {
    const storageKeys = record.storageKeys ?? [(record.attachment ?? record).storageKey].filter(Boolean);
    const responses = await Promise.all(
        storageKeys.map((storageKey) =>
            observer.request('get', `/files/${storageKey}`).responseType('blob').expect(200),
        ),
    );
    const contents = responses.map(({ body }) => body.toString('base64'));
    return mediaContents.every((content) => contents.includes(content));
}

function findViolationOfFailedWrite({ op, payload }, record) {
    const hasLabel = Object.entries(payload).some(([field, value]) => isLabel(value) && record?.[field] === value);
    return hasLabel || (op === 'create' && record) ? 'It is shown as failed, but the server applied it' : null;
}

async function findViolationOfDeliveredWrite({ observer, writeLog }, write, { record, serverRecords }) {
    if (write.op === 'delete') {
        return record ? 'Its record still exists' : null;
    }
    const competingWrites = listCompetingWrites(writeLog, write);
    if (!record) {
        return competingWrites.some(({ op }) => op === 'delete') ? null : 'Its record is missing';
    }
    if (write.op === 'create' && !(await hasIntactMedia(observer, write, record))) {
        return 'The server holds other media';
    }
    const lostFields = listLostFields(write, { observer, record, serverRecords, competingWrites });
    return lostFields.length > 0 ? `It had no effect on ${lostFields.join(', ')}` : null;
}

/** Each saved write that its user did not discard has either taken effect on the server or is shown as failed. */
export async function expectWritesAppliedOrFailed(simulation, firstSyncs) {
    const { observer, writeLog } = simulation;
    const violations = [];
    for (const write of writeLog.entries.filter(({ isSaved, isDiscarded }) => isSaved && !isDiscarded)) {
        const { op, collection, docId, payload, phone } = write;
        const isPrivate = PRIVATE_COLLECTIONS.includes(collection);
        if (isPrivate && isAffectedByAccessChange(writeLog, write)) {
            continue;
        }
        const serverRecords = firstSyncs.get(isPrivate ? phone.user : observer);
        const record = serverRecords[collection].find(({ id }) => id === docId);
        const violation = isShownAsFailed(write)
            ? findViolationOfFailedWrite(write, record)
            : await findViolationOfDeliveredWrite(simulation, write, { record, serverRecords });
        if (violation) {
            violations.push({ violation, write: { op, collection, docId, payload }, record });
        }
    }
    expect(violations).toEqual([]);
}
