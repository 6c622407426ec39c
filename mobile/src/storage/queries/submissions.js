export const SUBMISSION_INDEXES = [];
