import { randomUUID } from 'node:crypto';
import { addDaysToDate, getInstant, getLocalDate } from '@chalkline/domain/dates';
import { getWeek } from '@chalkline/domain/periods';
import { getDemoDate, getDemoTime, TIME_ZONE } from './demoTime.mjs';

function getRange(date, startTime, endTime) {
    return { proposedStart: getInstant(date, startTime, TIME_ZONE), proposedEnd: getInstant(date, endTime, TIME_ZONE) };
}

/** Lists the person's entries before today as `{ id, date }`, latest first. */
async function listPastEntries(person) {
    const latestEnd = getDemoTime(-1, '20:00');
    return (await person.listRecords('timeEntries'))
        .filter(({ userId, clockOut }) => userId === person.id && clockOut !== null && clockOut < latestEnd)
        .sort((first, second) => second.clockIn.localeCompare(first.clockIn))
        .map(({ id, clockIn }) => ({ id, date: getLocalDate(clockIn, TIME_ZONE) }));
}

function requestCorrection(person, entry, times, reason) {
    const payload = { type: 'correction', entryId: entry.id, ...getRange(entry.date, ...times), reason };
    return person.createRecord('timeRequests', payload, getInstant(entry.date, '17:40', TIME_ZONE));
}

async function requestAbsence(person, dates, values, createdAt) {
    const groupId = dates.length > 1 ? randomUUID() : null;
    const requests = [];
    for (const date of dates) {
        const payload = { type: 'absence', groupId, ...getRange(date, '07:00', '15:00'), ...values };
        requests.push(await person.createRecord('timeRequests', payload, createdAt));
    }
    return requests;
}

function reviewRequest(reviewer, request, review) {
    const reviewedAt = getInstant(getLocalDate(request.createdAt, TIME_ZONE), '18:25', TIME_ZONE);
    return reviewer.updateRecord('timeRequests', request.id, review, reviewedAt);
}

async function seedCorrections({ marek, lena }) {
    const entries = await listPastEntries(marek);
    await requestCorrection(marek, entries[1], ['07:00', '15:30'], 'My phone was flat when I arrived.');

    const approved = await requestCorrection(marek, entries[5], ['06:50', '16:30'], 'We unloaded a late delivery.');
    await reviewRequest(lena, approved, { status: 'approved' });

    const rejected = await requestCorrection(marek, entries[6], ['06:15', '16:10'], 'I picked up anchors on the way.');
    const reviewComment = 'The depot opens at 06:30. Please send it again with that start.';
    await reviewRequest(lena, rejected, { status: 'rejected', reviewComment });
}

// This request overlaps the entry of that day, which ends at 14:20.
async function seedMissingEntry({ emre }, project) {
    const [{ date }] = await listPastEntries(emre);
    const reason = 'Came back to cover the slab before the rain.';
    const payload = { type: 'missing', projectId: project.id, ...getRange(date, '14:00', '17:00'), reason };
    await emre.createRecord('timeRequests', payload, getInstant(date, '17:15', TIME_ZONE));
}

async function seedAbsences({ marek, jonas, lena }, project) {
    const monday = getWeek(getDemoDate(14)).from;
    const vacationDates = [0, 1, 2, 3, 4].map((dayIndex) => addDaysToDate(monday, dayIndex));
    const vacation = { absenceType: 'vacation', projectId: project.id, reason: 'My sister’s wedding in Kraków.' };
    await requestAbsence(marek, vacationDates, vacation, getDemoTime(-1, '18:05'));

    const training = { absenceType: 'other', reason: 'First aid refresher course.' };
    await requestAbsence(lena, [addDaysToDate(monday, 9)], training, getDemoTime(-1, '12:20'));

    // Jonas has no entry on the last working day but one.
    const [, { date }] = await listPastEntries(marek);
    const sickness = { absenceType: 'sick', projectId: project.id };
    const [sickDay] = await requestAbsence(jonas, [date], sickness, getInstant(date, '06:20', TIME_ZONE));
    await reviewRequest(lena, sickDay, { status: 'approved' });
}

export async function seedTimeRequests({ people, projects }) {
    await seedCorrections(people);
    await seedMissingEntry(people, projects.hall);
    await seedAbsences(people, projects.hall);
}
