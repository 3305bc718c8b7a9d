export const INVOICE_PROBLEMS = {} as const;
