/** The form in which text is searched: half-width and lower case. */
export const foldForSearch = (text: string): string => text.normalize('NFKC').toLowerCase();

/**
 * What was typed, as words that must all occur in a product's `searchText`. Chinese and Latin runs
 * are separate words, so "华为mate" finds "华为 Mate 70". An input method's syllable marks are dropped.
 */
export function searchWords(query: string): string[] {
  const folded = foldForSearch(query).replaceAll("'", '');
  return folded.match(/[\u3400-\u9fff]+|[^\s\u3400-\u9fff]+/g) ?? [];
}

export function matchesSearch(searchText: string, words: readonly string[]): boolean {
  for (const word of words) if (!searchText.includes(word)) return false;
  return true;
}
