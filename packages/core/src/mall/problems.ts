export const MALL_PROBLEMS = {
  mall_closed: 409,
  too_many_pickups: 409,
  claims_paused: 409,
  wechat_not_set_up: 409,
} as const;
