/** Joins the parts that are present, as in "#32 · Plant room · Plumbing". */
export function joinDetails(parts) {
    return parts.filter(Boolean).join(' · ');
}

/** "Marek Kowalski +1" for two users, and empty text for none. */
export function summarizeNames([firstUser, ...otherUsers]) {
    return otherUsers.length > 0 ? `${firstUser.displayName} +${otherUsers.length}` : (firstUser?.displayName ?? '');
}
