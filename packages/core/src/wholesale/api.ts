export const wholesaleRoutes = {};
