export const formRoutes = [];
