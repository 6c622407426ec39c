export const APPOINTMENT_INDEXES = [];
