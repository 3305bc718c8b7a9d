export const reconciliationRoutes = {};
