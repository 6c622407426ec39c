import { getLocalDate } from '@chalkline/domain/dates';
import { matchesDefectFilter } from '@chalkline/domain/defectFilters';
import { buildDefectHistory, listRepairPhotoIds } from '@chalkline/domain/defectHistory';
import { isDefectOverdue } from '@chalkline/domain/defects';
import { VISIBLE_FILE_ITEMS_SQL } from '../fileItems/queries.js';
import { getOrganization } from '../organizations/queries.js';
import { VISIBLE_PROJECTS_SQL } from '../projects/queries.js';
import { getVisibleRow, listVisibleRowsById } from '../records/queries.js';
import { VISIBLE_USERS_SQL } from '../users/queries.js';
import * as queries from './queries.js';

async function getRowsById(transaction, actor, visibleRecordsSql, ids) {
    const rows = await listVisibleRowsById(transaction, actor, visibleRecordsSql, [...new Set(ids)]);
    return new Map(rows.map((row) => [row.id, row]));
}

function groupEventsByDefect(defects, events) {
    const eventsByDefectId = new Map(defects.map(({ id }) => [id, []]));
    events.forEach((event) => eventsByDefectId.get(event.defectId).push(event));
    return eventsByDefectId;
}

function buildReportDefect(defect, events, { photosById, plans, getUserName, timeZone, today }) {
    const history = buildDefectHistory(events);
    const closingEvent = defect.status === 'closed' && history.find(({ changes }) => changes.status?.to === 'closed');
    const repairPhotos = listRepairPhotoIds(defect, history).map((id) => {
        const { at } = history.find(({ photoIds }) => photoIds.includes(id));
        return { ...photosById.get(id), addedOn: getLocalDate(at, timeZone) };
    });
    return {
        ...defect,
        isOverdue: isDefectOverdue(defect, today),
        responsibleNames: defect.responsibleIds.map(getUserName),
        creatorName: getUserName(defect.createdBy),
        createdOn: getLocalDate(defect.createdAt, timeZone),
        closedOn: closingEvent ? getLocalDate(closingEvent.at, timeZone) : null,
        plan: plans.find(({ id }) => id === defect.pin?.planId) ?? null,
        photos: defect.photoIds.map((id) => photosById.get(id)),
        repairPhotos,
    };
}

/** Reads all that the PDF and the CSV show. Defects are in number order, so a reader can find a plan's pin. */
export async function getDefectReport(transaction, actor, { projectId, filter }) {
    const project = await getVisibleRow(transaction, actor, VISIBLE_PROJECTS_SQL, projectId);
    const organization = await getOrganization(transaction);
    const issuedAt = new Date();
    const today = getLocalDate(issuedAt, organization.timeZone);

    const projectDefects = await queries.listProjectDefects(transaction, actor, project.id);
    const defects = projectDefects.filter((defect) => matchesDefectFilter(defect, filter, today));
    const defectIds = defects.map(({ id }) => id);
    const events = await queries.listStatusAndCommentEvents(transaction, actor, defectIds);
    const plans = await queries.listProjectPlans(transaction, actor, project.id);
    const photoIds = [...defects, ...events].flatMap((record) => record.photoIds);
    const photosById = await getRowsById(transaction, actor, VISIBLE_FILE_ITEMS_SQL, photoIds);
    const usersById = await getRowsById(transaction, actor, VISIBLE_USERS_SQL, [
        actor.id,
        project.leadId,
        ...filter.responsibleIds,
        ...defects.flatMap((defect) => [defect.createdBy, ...defect.responsibleIds]),
    ]);

    // The filter can name an id that is no user of this organization.
    const getUserName = (id) => usersById.get(id)?.displayName ?? '–';
    const eventsByDefectId = groupEventsByDefect(defects, events);
    const lookups = { photosById, plans, getUserName, timeZone: organization.timeZone, today };
    return {
        organization,
        project: { ...project, leadName: getUserName(project.leadId) },
        filter: { ...filter, responsibleNames: filter.responsibleIds.map(getUserName) },
        issuedAt,
        issuerName: getUserName(actor.id),
        plans: plans.filter((plan) => defects.some(({ pin }) => pin?.planId === plan.id)),
        defects: defects.map((defect) => buildReportDefect(defect, eventsByDefectId.get(defect.id), lookups)),
    };
}
