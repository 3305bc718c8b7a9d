import { DAY, Problem, tradePriceOf, type Api, type ParsedInputOf } from '@phone-retail/core';
import { holdProducts } from '../catalog';
import { assertDealOn } from '../deals';
import { found, newId, type Command } from '../platform';
import { holdGoods, lockOrder, storeOrder, submitOrder } from '../sales';
import { lockOpenAccount } from './accounts';

/** Long enough for an approval or a bank transfer to come. */
const HELD_FOR = DAY;

export async function createWholesaleOrder(
  command: Command,
  { id = newId(), ...asked }: ParsedInputOf<Api['createWholesaleOrder']>,
) {
  const repeated = await lockOrder(command, id);
  if (repeated) {
    if (repeated.channel !== 'wholesale' || repeated.storeId !== asked.storeId)
      throw new Problem('already_exists');
    return repeated;
  }
  await assertDealOn(command, 'wholesale');
  await lockOpenAccount(command, asked.customerId);
  const products = await holdProducts(command, asked.lines);
  const lines = asked.lines.map((line) => ({
    ...line,
    listPrice: tradePriceOf(found(products.get(line.productId))),
  }));

  const { order } = await submitOrder(command, { ...asked, id, lines, channel: 'wholesale' });
  holdGoods(command, order, HELD_FOR);
  storeOrder(command, order);
  return order;
}
