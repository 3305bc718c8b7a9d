export const depositRoutes = {};
