export const INVOICE_PROBLEMS = {
  invoicing_not_set_up: 409,
  invoice_secret_required: 422,
  invoice_exists: 409,
  nothing_to_invoice: 409,
  invoice_outdated: 409,
} as const;
