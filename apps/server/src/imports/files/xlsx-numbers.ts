import { addDays } from '@phone-retail/core';

/** What of a cell's number format changes its meaning: it is a date, or it has leading zeros. */
export type NumberLook = 'date' | { digits: number };

/** The built-in date formats of ECMA-376, 18.8.30, with those of the Chinese editions. */
const DATE_FORMATS = new Set([
  14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 36, 50, 51, 52, 53, 54, 57, 58,
]);

const EXCEL_DIGITS = 15;
const LAST_SERIAL_DAY = 2_958_465;

export function lookOf(formatId: number, code = ''): NumberLook {
  const symbols = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (DATE_FORMATS.has(formatId) || /[yd]/i.test(symbols)) return 'date';
  return { digits: /^0{2,30}$/.test(symbols) ? symbols.length : 0 };
}

/** A numeric cell as its author sees it in the formula bar: 29.9, not 29.899999999999999. */
export function numberText(stored: string, look: NumberLook | undefined, from1904: boolean) {
  const value = Number(stored);
  if (stored === '' || !Number.isFinite(value)) return stored;
  if (look === 'date' && value >= 0 && value <= LAST_SERIAL_DAY) {
    return addDays(from1904 ? '1904-01-01' : '1899-12-30', Math.floor(value));
  }
  // Excel has dropped this number's last digits, and this spelling says so.
  if (Math.abs(value) >= 10 ** EXCEL_DIGITS) return value.toExponential(5).toUpperCase();

  const text = String(Number.isInteger(value) ? value : Number(value.toPrecision(EXCEL_DIGITS)));
  return typeof look === 'object' && /^\d+$/.test(text) ? text.padStart(look.digits, '0') : text;
}
