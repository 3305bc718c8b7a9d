export const ADJUSTMENT_PROBLEMS = {
  adjustment_closed: 409,
  unit_not_faulty: 409,
  unit_not_lost: 409,
} as const;
