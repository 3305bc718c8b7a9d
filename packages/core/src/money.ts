/** An amount of money in fen, always an integer. */
export type Fen = number;

/** ¥999,999,999.99: far above any sale, and small enough that sums stay exact. */
export const MAX_FEN = 99_999_999_999;

export const sum = (amounts: readonly number[]): number => amounts.reduce((a, b) => a + b, 0);

const YUAN = /^¥?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Reads typed yuan as text, since a float loses a fen on "19.90". Null if it is not an amount. */
export function parseYuan(text: string): Fen | null {
  // A Chinese input method types 。 for the decimal point, and full-width digits.
  const match = YUAN.exec(text.normalize('NFKC').replace('。', '.').trim());
  if (!match) return null;
  const [, yuan = '', fraction = ''] = match;
  if (yuan === '' && fraction === '') return null;
  const fen = Number(yuan.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return fen <= MAX_FEN ? fen : null;
}

/** "2999.00": for input fields and providers. */
export function toYuan(fen: Fen): string {
  const digits = String(Math.abs(fen)).padStart(3, '0');
  return `${fen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "¥2,999.00": for people. */
export function formatMoney(fen: Fen): string {
  const grouped = toYuan(Math.abs(fen)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${fen < 0 ? '-' : ''}¥${grouped}`;
}

/** Percentages have at most two decimals, so hundredths of a percent are whole numbers. */
export const toBasisPoints = (percent: number): number => Math.round(percent * 100);

/** Rounded down. */
export const percentOf = (amount: Fen, percent: number): Fen =>
  Number((BigInt(amount) * BigInt(toBasisPoints(percent))) / 10_000n);

/** Splits an amount in proportion to the weights, by largest remainder, ties to the earlier one. */
export function spread(amount: Fen, weights: readonly Fen[]): Fen[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => 0);

  const parts = weights.map((weight) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { share: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftOver = amount - sum(parts.map((part) => part.share));
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of byRemainder.slice(0, leftOver)) part.share += 1;
  return parts.map((part) => part.share);
}
