export const userImportRoutes = [];
