export async function seedDeletionRequests() {}
