import {
  addDays,
  amountDue,
  can,
  creditCovers,
  dayOf,
  goodsOfOrder,
  overLimitBy,
  Problem,
  type Api,
  type Fen,
  type ParsedInputOf,
  type TradeAccount,
} from '@phone-retail/core';
import { findApproval, requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { lockCustomer } from '../customers';
import { assertDealOn } from '../deals';
import { findPayments } from '../payments';
import { found, type Command, type Work } from '../platform';
import {
  findOrder,
  lockOrder,
  lockOwnOrder,
  storeOrder,
  type OpenedOrder,
  type SaleEffect,
  type Tender,
} from '../sales';
import { findAccount, lockOpenAccount } from './accounts';
import { entriesOf, moveEntries, postToAccount } from './ledger';

async function isApproved(work: Work, order: OpenedOrder, account: TradeAccount, amount: Fen) {
  const approval = order.approvalId ? await findApproval(work, order.approvalId) : undefined;
  return (
    approval?.status === 'approved' &&
    approval.detail.type === 'credit' &&
    creditCovers(approval.detail, account, amount)
  );
}

export const accountTender: Tender = {
  async take(command, order, { amount, lineId }) {
    const { actor, db } = command;
    if (!can(actor, 'wholesale.sell')) throw new Problem('forbidden');
    if (lineId) throw new Problem('invalid_input', { field: 'lineId' });
    const account = await lockOpenAccount(command, order.customerId);
    const isAllowed =
      overLimitBy(account, amount) === 0 ||
      can(actor, 'credit.approve') ||
      (await isApproved(command, order, account, amount));
    if (!isAllowed) throw new Problem('over_credit_limit');

    const dueOn = addDays(dayOf(command.now, actor.timeZone), account.termDays);
    db.send(
      db
        .insertInto('dueDates')
        .values({ orderId: order.id, dueOn })
        .onConflict((conflict) => conflict.doNothing()),
    );
    postToAccount(command, account.id, [
      { kind: 'sale', amount, refId: order.id, recordedBy: actor.userId },
    ]);
  },

  /** To whoever has the order's debt now, after any merger or correction. */
  async giveBack(work, { originId, reverses, amount, takenBy }) {
    const [payment] = await findPayments(work, [found(originId ?? reverses ?? undefined)]);
    const order = await work.db
      .from('orders')
      .select(['id', 'customerId'])
      .where('id', '=', found(payment).subjectId)
      .executeTakeFirstOrThrow();
    const customer = found(await lockCustomer(work, found(order.customerId ?? undefined)));
    postToAccount(work, customer.id, [
      { kind: 'return', amount: -amount, refId: order.id, recordedBy: takenBy },
    ]);
  },
};

export const creditEffect: SaleEffect = {
  /** A request is moot once the order has been paid some other way. */
  post(work, { approvalId, storeId, customerId }) {
    if (approvalId && customerId) withdrawApproval(work, approvalId, storeId);
  },
  reverse: () => undefined,
  /** The debt follows a corrected customer, if their account can bear it. */
  async restate(work, order, { customerId: formerId }) {
    const isOnAccount = order.payments.some(({ method }) => method === 'account');
    if (!isOnAccount || !formerId || formerId === order.customerId) return;
    await lockCustomer(work, formerId);
    const account = await lockOpenAccount(work, order.customerId);
    const { debt } = await entriesOf(work, formerId)
      .select(({ fn }) => fn.sum<Fen>('amount').as('debt'))
      .where('refId', '=', order.id)
      .executeTakeFirstOrThrow();
    if (overLimitBy(account, debt) > 0) throw new Problem('over_credit_limit');
    await moveEntries(work, formerId, account.id, order.id);
  },
};

export async function getOrderCredit(command: Command, { orderId }: { orderId: string }) {
  const { storeId, customerId, approvalId } = found(await findOrder(command, orderId));
  command.stores.require(storeId);
  const [account, approval, due] = await Promise.all([
    customerId ? findAccount(command, customerId) : undefined,
    approvalId ? findApproval(command, approvalId) : undefined,
    command.db.from('dueDates').select('dueOn').where('orderId', '=', orderId).executeTakeFirst(),
  ]);
  return { account: account ?? null, approval: approval ?? null, dueOn: due?.dueOn ?? null };
}

/** The request becomes the order's own, so that changing or voiding the order withdraws it. */
export async function requestCredit(
  command: Command,
  { orderId, amount }: ParsedInputOf<Api['requestCredit']>,
) {
  const order = await lockOwnOrder(command, orderId);
  await assertDealOn(command, 'wholesale');
  if (order.status !== 'awaiting_payment') throw new Problem('order_not_payable');
  if (amount > amountDue(order)) throw new Problem('payment_mismatch');
  const {
    id: customerId,
    owed,
    overdue,
    creditLimit,
  } = await lockOpenAccount(command, order.customerId);

  const { number, note, storeId } = order;
  const lines = goodsOfOrder(order).map(({ name, qty }) => ({ name, qty }));
  if (order.approvalId) withdrawApproval(command, order.approvalId, storeId);
  order.approvalId = requestApproval(command, {
    refId: orderId,
    storeId,
    requesterId: command.actor.userId,
    detail: { type: 'credit', number, note, customerId, amount, owed, overdue, creditLimit, lines },
  });
  storeOrder(command, order);
  return found(await findApproval(command, order.approvalId));
}

export const creditApproval: ApprovalKind<'credit'> = {
  raisedWith: 'wholesale.sell',
  covers: () => true,
  lock: lockOrder,
  async decided(work, { refId, status }) {
    // An order that was parked and resumed meanwhile waits on this request for its discounts too.
    const order = found(await lockOrder(work, refId));
    if (order.status === 'awaiting_approval')
      order.status = status === 'approved' ? 'awaiting_payment' : 'draft';
    storeOrder(work, order);
  },
};
