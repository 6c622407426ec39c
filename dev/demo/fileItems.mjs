export async function seedFileItems() {}
