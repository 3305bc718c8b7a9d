export const SHIFT_PROBLEMS = {
  shift_closed: 409,
  float_already_set: 409,
  drawer_changed: 409,
} as const;
