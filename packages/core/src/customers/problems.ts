export const CUSTOMER_PROBLEMS = {
  customer_phone_taken: 409,
  customer_unknown: 422,
  too_few_points: 409,
  too_many_tags: 409,
  tag_follows_rule: 422,
} as const;
