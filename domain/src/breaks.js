// A break is `{ startsAt, endsAt }` in UTC ISO text, which sorts by time. `endsAt` is null while it runs.

function getLaterEnd(first, second) {
    if (first === null || second === null) {
        return null;
    }
    return first > second ? first : second;
}

function joinOverlappingBreaks(sortedBreaks) {
    const joinedBreaks = [];
    for (const { startsAt, endsAt } of sortedBreaks) {
        const previous = joinedBreaks.at(-1);
        if (previous?.endsAt === null) {
            previous.endsAt = endsAt;
        } else if (previous && startsAt < previous.endsAt) {
            previous.endsAt = getLaterEnd(previous.endsAt, endsAt);
        } else {
            joinedBreaks.push({ startsAt, endsAt });
        }
    }
    return joinedBreaks;
}

export function findRunningBreak(breaks) {
    return breaks.find(({ endsAt }) => endsAt === null) ?? null;
}

/** Adds `newBreaks`, and ends a running break. A recorded break is never shortened or removed. */
export function mergeBreaks(recordedBreaks, newBreaks) {
    const endedBreaks = recordedBreaks.filter(({ endsAt }) => endsAt !== null);
    const breaksByStart = new Map(
        [...recordedBreaks, ...newBreaks, ...endedBreaks].map((item) => [item.startsAt, item]),
    );
    return joinOverlappingBreaks([...breaksByStart.keys()].sort().map((startsAt) => breaksByStart.get(startsAt)));
}

/** Keeps the parts of `breaks` that lie between `start` and `end`. A running break ends at `end`. */
export function clipBreaks(breaks, start, end) {
    return breaks
        .map(({ startsAt, endsAt }) => ({
            startsAt: startsAt > start ? startsAt : start,
            endsAt: endsAt !== null && endsAt < end ? endsAt : end,
        }))
        .filter(({ startsAt, endsAt }) => startsAt < endsAt);
}
