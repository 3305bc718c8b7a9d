export const adjustmentRoutes = {};
