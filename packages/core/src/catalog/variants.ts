import { foldForSearch } from './search';

export const MAX_PRODUCT_NAME = 100;

/** What tells the products of one model apart. Either may be empty. */
export interface Variant {
  storage: string;
  color: string;
}

const compact = (text: string) => foldForSearch(text).replace(/\s/g, '');

export const variantLabel = ({ storage, color }: Variant): string => `${storage} ${color}`.trim();

/**
 * Tills and receipts show a product by its name alone, so the name always ends in whatever it does
 * not already say of its variant. Words that an `earlier` variant put there are replaced.
 */
export function nameWithVariant(name: string, variant: Variant, earlier?: Variant): string {
  let words = name.split(' ');
  const missing: string[] = [];
  for (const part of ['storage', 'color'] as const) {
    const [was, is] = [earlier?.[part], variant[part]];
    if (was && is) words = words.map((word) => (word === was ? is : word));
    if (!compact(words.join('')).includes(compact(is))) missing.push(` ${is}`);
  }
  const ending = missing.join('');
  const start = Array.from(words.join(' ')).slice(0, MAX_PRODUCT_NAME - ending.length);
  return start.join('') + ending;
}

interface Modelled {
  brand: string;
  model: string;
}

export const isSameModel = (a: Modelled, b: Modelled): boolean =>
  a.model !== '' && a.model === b.model && a.brand === b.brand;

/** The choices in "黑色，白色、蓝色". A space is no divider, as "Space Black" has one. */
export const splitChoices = (typed: string): string[] => [
  ...new Set(
    typed
      .split(/[,，、;；/\n]/)
      .map((choice) => choice.trim())
      .filter(Boolean),
  ),
];

const orNone = (choices: readonly string[]) => (choices.length > 0 ? choices : ['']);

/** Every storage in every colour. */
export const variantsOf = (storages: readonly string[], colors: readonly string[]): Variant[] =>
  orNone(storages)
    .flatMap((storage) => orNone(colors).map((color) => ({ storage, color })))
    .filter(variantLabel);

/** Gives `PREFIX-01`, `PREFIX-02` and so on, passing over those that are taken. */
export function numberedSkus(prefix: string, count: number, taken: ReadonlySet<string>): string[] {
  const skus: string[] = [];
  for (let number = 1; skus.length < count; number++) {
    const sku = `${prefix}-${String(number).padStart(2, '0')}`;
    if (!taken.has(sku)) skus.push(sku);
  }
  return skus;
}
