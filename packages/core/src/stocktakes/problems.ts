export const STOCKTAKE_PROBLEMS = {
  stocktake_under_way: 409,
  stocktake_not_open: 409,
  stocktake_closed: 409,
  stocktake_empty: 422,
} as const;
