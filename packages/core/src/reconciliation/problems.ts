export const RECONCILIATION_PROBLEMS = {
  bill_unrecognised: 422,
  bill_too_large: 413,
  bill_incomplete: 422,
  bill_partial: 422,
  bill_empty: 422,
  bill_column_missing: 422,
  bill_cell_unreadable: 422,
  bill_numbers_rounded: 422,
  bill_of_another_merchant: 422,
  bill_day_not_over: 422,
  difference_settled: 409,
} as const;
