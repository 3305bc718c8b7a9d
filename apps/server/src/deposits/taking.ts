import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { assertNewParty } from '../balances';
import { findProduct } from '../catalog';
import { lockListedCustomer, noteVisit } from '../customers';
import { assertDealOn } from '../deals';
import { collect, paymentsFor, type Attempts, type PaymentContext } from '../payments';
import { found, randomCode, type Command } from '../platform';
import { getDeposit } from './reading';
import { lockDeposit, lockOwnDeposit, writeDeposit } from './records';
import type { DepositRow } from './tables';

export const paymentContextOf = (
  { id, storeId }: Pick<DepositRow, 'id' | 'storeId'>,
  takenBy: string,
  at: string,
): PaymentContext => ({ subjectType: 'deposit', subjectId: id, storeId, takenBy, at });

export async function takeDeposit(
  command: Command,
  attempts: Attempts,
  input: ParsedInputOf<Api['takeDeposit']>,
) {
  const { depositId: id, storeId, productId, note = '', payment } = input;
  const { actor, now } = command;
  const earlier = await lockDeposit(command, id);
  if (earlier) {
    if (earlier.storeId !== storeId) throw new Problem('forbidden');
    const repeated = (await paymentsFor(command, [id])).find((each) => each.id === payment.id);
    if (repeated) return repeated;
    if (earlier.status === 'collecting') throw new Problem('payment_pending');
    if (earlier.status !== 'unpaid') throw new Problem('deposit_paid');
  } else {
    await assertNewParty(command, id);
  }

  await assertDealOn(command, 'deposit');
  const product = found(await findProduct(command, productId));
  const customer = await lockListedCustomer(command, input.customerId);
  noteVisit(command, customer, storeId);

  const { amount } = payment;
  const terms = { customerId: customer.id, productId, amount, note, takenBy: actor.userId };
  const number = earlier?.number ?? `DJ${randomCode(7)}`;
  if (earlier) {
    writeDeposit(command, earlier, { ...terms, createdAt: now });
  } else {
    const unused = { status: 'unpaid', toldAt: null, orderId: null, approvalId: null } as const;
    command.db.insert('deposits', [{ ...terms, ...unused, id, number, storeId, createdAt: now }]);
  }
  const context = paymentContextOf({ id, storeId }, actor.userId, now);
  return collect(command, attempts, context, payment, `订金 ${product.name} ${number}`);
}

export async function changeDeposit(command: Command, input: ParsedInputOf<Api['changeDeposit']>) {
  const deposit = await lockOwnDeposit(command, input.depositId);
  if (deposit.status !== 'open') throw new Problem('deposit_not_open');
  const { productId = deposit.productId, note = deposit.note } = input;
  found(await findProduct(command, productId));

  // What they were told of another product no longer holds.
  const isTold = input.told ?? (deposit.toldAt !== null && productId === deposit.productId);
  const toldAt = isTold ? (deposit.toldAt ?? command.now) : null;
  writeDeposit(command, deposit, { productId, note, toldAt });
  return getDeposit(command, input);
}
