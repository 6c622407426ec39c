/** Covers breaks, clocking out and requesting a correction. */
export function canChangeTimeEntry(user, entry) {
    return entry.userId === user.id;
}

export function canWithdrawTimeRequest(user, request) {
    return request.userId === user.id;
}
