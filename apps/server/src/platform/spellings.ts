import { foldForSearch } from '@phone-retail/core';

/** A way to spell a text as staff may type it: 华为 Mate 70, huaweimate70, hwmate70. */
export async function loadSpeller(): Promise<(text: string, kind?: 'name') => string[]> {
  // The dictionary is large, and most starts of the server never need it.
  const { pinyin } = await import('pinyin-pro');
  return (text, kind) => {
    const folded = foldForSearch(text).replace(/\s/g, '');
    // 曾 and 单 are read differently as surnames.
    const surname = kind === 'name' ? 'head' : 'off';
    const spell = (pattern: 'pinyin' | 'first') =>
      pinyin(folded, {
        pattern,
        surname,
        toneType: 'none',
        v: true,
        nonZh: 'consecutive',
        separator: '',
      });
    return [...new Set([folded, spell('pinyin'), spell('first')])];
  };
}
