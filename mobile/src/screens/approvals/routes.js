export const approvalRoutes = [];
