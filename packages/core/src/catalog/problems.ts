export const CATALOG_PROBLEMS = {
  price_changed: 409,
  product_has_stock: 409,
  photo_too_large: 413,
  photo_not_an_image: 422,
  too_many_photos: 409,
} as const;
