const WINDOW_GROWTH_FACTOR = 10;

/**
 * Returns the first `limit` records of `selectCandidates(windowSize)` that pass `isMatch`.
 * SQLite cannot ignore accents, so a search runs here, over a window that grows until the page is full.
 */
export async function selectMatches({ selectCandidates, isMatch, limit }, windowSize = limit) {
    const candidates = await selectCandidates(windowSize);
    const matches = candidates.filter(isMatch);
    if (matches.length >= limit || candidates.length < windowSize) {
        return matches.slice(0, limit);
    }
    return selectMatches({ selectCandidates, isMatch, limit }, windowSize * WINDOW_GROWTH_FACTOR);
}
