import * as z from 'zod';
import { Amount, Id, Instant, Percent, Price, requiredText, text } from '../api/fields';
import { restricted } from '../api/visibility';
import { percentOf, type Fen } from '../money';

export const CarrierFields = z.object({
  name: requiredText(40),
  /** False once its services are no longer offered. */
  active: z.boolean(),
});

export const Carrier = CarrierFields.extend({
  id: Id,
  /** Commission and subsidies, less what it has paid. */
  owedByCarrier: restricted('cost.view', z.int()),
  /** Money collected for it, less what has been handed over. Below zero, that was prepaid. */
  owedToCarrier: restricted('cost.view', z.int()),
});
export type Carrier = z.output<typeof Carrier>;

export const CarrierServiceKind = z.enum(['plan', 'sim', 'top_up', 'broadband', 'other']);
export type CarrierServiceKind = z.output<typeof CarrierServiceKind>;

export const CarrierServiceFields = z.object({
  kind: CarrierServiceKind,
  name: requiredText(60),
  /** The least that is taken. A top-up has 0, and its amount is typed at the till. */
  price: Price,
  /** Whether the money is the carrier's, and so no revenue. */
  passThrough: z.boolean(),
  /** The most that the carrier pays toward a phone sold with it. */
  handsetSubsidy: Price,
  commissionEach: restricted('cost.view', Price),
  commissionPct: restricted('cost.view', Percent),
  active: z.boolean(),
});

/** A service product with a carrier's terms. The id is the product's. */
export const CarrierService = CarrierServiceFields.extend({
  id: Id,
  carrierId: Id,
  carrierName: z.string(),
});
export type CarrierService = z.output<typeof CarrierService>;

export const carrierCommissionOn = (
  terms: { commissionEach: Fen; commissionPct: number },
  line: { qty: number; total: Fen },
): Fen => terms.commissionEach * line.qty + percentOf(line.total, terms.commissionPct);

/** What is entered by hand: money either way, and debts from before either way. */
export const CarrierSettlementKind = z.enum([
  'received',
  'remitted',
  'opening_claim',
  'opening_debt',
]);
export type CarrierSettlementKind = z.output<typeof CarrierSettlementKind>;

export const CarrierSettlement = z.object({
  kind: CarrierSettlementKind,
  amount: Amount.min(1),
  note: text(200).optional(),
});

export const CarrierEntryKind = z.enum([
  'collected',
  'commission',
  'subsidy',
  'difference',
  ...CarrierSettlementKind.options,
  'reversal',
]);
export type CarrierEntryKind = z.output<typeof CarrierEntryKind>;

export const isCarrierSettlement = ({ kind }: { kind: string }): boolean =>
  CarrierSettlementKind.safeParse(kind).success;

export const CarrierEntry = z.object({
  id: Id,
  kind: CarrierEntryKind,
  /** Above zero, the carrier owes more or is owed less. A return is its sale's kind, turned round. */
  amount: z.int(),
  orderId: Id.nullable(),
  orderNumber: z.string().nullable(),
  note: z.string(),
  reversed: z.boolean(),
  recordedBy: Id,
  happenedAt: Instant,
});
export type CarrierEntry = z.output<typeof CarrierEntry>;
