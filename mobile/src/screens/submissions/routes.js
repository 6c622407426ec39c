export const submissionRoutes = [];
