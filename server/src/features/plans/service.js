import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { planUploadSchema } from '@chalkline/domain/plans';
import { parseInput } from '@chalkline/domain/validation';
import { applyPlanUpdate, assertCanManagePlans, assertPlanUnused } from '@chalkline/domain/writes/plans';
import { queueSyncHint } from '../../realtime/events.js';
import { getActorProject, readAsActor } from '../auth/actor.js';
import { insertMediaReferences } from '../files/queries.js';
import { writeWithMedia } from '../files/service.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import { renderPlanImage } from './planImage.js';
import * as queries from './queries.js';

export function getPlanAudience({ projectId }) {
    return { scope: 'project', projectId };
}

async function getEditablePlan(transaction, actor, id) {
    const plan = await getVisibleRow(transaction, actor, queries.VISIBLE_PLANS_SQL, id);
    assertCanManagePlans(actor, getActorProject(actor, plan.projectId));
    return plan;
}

async function withTemporaryFile(bytes, processFile) {
    const file = { path: path.join(tmpdir(), randomUUID()), size: bytes.length };
    try {
        await writeFile(file.path, bytes, { mode: 0o600 });
        return await processFile(file);
    } finally {
        await rm(file.path, { force: true });
    }
}

/** Answers 401, 403 or 404 before an upload is received and rendered. */
export function authorizePlanUpload(context, session, projectId) {
    return readAsActor(context, session, (transaction, actor) =>
        assertCanManagePlans(actor, getActorProject(actor, projectId)),
    );
}

async function insertPlanWithMedia(transaction, actor, plan) {
    assertCanManagePlans(actor, getActorProject(actor, plan.projectId));
    await insertMediaReferences(transaction, actor.id, {
        collection: 'plans',
        recordId: plan.id,
        storageKeys: [plan.storageKey],
    });
    await queries.insertPlan(transaction, plan);
    queueSyncHint(transaction, getPlanAudience(plan));
    return getEditablePlan(transaction, actor, plan.id);
}

export async function createPlan(context, session, { projectId, filePath, fields }) {
    const { name, pageNumber } = parseInput(planUploadSchema, fields);
    return withTemporaryFile(await renderPlanImage(filePath, pageNumber), (file) =>
        writeWithMedia(context, session, file, (transaction, actor, media) =>
            insertPlanWithMedia(transaction, actor, { ...media, id: randomUUID(), projectId, name }),
        ),
    );
}

export async function updatePlan(transaction, actor, write) {
    const plan = await getEditablePlan(transaction, actor, write.docId);
    await queries.savePlan(transaction, applyPlanUpdate(plan, write));
}

export async function deletePlan(transaction, actor, write) {
    const { id, projectId } = await getEditablePlan(transaction, actor, write.docId);
    assertPlanUnused(await queries.countPins(transaction, { id, projectId }));
    await queries.deletePlan(transaction, id);
    await recordRemovals(transaction, 'plans', [{ id, projectId }]);
}
