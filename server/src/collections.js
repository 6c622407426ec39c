import { appointments } from './features/appointments/collection.js';
import { channels } from './features/channels/collection.js';
import { channelStates } from './features/channelStates/collection.js';
import { defectEvents } from './features/defectEvents/collection.js';
import { defects } from './features/defects/collection.js';
import { fileItems } from './features/fileItems/collection.js';
import { messages } from './features/messages/collection.js';
import { notifications } from './features/notifications/collection.js';
import { plans } from './features/plans/collection.js';
import { projects } from './features/projects/collection.js';
import { submissions } from './features/submissions/collection.js';
import { templates } from './features/templates/collection.js';
import { timeEntries } from './features/timeEntries/collection.js';
import { timeRequests } from './features/timeRequests/collection.js';
import { users } from './features/users/collection.js';

/**
 * Every synced collection, in pull order. REST, Outbox, sync, file access and the socket all work from these:
 *
 * - `name`, `path`: its name in Outbox and sync, and its REST path
 * - `visibleRecordsSql`: selects the records that `actor` can see (see features/records/queries.js)
 * - `toRecord(row)`: optional; converts a selected row to its record
 * - `projectField`: the field that holds the record's project id, if it has one
 * - `filterFields`: the fields that a REST list can filter by
 * - `getAudience(record)`: whose sockets learn of a write to it (see realtime/events.js)
 * - `create`, `update`, `delete`: `(transaction, actor, write)`; a missing one answers 403
 */
export const collections = [
    users,
    projects,
    plans,
    defects,
    fileItems,
    defectEvents,
    appointments,
    timeEntries,
    timeRequests,
    templates,
    submissions,
    channels,
    channelStates,
    messages,
    notifications,
];

export function findCollection(name) {
    return collections.find((collection) => collection.name === name);
}
