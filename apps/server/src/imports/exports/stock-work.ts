import { sum } from '@phone-retail/core';
import {
  lineSheet,
  money,
  number,
  person,
  product,
  sheet,
  store,
  text,
  time,
  WIDE,
  yesOrNo,
  type ListSheets,
} from './columns';

const STATUSES = {
  open: '盘点中',
  submitted: '待审批',
  awaiting_approval: '待审批',
  approved: '待发货',
  in_transit: '在途',
  short: '未收齐',
  completed: '已完成',
  posted: '已入账',
  rejected: '已驳回',
  cancelled: '已取消',
};
const ADJUSTMENTS = {
  damage: '报损',
  loss: '丢失',
  own_use: '自用',
  found: '报溢',
  faulty: '转为故障品',
  repaired: '修好',
  scrapped: '故障品报废',
};
const FINDINGS = {
  missing: '未盘到',
  elsewhere: '账在其他门店',
  written_off: '已报损',
  sent_back: '已退供应商',
  sold: '已售出',
  transit: '在途',
  faulty: '故障品',
};
const COUNTS = { unit: '串码', add: '累加', total: '改为' };

const qtyOf = ({ lines }: { lines: readonly { qty: number }[] }) =>
  sum(lines.map(({ qty }) => qty));

export const stockWorkSheets = {
  listTransfers: [
    sheet('调拨单', [
      text('单号', (transfer) => transfer.number),
      store('调出门店', (transfer) => transfer.fromStoreId),
      store('调入门店', (transfer) => transfer.toStoreId),
      text('状态', (transfer) => STATUSES[transfer.status], 10),
      number('数量', qtyOf),
      person('申请人', (transfer) => transfer.requestedBy),
      time('申请时间', (transfer) => transfer.createdAt),
      text('备注', (transfer) => transfer.note, WIDE),
    ]),
    lineSheet('调拨明细', [
      text('单号', ({ of }) => of.number),
      ...product(),
      text('串码', (line) => line.codes[0] ?? null),
      number('数量', (line) => line.qty),
    ]),
  ],
  listAdjustments: [
    sheet('库存调整单', [
      text('单号', (adjustment) => adjustment.number),
      store('门店', (adjustment) => adjustment.storeId),
      text('类型', (adjustment) => ADJUSTMENTS[adjustment.kind], 12),
      text('状态', (adjustment) => STATUSES[adjustment.status], 10),
      number('数量', qtyOf),
      money('成本金额', (adjustment) => adjustment.value),
      person('申请人', (adjustment) => adjustment.requestedBy),
      time('申请时间', (adjustment) => adjustment.createdAt),
      time('入账时间', (adjustment) => adjustment.postedAt),
      text('备注', (adjustment) => adjustment.note, WIDE),
    ]),
    lineSheet('调整明细', [
      text('单号', ({ of }) => of.number),
      ...product(),
      text('串码', (line) => line.codes[0] ?? null),
      number('数量', (line) => line.qty),
    ]),
  ],
  listStocktakes: [
    sheet('盘点单', [
      text('单号', (stocktake) => stocktake.number),
      store('门店', (stocktake) => stocktake.storeId),
      text('范围', (stocktake) => stocktake.category ?? '全店'),
      text('状态', (stocktake) => STATUSES[stocktake.status], 10),
      person('发起人', (stocktake) => stocktake.openedBy),
      time('开始时间', (stocktake) => stocktake.createdAt),
      time('结束时间', (stocktake) => stocktake.closedAt),
    ]),
  ],
  listStocktakeLines: [
    sheet('盘点明细', [
      ...product(),
      number('账面数量', (line) => line.expected),
      number('实盘数量', (line) => line.counted),
      number('盈亏', (line) => line.change),
      money('盈亏金额', (line) => line.value),
      text(
        '差异串码',
        ({ findings }) => findings.map(({ code, kind }) => `${code} ${FINDINGS[kind]}`).join('、'),
        WIDE,
      ),
    ]),
  ],
  listCounts: [
    sheet('盘点记录', [
      time('时间', (count) => count.countedAt),
      person('盘点人', (count) => count.authorId),
      ...product(),
      text('方式', (count) => COUNTS[count.kind], 10),
      text('串码', (count) => count.code),
      number('数量', (count) => count.qty),
      yesOrNo('已撤销', (count) => count.undone),
    ]),
  ],
} satisfies Partial<ListSheets>;
