import type { Api, ParsedInputOf } from '@phone-retail/core';
import { anyOf, found, newestFirst, readPage, type Command } from '../platform';
import { findOrder, isOfReadableOrder, requireOrderReader } from '../sales';
import { amountToInvoice } from './content';
import { allInvoices, invoicesOf, toInvoice } from './records';

export async function getOrderInvoices(command: Command, { orderId }: { orderId: string }) {
  const order = found(await findOrder(command, orderId));
  requireOrderReader(command, order);
  const [amount, rows] = await Promise.all([
    amountToInvoice(command, order),
    invoicesOf(command, orderId),
  ]);
  const shown = rows.filter(({ status }) => status !== 'withdrawn').reverse();
  return {
    orderNumber: order.number,
    amount,
    invoices: shown.map((row) => toInvoice(command, row)),
  };
}

export async function listInvoices(command: Command, input: ParsedInputOf<Api['listInvoices']>) {
  const { status, q } = input;
  let query = allInvoices(command)
    .where('storeId', '=', anyOf(command.stores.covering()))
    .where(isOfReadableOrder(command, 'invoices'));
  query = status ? query.where('status', '=', status) : query.where('status', '<>', 'withdrawn');
  if (q) query = query.where((is) => is('number', '=', q).or('orderNumber', '=', q));
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: page.items.map((row) => toInvoice(command, row)) };
}
