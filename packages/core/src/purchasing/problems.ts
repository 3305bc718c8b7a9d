export const PURCHASING_PROBLEMS = {
  supplier_name_taken: 409,
  already_reversed: 409,
  opening_set_again: 409,
  goods_have_moved: 409,
  unit_other_supplier: 409,
  unit_has_history: 409,
  counted_differently: 422,
} as const;
