import { DAY } from '../time';

/** What the 三包 rules give the buyer of a faulty phone. */
export type WarrantyPeriod = 'refund' | 'exchange' | 'repair' | 'over';

/** Both are business days. The periods count from the day after the sale. */
export function warrantyOn(
  today: string,
  soldOn: string,
): { days: number; period: WarrantyPeriod } {
  const days = (Date.parse(today) - Date.parse(soldOn)) / DAY;
  if (days <= 7) return { days, period: 'refund' };
  if (days <= 15) return { days, period: 'exchange' };
  const aYearOn = String(Number(soldOn.slice(0, 4)) + 1) + soldOn.slice(4);
  return { days, period: today <= aYearOn ? 'repair' : 'over' };
}
