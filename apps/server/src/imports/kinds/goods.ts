import { codeSpellings, nameWithVariant, normalizeCode, ProductFields } from '@phone-retail/core';
import type { ProductRow } from '../../catalog';
import type { Work } from '../../platform';
import { barcode, code, count, price, words } from '../cells';
import type { Entry, Fields } from '../kind';
import { forEachPolitely } from '../slices';

const { shape } = ProductFields;

const MAX_OPENING_QTY = 999_999;

/** The columns that say which product a row is about. */
export const productNaming = {
  name: {
    names: [
      '商品名称',
      '商品全名',
      '品名',
      '货品名称',
      '产品名称',
      '商品名',
      '名称',
      '商品',
      'name',
    ],
    type: words(shape.name),
  },
  sku: {
    names: [
      '商品编码',
      '商品编号',
      'SKU',
      'SKU编码',
      '货号',
      '商品代码',
      '货品编号',
      '产品编号',
      '编码',
      '编号',
    ],
    type: code(shape.sku),
  },
  barcode: {
    names: ['条码', '商品条码', '条形码', '商品条形码', '国际条码', '69码', 'EAN', 'barcode'],
    type: barcode(shape.barcode),
  },
  storage: {
    names: ['内存', '容量', '存储', '内存容量', '存储容量', '配置'],
    type: words(shape.storage),
  },
  color: { names: ['颜色', '机身颜色', '配色'], type: words(shape.color) },
} satisfies Fields;

export const stockFigures = {
  qty: {
    names: [
      '期初数量',
      '数量',
      '库存数量',
      '期初库存',
      '库存',
      '库存量',
      '当前库存',
      '结存数量',
      'qty',
    ],
    type: count(MAX_OPENING_QTY),
    isTotal: true,
  },
  cost: {
    names: [
      '成本价',
      '进货价',
      '进价',
      '采购价',
      '成本单价',
      '单位成本',
      '入库价',
      '参考进价',
      '成本',
      'cost',
    ],
    type: price,
  },
} satisfies Fields;

export type Naming = Entry<typeof productNaming>;

const COLUMNS = [
  'id',
  'sku',
  'skuCode',
  'barcode',
  'name',
  'serialTracked',
  'service',
  'cost',
] as const;
export type KnownProduct = Pick<ProductRow, (typeof COLUMNS)[number]>;

/** The key of the name that this row's product has, or would have. */
export const nameKeyOf = ({ name = '', storage = '', color = '' }: Naming): string =>
  normalizeCode(nameWithVariant(name, { storage, color }));

/** Gives a way to find the products that a row may mean: by its SKU, else its barcode, else its name. */
export async function productFinder({ db }: Work): Promise<(naming: Naming) => KnownProduct[]> {
  const bySku = new Map<string, KnownProduct>();
  const byBarcode = new Map<string | null, KnownProduct>();
  const byName = new Map<string, KnownProduct[]>();
  await forEachPolitely(await db.from('products').select(COLUMNS).execute(), (product) => {
    bySku.set(product.skuCode, product);
    byBarcode.set(product.barcode, product);
    const key = normalizeCode(product.name);
    const namesakes = byName.get(key);
    if (namesakes) namesakes.push(product);
    else byName.set(key, [product]);
  });

  return (naming) => {
    const { sku, barcode: scanned } = naming;
    if (sku !== undefined) return [bySku.get(normalizeCode(sku)) ?? []].flat();
    const [match] = codeSpellings(scanned ?? '').flatMap((each) => byBarcode.get(each) ?? []);
    if (match) return [match];
    const namesakes = byName.get(nameKeyOf(naming)) ?? [];
    // With another barcode, a namesake is another product.
    return scanned === undefined ? namesakes : namesakes.filter((product) => !product.barcode);
  };
}

/** The field by which a row names its product. */
export const namingField = (naming: Naming) =>
  (['sku', 'barcode'] as const).find((field) => naming[field] !== undefined) ?? 'name';
