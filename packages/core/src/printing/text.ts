/** Stands for a character that the printer has no glyph for. */
const MISSING = '□';

/**
 * Printable ASCII and the part of GBK that every Chinese printer holds. Listing the ranges lets
 * the layout and the preview agree with paper without loading the encoding's table.
 */
const IN_FONT = new RegExp(
  '^[ -~\\u4e00-\\u9fa5\\u3000-\\u3003\\u3005-\\u3017！-～￠-￥ぁ-んァ-ヶー' +
    'Α-ΡΣ-Ωα-ρσ-ωА-яЁёⅠ-Ⅻⅰ-ⅹ①-⑩⑴-⒛㈠-㈩←-↓─-╋āáǎàēéěèêīíǐìōóǒòūúǔùǖǘǚǜü' +
    '·–—‖…‘’“”±×÷√≈≠≤≥∞♂♀°′″℃‰§№☆★○●◎◇◆□■△▲▽▼※㎡]+$',
);

/** Accents, joiners, direction marks and emoji selectors, which take no room of their own. */
const INVISIBLE =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const LOOKALIKES: Record<string, string> = { '¥': '￥', '£': '￡', '•': '·', '・': '·' };

function nearestInFont(character: string): string {
  if (IN_FONT.test(character)) return character;
  const plain = character.normalize('NFKD').replace(INVISIBLE, '').replace(/\s/g, ' ');
  if (plain === '' || IN_FONT.test(plain)) return plain;
  return LOOKALIKES[character] ?? MISSING;
}

/** One line of text as it will print. It holds no control character, so it is never a command. */
export const printable = (text: string): string =>
  Array.from(text.normalize('NFC'), nearestInFont).join('');

/** Columns taken by printable text: one for ASCII and two for the rest, as many as its bytes. */
export const printedWidth = (text: string): number =>
  text.length + text.replace(/[ -~]/g, '').length;

/**
 * Spaces, or else an ASCII word, a few wide characters before a space (a colour, say) or one wide
 * character, with the marks that must not be parted from it.
 */
const WORD = / +|[（《【「“‘￥]*(?:[!-~]+|[^ -~]{2,4}(?= |$)|[^ ])[，。、；：！？）》】」”’]*/g;

/** Wraps at words, and inside one only if it is wider than a line. Always gives a line. */
export function wrap(text: string, columns: number): string[] {
  const words = printable(text).trim().match(WORD) ?? [];
  const pieces = words.flatMap((word) => (printedWidth(word) > columns ? [...word] : [word]));

  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (printedWidth(line + piece) > columns) {
      lines.push(line.trimEnd());
      line = '';
    }
    line = (line + piece).trimStart();
  }
  return [...lines, line];
}
