import {
  can,
  DEFAULT_TRADE_IN_LIMIT,
  hasLeft,
  isImei,
  Problem,
  unitCodeFault,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { assertNewParty } from '../balances';
import { createProduct } from '../catalog';
import { lockListedCustomer } from '../customers';
import { assertDealOn } from '../deals';
import { found, newId, randomCode, type Command, type Work } from '../platform';
import { bookReceipt, reverseReceipt } from '../purchasing';
import { lockUnitsByCode, updateUnits } from '../stock';
import { getTradeIn, lockOwnTradeIn, lockTradeIn, postToSeller, writeTradeIn } from './records';
import type { TradeInRow } from './tables';

export async function getLimit({ db }: Work) {
  const saved = await db.from('tradeInLimits').select('amount').executeTakeFirst();
  return { limit: saved?.amount ?? DEFAULT_TRADE_IN_LIMIT };
}

export function setLimit(work: Work, { limit: amount }: ParsedInputOf<Api['setTradeInLimit']>) {
  work.db.send(
    work.db
      .insertInto('tradeInLimits')
      .values({ amount })
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ amount })),
  );
  work.changed('tradeIns', work.companyId);
  return { limit: amount };
}

const nameOf = ({ model, grade }: TradeInRow) => `二手 ${model} ${grade}级`;

/** The unit, if this company once had it. One that it still has cannot be bought again. */
async function lockFormerUnit(work: Work, imei: string) {
  const unit = (await lockUnitsByCode(work, [imei])).get(imei);
  if (unit && !hasLeft(unit)) throw new Problem('unit_already_in_stock', { subject: imei });
  return unit;
}

/** No two used phones are worth the same, so each is a product of its own. */
async function buyIn(work: Work, tradeIn: TradeInRow): Promise<void> {
  const { number, storeId, imei, price, resalePrice, takenBy } = tradeIn;
  const former = await lockFormerUnit(work, imei);
  const { id: productId } = await createProduct(work, {
    name: nameOf(tradeIn),
    sku: number,
    category: '二手机',
    serialTracked: true,
    retailPrice: resalePrice,
    cost: price,
  });
  if (former) updateUnits(work, [former], { productId });
  const { id: receiptId } = await bookReceipt(work, {
    kind: 'trade_in',
    storeId,
    receivedBy: takenBy,
    note: `旧机回收 ${number}`,
    lines: [
      { productId, qty: 1, unitCost: price, units: [isImei(imei) ? { imei } : { sn: imei }] },
    ],
  });
  if (former) updateUnits(work, [{ id: former.id, storeId }], { receivedAt: work.now });

  writeTradeIn(work, tradeIn, {
    status: 'bought',
    productId,
    receiptId,
    formerProductId: former?.productId ?? null,
  });
  postToSeller(work, tradeIn, { kind: 'purchase', amount: -price, recordedBy: takenBy });
}

export async function takeTradeIn(command: Command, input: ParsedInputOf<Api['takeTradeIn']>) {
  const { actor, services, companyId } = command;
  const { id = newId(), idNumber, note = '', ...terms } = input;
  await assertDealOn(command, 'trade_in');
  if (await lockTradeIn(command, id)) return getTradeIn(command, { tradeInId: id });
  await assertNewParty(command, id);
  const fault = unitCodeFault(terms.imei);
  if (fault) throw new Problem(fault, { field: 'imei', subject: terms.imei });

  const tradeIn: TradeInRow = {
    ...terms,
    id,
    number: `HS${randomCode(7)}`,
    status: 'awaiting_approval',
    customerId: (await lockListedCustomer(command, terms.customerId)).id,
    idNumber: idNumber ? services.vault.seal(companyId, idNumber) : null,
    note,
    approvalId: null,
    productId: null,
    formerProductId: null,
    receiptId: null,
    photoIds: [],
    takenBy: actor.userId,
    createdAt: command.now,
  };
  command.db.insert('tradeIns', [tradeIn]);

  const { number, storeId, imei, price, resalePrice } = tradeIn;
  if (can(actor, 'tradeIns.approve') || price <= (await getLimit(command)).limit) {
    await buyIn(command, tradeIn);
  } else {
    // So that nobody is asked to approve a phone that cannot come in.
    await lockFormerUnit(command, imei);
    const approvalId = requestApproval(command, {
      refId: id,
      storeId,
      requesterId: actor.userId,
      detail: {
        type: 'trade_in',
        number,
        lines: [{ name: nameOf(tradeIn) }],
        amount: price,
        resalePrice,
        note,
      },
    });
    writeTradeIn(command, tradeIn, { approvalId });
  }
  return getTradeIn(command, { tradeInId: id });
}

export const tradeInApproval: ApprovalKind<'trade_in'> = {
  raisedWith: 'sales.sell',
  covers: () => true,
  lock: lockTradeIn,
  async decided(work, { refId, status }) {
    const tradeIn = found(await lockTradeIn(work, refId));
    if (status === 'approved') await buyIn(work, tradeIn);
    else writeTradeIn(work, tradeIn, { status: 'rejected' });
  },
};

async function undoPurchase(command: Command, tradeIn: TradeInRow, reason: string): Promise<void> {
  const { db, actor } = command;
  const { imei, price, productId, receiptId, formerProductId } = tradeIn;
  if (!productId || !receiptId) throw new Error(`Trade-in ${tradeIn.id} was never bought`);
  await reverseReceipt(command, receiptId, { userId: actor.userId, reason });
  const former = await lockFormerUnit(command, imei);
  if (former && formerProductId) updateUnits(command, [former], { productId: formerProductId });
  db.send(db.update('products').set({ active: false }).where('id', '=', productId));
  command.changed('products', productId);
  postToSeller(command, tradeIn, {
    kind: 'handed_back',
    amount: price,
    note: reason,
    recordedBy: actor.userId,
  });
}

export async function handBack(
  command: Command,
  { tradeInId, reason }: ParsedInputOf<Api['handBackTradeIn']>,
) {
  const tradeIn = await lockOwnTradeIn(command, tradeInId);
  const { status, approvalId, storeId } = tradeIn;
  if (status === 'bought') {
    if (tradeIn.owed !== tradeIn.price) throw new Problem('trade_in_used');
    await undoPurchase(command, tradeIn, reason);
  }
  if (approvalId) withdrawApproval(command, approvalId, storeId);
  if (status !== 'rejected') writeTradeIn(command, tradeIn, { status: 'handed_back' });
  return getTradeIn(command, { tradeInId });
}
