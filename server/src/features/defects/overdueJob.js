import { getLocalDate } from '@chalkline/domain/dates';
import { buildDefectNotification } from '@chalkline/domain/writes/defects';
import { runWriteTransaction } from '../../db/transactions.js';
import { notifyUsers } from '../notifications/service.js';
import * as queries from './queries.js';

async function remindResponsibleUsers(transaction, today) {
    for (const defect of await queries.insertOverdueReminders(transaction, today)) {
        await notifyUsers(transaction, null, buildDefectNotification('defect_overdue', defect, defect.responsibleIds));
    }
}

/** Sends one reminder per defect and due date, once that date has ended in the organization's time zone. */
export async function sendOverdueReminders(context, now = new Date()) {
    for (const { orgId, timeZone, dueDate } of await queries.listEarliestUnremindedDueDates(context.pool)) {
        const today = getLocalDate(now, timeZone);
        if (dueDate < today) {
            // A failure in one organization must not delay the others. The next run retries it.
            await runWriteTransaction(context, orgId, (transaction) =>
                remindResponsibleUsers(transaction, today),
            ).catch((error) => context.logger.error({ error, orgId }, 'Overdue reminders failed'));
        }
    }
}
