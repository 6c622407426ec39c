import { buildAlert } from '@chalkline/mobile/src/runtime/alerts';

const REVIEWED_SQL = `data ->> 'status' IN ('approved', 'rejected')`;

// Each links to the latest record of `collection` that meets `conditionSql`.
const CANNED_NOTIFICATIONS = {
    defect: {
        collection: 'defects',
        conditionSql: `data ->> 'status' = 'open' AND data ->> 'number' IS NOT NULL`,
        buildFields: ({ number, title, createdBy }) => ({
            type: 'defect_assigned',
            params: { number, title, actorId: createdBy },
        }),
    },
    chat: {
        collection: 'messages',
        buildFields: (message) => ({
            type: 'chat_message',
            params: { messageId: message.id, actorId: message.senderId },
            target: { collection: 'channels', id: message.channelId },
            message,
        }),
    },
    timeRequest: {
        collection: 'timeRequests',
        conditionSql: REVIEWED_SQL,
        buildFields: ({ status, type, proposedStart, reviewerId }) => ({
            type: `time_request_${status}`,
            params: { requestType: type, startsAt: proposedStart, actorId: reviewerId },
        }),
    },
    form: {
        collection: 'submissions',
        conditionSql: REVIEWED_SQL,
        buildFields: ({ status, templateName, reviewerId }) => ({
            type: `submission_${status}`,
            params: { title: templateName, actorId: reviewerId },
        }),
    },
    appointment: {
        collection: 'appointments',
        buildFields: ({ title, startsAt }, project) => ({
            type: 'appointment_changed',
            params: { title, startsAt, actorId: project.leadId },
        }),
    },
};

export const CANNED_NOTIFICATION_NAMES = Object.keys(CANNED_NOTIFICATIONS);

/** Builds the alert `name` about a record of the signed-in user. The server stores no notification for it. */
export async function buildCannedAlert({ sessionStore, i18n }, name) {
    const { records, profileStore, serverClock } = sessionStore.getState().workspace;
    const { collection, conditionSql = 'true', buildFields } = CANNED_NOTIFICATIONS[name];
    const [record] = await records.selectRecords(
        `WHERE collection = ? AND ${conditionSql} ORDER BY data ->> 'updatedAt' DESC LIMIT 1`,
        [collection],
    );
    if (!record) {
        throw new Error(`The signed-in user has no record in ${collection} for the canned notification "${name}"`);
    }
    const notification = {
        id: `canned-${name}`,
        target: { collection, id: record.id },
        ...buildFields(record, await records.findRecord('projects', record.projectId)),
    };
    return buildAlert(
        { t: i18n.t, timeZone: profileStore.getState().organization.timeZone, getNow: serverClock.now },
        {
            ...notification,
            actor: await records.findRecord('users', notification.params.actorId),
            channel: await records.findRecord('channels', notification.target.id),
        },
    );
}
