import { sum, type Fen } from '../money';
import { daysFromTo } from '../time';

/** The last day of each age but the oldest. */
export const AGE_LIMITS = [30, 60, 90] as const;

/**
 * Splits a balance by the age of what made it, youngest first. Payments settle the oldest debts,
 * so what still stands is the newest entries on the balance's own side.
 */
export function ageBalance(
  balance: Fen,
  entries: readonly { amount: Fen; day: string }[],
  today: string,
): Fen[] {
  const side = Math.sign(balance);
  const newestFirst = entries
    .filter(({ amount }) => Math.sign(amount) === side)
    .sort((a, b) => b.day.localeCompare(a.day));

  const byAge = [...AGE_LIMITS.map(() => 0), 0];
  let left = Math.abs(balance);
  for (const { amount, day } of newestFirst) {
    const standing = Math.min(left, Math.abs(amount));
    const daysOld = daysFromTo(day, today) - 1;
    const age = AGE_LIMITS.filter((limit) => daysOld > limit).length;
    byAge[age] = (byAge[age] ?? 0) + side * standing;
    left -= standing;
  }
  return byAge;
}

export const addUpByAge = (debts: readonly { byAge: readonly Fen[] }[]): Fen[] =>
  [...AGE_LIMITS, Infinity].map((_, age) => sum(debts.map(({ byAge }) => byAge[age] ?? 0)));
