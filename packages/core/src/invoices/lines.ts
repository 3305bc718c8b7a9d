import * as z from 'zod';
import type { Fen } from '../money';
import { returnable, type Refund } from '../returns/refund';
import type { OrderLine } from '../sales/order';

/** The VAT rates, in percent, that need no exemption declared. */
export const TAX_RATES = [13, 9, 6, 3, 1] as const;
export const TaxRate = z.literal(TAX_RATES);

/** 税收分类编码. Without one, the provider picks it from the name of the goods. */
export const TaxCode = z
  .string()
  .trim()
  .regex(/^(\d{19})?$/);

export const Taxation = z.object({ taxRate: TaxRate, taxCode: TaxCode });
export type Taxation = z.output<typeof Taxation>;

export const InvoiceLine = Taxation.extend({
  name: z.string(),
  imei: z.string().nullable(),
  qty: z.int(),
  unitPrice: z.int(),
  /** What was paid for these pieces, with tax and after every discount. */
  amount: z.int(),
});
export type InvoiceLine = z.output<typeof InvoiceLine>;

/** The tax within a price, to the nearest fen. */
export const taxIn = (gross: Fen, ratePct: number): Fen =>
  Math.round((gross * ratePct) / (100 + ratePct));

type SoldLine = Pick<
  OrderLine,
  'id' | 'name' | 'category' | 'imei' | 'qty' | 'unitPrice' | 'total'
> & { passThrough?: boolean };

/**
 * What the customer keeps after the granted refunds. A gift stays, discounted to nothing. A carrier
 * invoices for itself what was collected for it.
 */
export function invoiceLines(
  sold: readonly SoldLine[],
  granted: readonly Pick<Refund, 'status' | 'lines'>[],
  taxationOf: (category: string) => Taxation,
): InvoiceLine[] {
  return sold.flatMap((line) => {
    if (line.passThrough) return [];
    const { name, imei, unitPrice } = line;
    const { qty, amount } = returnable(line, granted);
    const { taxRate, taxCode } = taxationOf(line.category);
    return qty > 0 && unitPrice > 0 ? { name, imei, qty, unitPrice, amount, taxRate, taxCode } : [];
  });
}
