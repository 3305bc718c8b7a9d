import { sum } from '../money';

const CREDIT_CODE_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** 统一社会信用代码 (GB 32100): weighted by powers of 3, its characters add up to 0 mod 31. */
function isCreditCode(code: string): boolean {
  const values = Array.from(code, (character) => CREDIT_CODE_ALPHABET.indexOf(character));
  const weighted = values.map((value, place) => (place === 17 ? value : value * 3 ** place));
  return !values.includes(-1) && sum(weighted) % 31 === 0;
}

/** A resident's ID number (GB 11643), which some sole traders still use. */
function isIdNumber(code: string): boolean {
  const values = Array.from(code, (digit) => (digit === 'X' ? 10 : Number(digit)));
  const weighted = values.map((value, place) => value * 2 ** (17 - place));
  return /^\d{6}(19|20)\d{9}[\dX]$/.test(code) && sum(weighted) % 11 === 1;
}

/** The older numbers, of 15 or 20 characters, have no check character to go by. */
export const isTaxNumber = (code: string): boolean =>
  code.length === 18
    ? isCreditCode(code) || isIdNumber(code)
    : /^\d{6}([0-9A-Z]{9}|[0-9A-Z]{14})$/.test(code);
