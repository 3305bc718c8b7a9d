import { api } from '@phone-retail/core';
import { found, handle, handlePrepared, type Area } from '../platform';
import { archiveProducts, listUnusedProducts } from './archive';
import { createProduct, createProductSet, updateProduct } from './editing';
import { addPhoto, getPhoto, photoFromUpload, removePhoto } from './photos';
import { changePrices, listPriceChanges } from './prices';
import { findProduct, listProducts, productCollection } from './products';

export { createProduct, updateProduct } from './editing';
export { getPhoto, photoFromUpload, sealPhoto, type Photo } from './photos';
export { findProduct, findProductByCode, holdProducts } from './products';
export type { ProductRow } from './tables';
export { planProducts, upsertProducts, type ProductPlan, type ProductUpsert } from './upsert';

export const catalogArea: Area = {
  handlers: [
    handle(api.listProducts, listProducts),
    handle(api.getProduct, async (work, { productId }) =>
      found(await findProduct(work, productId)),
    ),
    handle(api.createProduct, createProduct),
    handle(api.updateProduct, updateProduct),
    handle(api.createProductSet, createProductSet),
    handle(api.changePrices, changePrices),
    handle(api.listPriceChanges, listPriceChanges),
    handle(api.listUnusedProducts, listUnusedProducts),
    handle(api.archiveProducts, archiveProducts),
    handlePrepared(api.addProductPhoto, (_, { image }) => photoFromUpload(image), addPhoto),
    handle(api.removeProductPhoto, removePhoto),
    handle(api.getProductPhoto, getPhoto),
  ],
  collections: [productCollection],
  constraints: { product_sku: 'sku_taken', product_barcode: 'barcode_taken' },
};
