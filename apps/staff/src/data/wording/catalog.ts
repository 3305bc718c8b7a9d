import { msg } from '@lingui/core/macro';
import type { CATALOG_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const catalogWording: Wording<typeof CATALOG_PROBLEMS> = {
  price_changed: msg`Someone has just changed one of these prices. Check the preview again.`,
  product_has_stock: msg`A store still holds this product. Sell it or write it off first.`,
  photo_too_large: msg`The photo is too large. Use one under 10 MB and 64 megapixels.`,
  photo_not_an_image: msg`That file is not a picture. Use a PNG, JPEG or WebP.`,
  too_many_photos: msg`A product has at most 6 photos. Delete one first.`,
};
