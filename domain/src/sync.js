/** True when a pull from `since` must replace all of the phone's records. `since` is undefined in a first sync. */
export function needsReset({ organizationClock, rightsChangedAt }, since) {
    if (since === undefined) {
        return false;
    }
    // A `since` beyond the clock comes from a database that was restored to an earlier state.
    return since > organizationClock || (rightsChangedAt !== null && since < rightsChangedAt);
}

/** Lists the projects that the actor joined after `since`. A pull includes their earlier records. */
export function listGrantedProjectIds(actor, since) {
    return actor.projects.filter(({ grantedAt }) => Date.parse(grantedAt) > Date.parse(since)).map(({ id }) => id);
}
