import { invoiceLines, returnable, sum, taxIn, type Fen } from '@phone-retail/core';
import type { Work } from '../platform';
import type { OpenedOrder } from '../sales';
import type { Content } from './records';
import { categoryTaxes } from './settings';
import type { AccountRow } from './tables';

const returnedLines = ({ db }: Work, orderId: string) =>
  db
    .from('refundLines')
    .selectAll()
    .where(
      'refundId',
      'in',
      db
        .from('refunds')
        .select('id')
        .where('orderId', '=', orderId)
        .where('grantedAt', 'is not', null),
    )
    .execute();

/** What was paid and has not been refunded. */
export async function amountToInvoice(work: Work, order: OpenedOrder): Promise<Fen> {
  const returned = await returnedLines(work, order.id);
  const own = order.paidAt ? order.lines.filter((line) => !line.passThrough) : [];
  return sum(own.map((line) => returnable(line, [{ status: 'refunded', lines: returned }]).amount));
}

/** What the customer has paid for and still keeps, taxed as the settings now say. */
export async function goodsToInvoice(
  work: Work,
  order: OpenedOrder,
  account: AccountRow,
): Promise<Omit<Content, 'buyer'>> {
  const [taxes, returned] = await Promise.all([categoryTaxes(work), returnedLines(work, order.id)]);
  const lines = invoiceLines(
    order.paidAt ? order.lines : [],
    [{ status: 'refunded', lines: returned }],
    (category) => taxes.get(category) ?? account,
  );
  return {
    sellerTaxNumber: account.sellerTaxNumber,
    lines,
    amount: sum(lines.map(({ amount }) => amount)),
    tax: sum(lines.map(({ amount, taxRate }) => taxIn(amount, taxRate))),
  };
}
