import * as z from 'zod';
import { Code, Id, PageQuery, pageOf, Price, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';

export const Product = z.object({
  id: Id,
  name: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  brand: z.string(),
  model: z.string(),
  category: z.string(),
  serialTracked: z.boolean(),
  /** Sold without stock, such as fitting a film or moving data. */
  service: z.boolean(),
  giftable: z.boolean(),
  active: z.boolean(),
  retailPrice: Price,
  memberPrice: Price.nullable(),
  floorPrice: Price.nullable(),
  wholesalePrice: restricted('wholesale.view', Price.nullable()),
  /** The usual purchase price. Stock carries the cost at which it was really received. */
  cost: restricted('cost.view', Price),
  /** Lower-case words, pinyin and initials, made by the server so that devices need no dictionary. */
  searchText: z.string(),
});
export type Product = z.output<typeof Product>;

export const ProductFields = z.object({
  name: requiredText(100),
  sku: requiredText(64),
  barcode: Code.nullish(),
  brand: text(40).optional(),
  model: text(60).optional(),
  category: text(40).optional(),
  serialTracked: z.boolean(),
  service: z.boolean().optional(),
  giftable: z.boolean().optional(),
  active: z.boolean().optional(),
  retailPrice: Price,
  memberPrice: Price.nullish(),
  floorPrice: Price.nullish(),
  wholesalePrice: restricted('wholesale.view', Price.nullable()),
  cost: restricted('cost.view', Price),
});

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
};
