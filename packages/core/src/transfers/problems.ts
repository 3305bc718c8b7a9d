export const TRANSFER_PROBLEMS = {
  transfer_same_store: 422,
  transfer_store_closed: 409,
  transfer_moved_on: 409,
  transfer_lacks_goods: 409,
  transfer_exceeded: 409,
} as const;
