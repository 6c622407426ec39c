export async function anonymizeDueUsers() {}
