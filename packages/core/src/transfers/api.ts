export const transferRoutes = {};
