import { formatMoney } from '../money';
import { METHOD_NAMES } from '../payments/api';
import type { PaperWidth, Slip } from '../printing/slip';
import { typesetter } from '../printing/typesetter';
import type { DepositDetail } from './api';

interface DepositSlipContext {
  widthMm: PaperWidth;
  store: { name: string; phone: string };
  cashier: string;
  time: string;
}

/** It says 订金, a prepayment that is paid back on request, and not 定金, which is forfeited. */
export function layOutDepositSlip(
  { number, customerName, productName, amount, held, note, payments }: DepositDetail,
  { widthMm, store, cashier, time }: DepositSlipContext,
): Slip {
  const set = typesetter(widthMm);
  const paid = payments.filter(({ status }) => status === 'paid');
  return {
    widthMm,
    rows: [
      ...set.centred('订金收据', set.prominent('订金收据')),
      ...set.centred(store.name),
      ...set.rule('='),
      ...set.labelled('单号：', number),
      ...set.labelled('时间：', time),
      ...set.labelled('顾客：', customerName),
      ...set.labelled('预订：', productName),
      ...(note ? set.labelled('备注：', note) : []),
      ...set.labelled('经手：', cashier),
      ...set.rule(),
      ...paid.flatMap((part) => set.between(METHOD_NAMES[part.method], formatMoney(part.amount))),
      ...(held === amount ? [] : set.between('已抵扣或退还', formatMoney(held - amount))),
      ...set.between('订金余额', formatMoney(held), { bold: true }),
      ...set.rule('='),
      ...set.centred('提货时抵扣货款，不购买可退还。'),
      ...(store.phone ? set.centred(`门店电话 ${store.phone}`) : []),
      { kind: 'barcode', content: number },
    ],
  };
}
