import { money, person, sheet, store, text, time, WIDE, type ListSheets } from './columns';

const STATUSES = {
  awaiting_approval: '待审批',
  rejected: '已驳回',
  bought: '已回收',
  handed_back: '已退还',
};

export const tradeInSheets = {
  listTradeIns: [
    sheet('旧机回收', [
      text('单号', (tradeIn) => tradeIn.number),
      time('时间', (tradeIn) => tradeIn.createdAt),
      store('门店', (tradeIn) => tradeIn.storeId),
      text('卖家', (tradeIn) => tradeIn.customerName),
      text('机型', (tradeIn) => tradeIn.model, WIDE),
      text('串码', (tradeIn) => tradeIn.imei),
      text('成色', (tradeIn) => tradeIn.grade, 8),
      money('回收价', (tradeIn) => tradeIn.price),
      money('未付', (tradeIn) => tradeIn.owed),
      text('状态', (tradeIn) => STATUSES[tradeIn.status], 10),
      person('经手人', (tradeIn) => tradeIn.takenBy),
      text('备注', (tradeIn) => tradeIn.note, WIDE),
    ]),
  ],
} satisfies Partial<ListSheets>;
