export async function seedTimeRequests() {}
