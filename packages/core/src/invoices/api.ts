export const invoiceRoutes = {};
