const NUMBER = /^(?=\.?\d)\d{0,12}(?:\.(\d*))?$/;

/** Reads a typed number that is not negative. Null if it is none, or has too many decimals. */
export function parseNumber(text: string, decimals: number): number | null {
  // A Chinese input method types 。 for the decimal point, and full-width digits.
  const match = NUMBER.exec(text.normalize('NFKC').replace('。', '.').trim());
  return match && (match[1]?.length ?? 0) <= decimals ? Number(match[0]) : null;
}
