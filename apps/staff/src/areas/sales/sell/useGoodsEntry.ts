import { useLingui } from '@lingui/react/macro';
import {
  api,
  codesOf,
  imeisIn,
  isImei,
  isPickupCode,
  lacksUnit,
  normalizeCode,
  unitCodeFault,
  unitViolation,
  type Product,
  type Unit,
} from '@phone-retail/core';
import { useState } from 'react';
import { refuseScan, useCodeLookup } from '@/areas/catalog';
import { command, describeProblem, till, useCan, useOnline, useWorkplace } from '@/data';
import { playFeedback } from '@/device/feedback';
import { useAction } from '@/ui';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';

/** What the cart is asking the cashier about the goods. */
export type GoodsQuestion =
  { about: 'which_unit'; key: number } | { about: 'unreceived'; code: string };

/** Every way that goods get into the cart. */
export function useGoodsEntry() {
  const { t } = useLingui();
  const counter = useCounter();
  const { run } = useAction(refuseScan);
  const { read, dispatch } = useTicket();
  const { storeId } = useWorkplace();
  const lookUp = useCodeLookup();
  const mayReceive = useCan('stock.receive');
  const online = useOnline();
  const [question, setQuestion] = useState<GoodsQuestion | null>(null);

  function faultOf(unit: Unit) {
    const { cart, identity } = read();
    if (cart.lines.some(({ imei }) => imei && codesOf(unit).includes(imei))) return 'unit_repeated';
    return unitViolation(unit, { storeId, orderId: identity?.id ?? '' });
  }

  function put(product: Product, imei?: string) {
    void dispatch({ type: 'add', product, imei });
    playFeedback('accepted');
    const waiting = read().cart.lines.find(
      (line) => line.product.id === product.id && lacksUnit(line),
    );
    setQuestion(waiting && !imei ? { about: 'which_unit', key: waiting.key } : null);
  }

  function add(product: Product, unit: Unit | null = null) {
    const fault = product.active ? unit && faultOf(unit) : 'product_unavailable';
    const imei = unit ? codesOf(unit)[0] : undefined;
    if (fault) refuseScan(describeProblem(fault, imei));
    else put(product, imei);
  }

  /** Returns whether the code looks like a phone's, and so has been dealt with. */
  function offerToReceive(code: string): boolean {
    const fault = unitCodeFault(code);
    const expectsUnit = read().cart.lines.some(lacksUnit);
    if (fault === 'imei_check_digit') refuseScan(describeProblem(fault, code));
    else if (fault || !(isImei(code) || expectsUnit)) return false;
    else if (mayReceive && online) setQuestion({ about: 'unreceived', code });
    else refuseScan(describeProblem('unit_unknown', code));
    return true;
  }

  async function takeUpPickup(code: string) {
    const [order] = (await till.account.call(api.listOrders, { q: code, storeId, status: 'open' }))
      .items;
    if (order) await counter.resume(order.id);
    else refuseScan(t`No order with the pickup code ${code} is waiting in this store.`);
  }

  async function scan(text: string) {
    // The 2-D code on a box holds its IMEIs among other things.
    const code = imeisIn(text)[0] ?? normalizeCode(text);
    if (isPickupCode(code)) return run(() => takeUpPickup(code));
    const match = await lookUp(code, () => offerToReceive(code));
    if (match) add(match.product, match.unit);
  }

  async function receiveAndSell(product: Product, code: string) {
    const units = [isImei(code) ? { imei: code } : { sn: code }];
    await command(api.receiveStock, { storeId, lines: [{ productId: product.id, qty: 1, units }] });
    put(product, code);
  }

  return {
    question,
    setQuestion,
    add,
    faultOf,
    receiveAndSell,
    scan: (text: string) => void scan(text),
  };
}

export type GoodsEntry = ReturnType<typeof useGoodsEntry>;
