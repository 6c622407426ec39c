export const timeRequestRoutes = [];
