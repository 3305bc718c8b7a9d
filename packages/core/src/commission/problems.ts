export const COMMISSION_PROBLEMS = { month_closed: 409, month_not_due: 409 } as const;
