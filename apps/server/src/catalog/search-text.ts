import { foldForSearch, type Product } from '@phone-retail/core';

const NAMING = ['name', 'brand', 'model', 'category'] as const;
const CHINESE = /\p{Script=Han}/u;

type Searchable = Pick<Product, (typeof NAMING)[number] | 'sku' | 'barcode'>;

// The dictionary is large, and most starts of the server never need it.
const loadDictionary = () => import('pinyin-pro');
let dictionary: ReturnType<typeof loadDictionary> | undefined;

const joined = (text: string) => text.replace(/\s/g, '');

/** Every spelling by which staff look for a product: 华为 Mate 70, huaweimate70, hwmate70. */
export async function searchTextOf(product: Searchable): Promise<string> {
  const { pinyin } = await (dictionary ??= loadDictionary());
  const spell = (text: string, pattern: 'pinyin' | 'first') =>
    pinyin(text, { pattern, toneType: 'none', v: true, nonZh: 'consecutive', separator: '' });

  const spellings = NAMING.map((field) => foldForSearch(product[field])).flatMap((word) =>
    CHINESE.test(word) ? [word, spell(word, 'pinyin'), spell(word, 'first')] : word,
  );
  const codes = [product.sku, product.barcode ?? ''].map(foldForSearch);
  return [...new Set([...spellings, ...codes].map(joined))].filter(Boolean).join(' ');
}
