import { foldForSearch, matchesSearch, searchWords, type Product } from '@phone-retail/core';

/** Lower is better: the exact SKU, then matches at the start of a name or spelling, then the rest. */
function rankOf({ searchText, sku }: Product, query: string, firstWord: string): number {
  if (sku.length === query.length && foldForSearch(sku) === query) return 0;
  const at = searchText.indexOf(firstWord);
  return at === 0 || searchText[at - 1] === ' ' ? 1 : 2;
}

export function searchProducts(products: readonly Product[], query: string): readonly Product[] {
  const words = searchWords(query);
  const [firstWord] = words;
  if (!firstWord) return products;

  const whole = foldForSearch(query.trim());
  const ranks: Product[][] = [[], [], []];
  for (const product of products) {
    if (matchesSearch(product.searchText, words))
      ranks[rankOf(product, whole, firstWord)]?.push(product);
  }
  return ranks.flat();
}
