export const shiftRoutes = {};
