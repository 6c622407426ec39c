export async function sendOverdueReminders() {}
