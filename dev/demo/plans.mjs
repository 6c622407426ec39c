export async function seedPlans() {}
