import type { DepositStatus } from '@phone-retail/core';
import {
  money,
  number,
  person,
  sheet,
  store,
  text,
  time,
  WIDE,
  yesOrNo,
  type ListSheets,
} from './columns';

const STATUSES: Record<DepositStatus, string> = {
  unpaid: '未支付',
  collecting: '支付中',
  open: '未结',
  applied: '已抵扣',
  refunding: '退款中',
  refunded: '已退款',
};

export const depositSheets: Pick<ListSheets, 'listDeposits'> = {
  listDeposits: [
    sheet('订金', [
      text('单号', (deposit) => deposit.number, 12),
      time('时间', (deposit) => deposit.createdAt),
      store('门店', (deposit) => deposit.storeId),
      text('客户', (deposit) => deposit.customerName, 12),
      text('预订商品', (deposit) => deposit.productName, WIDE),
      money('订金', (deposit) => deposit.amount),
      money('余额', (deposit) => deposit.held),
      text('状态', (deposit) => STATUSES[deposit.status], 10),
      number('排位', (deposit) => deposit.place),
      yesOrNo('已到货', (deposit) => deposit.hasArrived),
      time('通知时间', (deposit) => deposit.toldAt),
      person('经手人', (deposit) => deposit.takenBy),
      text('备注', (deposit) => deposit.note, WIDE),
    ]),
  ],
};
