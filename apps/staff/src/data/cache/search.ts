import { foldForSearch, matchesSearch, searchWords, type Product } from '@phone-retail/core';

interface Entry {
  product: Product;
  text: string;
  skuLength: number;
}

const catalogues = new WeakMap<readonly Product[], Entry[]>();

/** What a search reads, copied side by side: the products themselves lie all over the memory. */
function entriesOf(products: readonly Product[]): Entry[] {
  let entries = catalogues.get(products);
  if (!entries) {
    const texts = products
      .map(({ searchText }) => searchText)
      .join('\0')
      .split('\0');
    entries = products.map((product, index) => ({
      product,
      text: texts[index] ?? '',
      skuLength: product.sku.length,
    }));
    catalogues.set(products, entries);
  }
  return entries;
}

/** Lower is better: the exact SKU, then matches at the start of a name or spelling, then the rest. */
function rankOf({ product, text, skuLength }: Entry, query: string, firstWord: string): number {
  if (skuLength === query.length && foldForSearch(product.sku) === query) return 0;
  const at = text.indexOf(firstWord);
  return at === 0 || text[at - 1] === ' ' ? 1 : 2;
}

export function searchProducts(products: readonly Product[], query: string): readonly Product[] {
  const words = searchWords(query);
  const [firstWord] = words;
  if (!firstWord) return products;

  const whole = foldForSearch(query.trim());
  const ranks: Product[][] = [[], [], []];
  for (const entry of entriesOf(products)) {
    if (matchesSearch(entry.text, words))
      ranks[rankOf(entry, whole, firstWord)]?.push(entry.product);
  }
  // Many times faster than `flat` on a whole catalogue.
  return ([] as Product[]).concat(...ranks);
}
