/**
 * Returns the entries of `changes` that no later write has set, and stamps them in `write.fieldStamps`.
 * A tie goes to this write, which is the later arrival.
 */
export function acceptLatestChanges(write, changes) {
    const writeTime = Date.parse(write.writtenAt);
    const acceptedEntries = Object.entries(changes).filter(
        ([field]) => writeTime >= (write.fieldStamps[field] ?? -Infinity),
    );
    for (const [field] of acceptedEntries) {
        write.fieldStamps[field] = writeTime;
    }
    return Object.fromEntries(acceptedEntries);
}
