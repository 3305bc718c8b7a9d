export const priceProtectionRoutes = {};
