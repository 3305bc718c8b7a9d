import { api } from '@phone-retail/core';
import { found, handle, type Area } from '../platform';
import {
  createProduct,
  findProduct,
  listProducts,
  productCollection,
  updateProduct,
} from './products';

export { createProduct, findProduct, findProductByCode, holdProducts } from './products';
export type { ProductRow } from './tables';

export const catalogArea: Area = {
  handlers: [
    handle(api.listProducts, listProducts),
    handle(api.getProduct, async (work, { productId }) =>
      found(await findProduct(work, productId)),
    ),
    handle(api.createProduct, createProduct),
    handle(api.updateProduct, updateProduct),
  ],
  collections: [productCollection],
  constraints: { product_sku: 'sku_taken', product_barcode: 'barcode_taken' },
};
