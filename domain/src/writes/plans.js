import { ConflictError, ForbiddenError } from '../errors.js';
import { canManagePlans } from '../permissions/plans.js';
import { planNameSchema } from '../plans.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

export function assertCanManagePlans(actor, project) {
    if (!canManagePlans(actor, project)) {
        throw new ForbiddenError(`User ${actor.id} cannot manage the plans of project ${project.id}`);
    }
}

export function applyPlanUpdate(plan, write) {
    return { ...plan, ...acceptLatestChanges(write, parseInput(planNameSchema.partial(), write.payload)) };
}

export function assertPlanUnused(pinCount) {
    if (pinCount > 0) {
        throw new ConflictError('plan_has_pins', { pinCount });
    }
}
