import { foldForSearch } from '@phone-retail/core';
import type { ProductRow } from './tables';

type Searchable = Pick<ProductRow, 'name' | 'sku' | 'barcode' | 'brand' | 'model' | 'category'>;

const joined = (text: string) => text.replace(/\s/g, '');

/** Every spelling by which staff look for a product: 华为 Mate 70, huaweimate70, hwmate70. */
export async function searchTextOf(product: Searchable): Promise<string> {
  // The dictionary is large, and most starts of the server never need it.
  const { pinyin } = await import('pinyin-pro');
  const spell = (text: string, pattern: 'pinyin' | 'first') =>
    pinyin(text, { pattern, toneType: 'none', v: true, nonZh: 'consecutive', separator: '' });

  const words = [product.name, product.brand, product.model, product.category].map(foldForSearch);
  const spellings = words.flatMap((word) => [word, spell(word, 'pinyin'), spell(word, 'first')]);
  const codes = [product.sku, product.barcode ?? ''].map(foldForSearch);
  return [...new Set([...spellings, ...codes].map(joined))].filter(Boolean).join(' ');
}
