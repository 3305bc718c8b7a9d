export const tradeInRoutes = {};
