export const fileRoutes = [];
