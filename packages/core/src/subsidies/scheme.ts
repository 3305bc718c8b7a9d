import * as z from 'zod';
import { Day, Id, Percent, Price, requiredText } from '../api/fields';
import { percentOf, type Fen } from '../money';
import type { OrderLine } from '../sales/order';
import type { SUBSIDY_PROBLEMS } from './problems';

/** What an office may want to see. Provinces differ, so each scheme has a checklist of its own. */
export const EvidenceKind = z.enum(['box', 'activation', 'slip', 'invoice', 'handover']);
export type EvidenceKind = z.output<typeof EvidenceKind>;

/** As offices call them: for their sheet, and for the names of the files that they get. */
export const EVIDENCE_TITLES: Record<EvidenceKind, string> = {
  box: '包装盒串码',
  activation: '激活界面',
  slip: '支付凭证',
  invoice: '发票',
  handover: '交付照片',
};

export const SchemeTerms = z.object({
  name: requiredText(60),
  validFrom: Day,
  validTo: Day,
  /** The catalogue's own categories. */
  categories: z.array(requiredText(40)).min(1).max(50),
  /** Goods that cost more after discounts get nothing. */
  priceCeiling: Price.min(1),
  percent: Percent.gt(0),
  cap: Price.min(1),
  /** In each category. */
  onePerBuyer: z.boolean(),
  evidence: z.array(EvidenceKind).max(EvidenceKind.options.length),
  active: z.boolean(),
});
export type SchemeTerms = z.output<typeof SchemeTerms>;

export const SchemeFields = SchemeTerms.refine(({ validFrom, validTo }) => validFrom <= validTo, {
  path: ['validTo'],
});

export const SubsidyScheme = SchemeTerms.extend({ id: Id });
export type SubsidyScheme = z.output<typeof SubsidyScheme>;

/** The national terms of 2026 (发改环资〔2025〕1745号). */
export const SCHEME_OF_2026: SchemeTerms = {
  name: '2026 年数码产品国补',
  validFrom: '2026-01-01',
  validTo: '2026-12-31',
  categories: ['手机', '平板', '智能手表手环', '智能眼镜'],
  priceCeiling: 600_000,
  percent: 15,
  cap: 50_000,
  onePerBuyer: true,
  evidence: ['box', 'activation', 'slip', 'invoice'],
  active: false,
};

export const isRunning = ({ active, validFrom, validTo }: SchemeTerms, day: string): boolean =>
  active && validFrom <= day && day <= validTo;

/** `price` is after every discount, coupon and point. */
export const subsidyOn = (price: Fen, { percent, cap }: SchemeTerms): Fen =>
  Math.min(percentOf(price, percent), cap);

/** Why a line gets nothing from a scheme on this day, or null if it qualifies. */
export function obstacleToSubsidy(
  scheme: SchemeTerms,
  { category, qty, total }: Pick<OrderLine, 'category' | 'qty' | 'total'>,
  day: string,
): keyof typeof SUBSIDY_PROBLEMS | null {
  if (!isRunning(scheme, day)) return 'subsidy_not_running';
  if (!scheme.categories.includes(category) || total === 0) return 'subsidy_wrong_goods';
  if (qty > 1) return 'subsidy_one_item';
  return total > scheme.priceCeiling ? 'subsidy_over_ceiling' : null;
}
