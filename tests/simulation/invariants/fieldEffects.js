import { isLocalKey } from '@chalkline/mobile/src/storage/unsentMedia';
import { isLabel } from '../stepContext';

/** True if `actual` holds `written`. The server replaces local media keys, and can add properties to an object. */
function holdsValue(actual, written) {
    if (typeof written === 'string' && isLocalKey(written)) {
        return typeof actual === 'string' && !isLocalKey(actual);
    }
    if (written === null || typeof written !== 'object') {
        return actual === written;
    }
    return (
        actual?.length === written.length &&
        Object.entries(written).every(([key, value]) => holdsValue(actual?.[key], value))
    );
}

function areMembersAdded({ value, record, competingWrites }) {
    const removedIds = competingWrites.flatMap(({ payload }) => payload.removeMemberIds);
    return value.every((id) => record.memberIds.includes(id) || removedIds.includes(id));
}

function areMembersRemoved({ value, record, competingWrites }) {
    const addedIds = competingWrites.flatMap(({ payload }) => [payload.addMemberIds, payload.leadId].flat());
    return value.every((id) => !record.memberIds.includes(id) || addedIds.includes(id));
}

/** The field holds this write's value or a competing one, but never the text that the user saw and replaced. */
function holdsLatestValue({ field, value, record, baseRecord, competingWrites }) {
    const competingValues = competingWrites
        .filter(
            ({ payload, isRetried }) => isRetried || !isLabel(payload[field]) || payload[field] !== baseRecord?.[field],
        )
        .map(({ payload }) => payload[field]);
    return [value, ...competingValues].some((candidate) => holdsValue(record[field], candidate));
}

// Overlapping breaks merge, and a clock-out or a correction cuts off those outside the entry.
function holdsBreak({ value: [{ startsAt }], record }) {
    const isCutOff = record.source === 'request' || (record.clockOut !== null && record.clockOut <= startsAt);
    return (
        isCutOff || record.breaks.some((other) => other.startsAt <= startsAt && (other.endsAt ?? startsAt) >= startsAt)
    );
}

// The fields that the server does not simply store.
const CHECKS_BY_FIELD = {
    addMemberIds: areMembersAdded,
    memberIds: areMembersAdded,
    removeMemberIds: areMembersRemoved,
    number: ({ record }) => record.number !== '',
    // The admin who demotes a lead takes over their projects.
    leadId: (effect) => holdsLatestValue(effect) || effect.record.leadId === effect.observer.id,
    coverPhotoId: (effect) => holdsLatestValue(effect) || isCoverDeleted(effect),
    // A new defect is accepted without its pin if the plan has been removed.
    pin: (effect) =>
        holdsLatestValue(effect) || !effect.serverRecords.plans.some(({ id }) => id === effect.value.planId),
    clockIn: ({ value, record }) => record.clockIn === value || record.source === 'request',
    clockOut: ({ record }) => record.clockOut !== null,
    breaks: holdsBreak,
    // A review is final, so no other can replace it.
    reviewComment: ({ value, record }) => record.reviewComment === value,
    lastReadAt: ({ value, record }) => record.lastReadAt >= value,
    // The next message makes a channel's notification unread again.
    readAt: ({ record, baseRecord }) => record.readAt !== null || record.createdAt > baseRecord.createdAt,
};

function isCoverDeleted({ value, record, competingWrites, serverRecords }) {
    const coverIds = [value, ...competingWrites.map(({ payload }) => payload.coverPhotoId)].filter(Boolean);
    return (
        record.coverPhotoId === null &&
        coverIds.some((coverId) => !serverRecords.fileItems.some(({ id }) => id === coverId))
    );
}

/** Lists the fields of the delivered `write` that have left no trace in `context.record`. */
export function listLostFields({ payload, baseRecord }, context) {
    // `reopenCount` is the precondition of a status change.
    const { reopenCount, ...values } = payload;
    return Object.keys(values).filter((field) => {
        const hasEffect = CHECKS_BY_FIELD[field] ?? holdsLatestValue;
        return !hasEffect({ ...context, field, value: values[field], baseRecord });
    });
}
