export const carrierRoutes = {};
