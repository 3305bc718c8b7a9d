import { formatMoney, toYuan } from '../money';
import { isInHand, isProvider, isTender, type PaymentMethod } from '../payments/api';
import type { PaperWidth, Slip, SlipRow } from '../printing/slip';
import { typesetter, type Typesetter } from '../printing/typesetter';
import {
  comparisonsOf,
  drawerOf,
  handedOver,
  netOf,
  netTakings,
  type ClosedShift,
  type MethodTakings,
} from './shift';

export interface SummaryContext {
  widthMm: PaperWidth;
  storeName: string;
  methodNames: Record<PaymentMethod, string>;
  nameOf: (userId: string) => string;
  dateTime: (instant: string) => string;
}

type Part = (set: Typesetter, shift: ClosedShift, context: SummaryContext) => SlipRow[];

const heading: Part = (set, shift, { storeName, nameOf, dateTime }) => [
  ...set.centred('交班单', set.prominent('交班单')),
  ...set.centred(storeName),
  ...set.rule('='),
  ...set.labelled('班次：', `第 ${shift.number} 班`),
  ...(shift.openedAt ? set.labelled('开始：', dateTime(shift.openedAt)) : []),
  ...set.labelled('结束：', dateTime(shift.closedAt)),
  ...set.labelled('交班：', nameOf(shift.closedBy)),
];

const takingsByMethod: Part = (set, { takings }, { methodNames }) => {
  if (!takings) return [];
  const methodRows = (row: MethodTakings) => [
    ...set.between(methodNames[row.method], toYuan(netOf(row))),
    ...(row.refunded === 0 ? [] : set.between('  已扣退款', toYuan(row.refunded))),
  ];
  const group = (title: string, rows: MethodTakings[]) =>
    rows.length === 0 ? [] : [...set.centred(title, { bold: true }), ...rows.flatMap(methodRows)];
  const rowsOf = (isKind: (method: PaymentMethod) => boolean) =>
    takings.filter(({ method }) => isKind(method));
  return [
    ...set.rule(),
    ...group('人工确认', rowsOf(isInHand)),
    ...group('支付机构确认', rowsOf(isProvider)),
    ...set.between('实收合计', formatMoney(netTakings(takings)), { bold: true }),
    ...group('抵扣与挂账（不计入实收）', rowsOf(isTender)),
  ];
};

const drawer: Part = (set, shift) => [
  ...set.rule(),
  ...set.between('备用金', toYuan(drawerOf(shift).float)),
  ...shift.entries.flatMap(({ kind, amount, reason }) => {
    if (kind === 'float') return [];
    return kind === 'cash_in'
      ? set.between(`存入 ${reason}`, toYuan(amount))
      : set.between(`取出 ${reason}`, toYuan(-amount));
  }),
];

const countedAgainstExpected: Part = (set, shift, { methodNames }) =>
  comparisonsOf(shift).flatMap(({ method, expected, counted, difference, late }) => [
    ...set.rule(),
    ...set.centred(methodNames[method], { bold: true }),
    ...(expected === undefined ? [] : set.between('应有', toYuan(expected))),
    ...(late === 0 ? [] : set.between('  含交班后补记', toYuan(late))),
    ...set.between('实点', counted === null ? '未清点' : toYuan(counted)),
    ...(difference === undefined
      ? []
      : set.between(differenceName(difference), toYuan(difference), { bold: true })),
  ]);

function differenceName(difference: number): string {
  if (difference === 0) return '差额';
  return difference > 0 ? '长款' : '短款';
}

const handover: Part = (set, { count, earlierCounts }, { nameOf }) => [
  ...set.rule(),
  ...set.between('留给下一班', toYuan(count.leftInDrawer)),
  ...set.between('上缴现金', toYuan(handedOver(count)), { bold: true }),
  ...[...earlierCounts, count].flatMap(({ note, madeBy }, index) => {
    if (index > 0) return set.labelled('更正：', `${nameOf(madeBy)} ${note}`);
    return note ? set.labelled('备注：', note) : [];
  }),
  ...set.rule('='),
  ...set.blank(),
  ...set.between('交班人签字', '______________'),
  ...set.blank(),
  ...set.between('接班人签字', '______________'),
];

const PARTS = [heading, takingsByMethod, drawer, countedAgainstExpected, handover];

/** It holds what its reader may see: after a blind count, no takings and no difference. */
export function layOutShiftSummary(shift: ClosedShift, context: SummaryContext): Slip {
  const set = typesetter(context.widthMm);
  return { widthMm: context.widthMm, rows: PARTS.flatMap((part) => part(set, shift, context)) };
}
