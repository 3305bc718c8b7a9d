import * as z from 'zod';
import {
  Code,
  Done,
  Id,
  Instant,
  LIMITS,
  PageQuery,
  pageOf,
  Price,
  requiredText,
  text,
} from '../api/fields';
import { route } from '../api/route';
import { restricted, secret } from '../api/visibility';
import { PriceChange, Prices } from './prices';
import { MAX_PRODUCT_NAME } from './variants';

export const CATALOG_LIMITS = {
  variants: 100,
  /** Products in one change of prices, or archived at once. */
  products: 5000,
  photos: 6,
  photoBytes: 10 * 1024 * 1024,
} as const;

/** A product without stock counts as unused once nothing of it has moved for this long. */
export const UNUSED_AFTER_DAYS = 90;

export const Product = z.object({
  id: Id,
  name: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  brand: z.string(),
  model: z.string(),
  /** With `color`, what tells the products of one brand and model apart. The name holds both. */
  storage: z.string(),
  color: z.string(),
  category: z.string(),
  serialTracked: z.boolean(),
  /** Sold without stock, such as fitting a film or moving data. */
  service: z.boolean(),
  /** A service whose price is collected for a carrier. */
  passThrough: z.boolean(),
  giftable: z.boolean(),
  /** False once archived: it is neither listed nor sold. */
  active: z.boolean(),
  ...Prices.shape,
  /** A store that holds this many or fewer is running low. */
  lowStock: z.int().nullable(),
  /** The first is the cover. */
  photoIds: z.array(Id),
  /** Lower-case words, pinyin and initials, made by the server so that devices need no dictionary. */
  searchText: z.string(),
});
export type Product = z.output<typeof Product>;

export const ProductFields = z.object({
  name: requiredText(MAX_PRODUCT_NAME),
  sku: requiredText(64),
  barcode: Code.nullish(),
  brand: text(40).optional(),
  model: text(60).optional(),
  storage: text(24).optional(),
  color: text(24).optional(),
  category: text(40).optional(),
  serialTracked: z.boolean(),
  service: z.boolean().optional(),
  passThrough: z.boolean().optional(),
  giftable: z.boolean().optional(),
  active: z.boolean().optional(),
  retailPrice: Price,
  memberPrice: Price.nullish(),
  floorPrice: Price.nullish(),
  wholesalePrice: restricted('wholesale.view', Price.nullable()),
  cost: restricted('cost.view', Price),
  lowStock: z.int().min(0).max(LIMITS.qty).nullish(),
});
export type ProductFields = z.output<typeof ProductFields>;

export const catalogRoutes = {
  listProducts: route({
    method: 'GET',
    path: '/api/products',
    summary: 'List products, or search them by name, SKU, barcode, model, pinyin or initials',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery.extend({ q: text(100).optional() }),
    reply: pageOf(Product),
    topics: ['products'],
  }),
  getProduct: route({
    method: 'GET',
    path: '/api/products/{productId}',
    summary: 'Read a product',
    access: 'signed-in',
    scope: 'company',
    reply: Product,
    topics: ['products'],
  }),
  createProduct: route({
    method: 'POST',
    path: '/api/products',
    summary: 'Add a product',
    access: 'products.edit',
    scope: 'company',
    input: ProductFields.extend({ id: Id.optional() }),
    reply: Product,
  }),
  updateProduct: route({
    method: 'PATCH',
    path: '/api/products/{productId}',
    summary: 'Change a product; fields left out stay as they are',
    access: 'products.edit',
    scope: 'company',
    input: ProductFields.partial(),
    reply: Product,
  }),
  createProductSet: route({
    method: 'POST',
    path: '/api/product-sets',
    summary: "Add several products, such as a model's variants: all of them or none",
    access: 'products.edit',
    scope: 'company',
    input: z.object({ products: z.array(ProductFields).min(1).max(CATALOG_LIMITS.variants) }),
    reply: z.object({ items: z.array(Product) }),
  }),
  changePrices: route({
    method: 'POST',
    path: '/api/price-changes',
    summary: 'Change many prices at once, unless one of them is no longer what `from` says',
    access: 'products.edit',
    scope: 'company',
    input: z.object({
      changes: z
        .array(z.object({ productId: Id, from: Prices.partial(), to: Prices.partial() }))
        .min(1)
        .max(CATALOG_LIMITS.products),
    }),
    reply: Done,
  }),
  listPriceChanges: route({
    method: 'GET',
    path: '/api/products/{productId}/price-changes',
    summary: "Every change of a product's prices, newest first",
    access: 'signed-in',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(PriceChange),
    topics: ['products'],
  }),
  listUnusedProducts: route({
    method: 'GET',
    path: '/api/unused-products',
    summary: `Goods that no store holds and that have not moved for ${UNUSED_AFTER_DAYS} days`,
    access: 'products.edit',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(
      Product.pick({ id: true, name: true, sku: true }).extend({ lastMovedAt: Instant.nullable() }),
    ),
    topics: ['products', 'stock'],
  }),
  archiveProducts: route({
    method: 'POST',
    path: '/api/archived-products',
    summary: 'Archive products, unless a store still holds one of them',
    access: 'products.edit',
    scope: 'company',
    input: z.object({ productIds: z.array(Id).min(1).max(CATALOG_LIMITS.products) }),
    reply: Done,
  }),
  addProductPhoto: route({
    method: 'POST',
    path: '/api/products/{productId}/photos',
    summary: 'Add a PNG, JPEG or WebP of up to 10 MB, in base64',
    access: 'products.edit',
    scope: 'company',
    bodyBytes: Math.ceil(CATALOG_LIMITS.photoBytes * 1.4),
    input: z.object({ image: secret(z.string()) }),
    reply: Product,
  }),
  removeProductPhoto: route({
    method: 'DELETE',
    path: '/api/products/{productId}/photos/{photoId}',
    summary: 'Delete a photo',
    access: 'products.edit',
    scope: 'company',
    reply: Product,
  }),
  getProductPhoto: route({
    method: 'GET',
    path: '/api/product-photos/{photoId}',
    summary: 'A photo as a JPEG in base64. It never changes',
    access: 'signed-in',
    scope: 'company',
    input: z.object({ size: z.enum(['thumbnail', 'picture']).default('picture') }),
    reply: z.object({ jpeg: z.string() }),
  }),
};
