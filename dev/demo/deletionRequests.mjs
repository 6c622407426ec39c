export async function seedDeletionRequests({ people: { max } }) {
    await max.requestDeletion();
}
