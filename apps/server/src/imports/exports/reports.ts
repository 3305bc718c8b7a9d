import {
  accessoriesPerPhone,
  averageTicket,
  countsOrders,
  METHOD_NAMES,
  type Grouping,
  type ReportRow,
} from '@phone-retail/core';
import { money, number, person, sheet, store, text, WIDE, type ListSheets } from './columns';

const METHOD_ROWS: Record<string, string> = { ...METHOD_NAMES, collected: '代收运营商款' };

const nameUnder = (by: Grouping, heading: string, width?: number) =>
  text<ReportRow>(heading, (row) => (row.by === by ? row.name : undefined), width);

/** A column that only some groupings have. */
const ofOrders = (read: (row: ReportRow) => number) => (row: ReportRow) =>
  countsOrders(row.by) ? read(row) : undefined;
const ofGoods = (read: (row: ReportRow) => number) => (row: ReportRow) =>
  row.by === 'method' ? undefined : read(row);

export const reportSheets = {
  listSales: [
    sheet('销售报表', [
      nameUnder('day', '日期'),
      nameUnder('month', '月份'),
      nameUnder('store', '门店'),
      nameUnder('staff', '销售员'),
      nameUnder('category', '分类'),
      nameUnder('brand', '品牌'),
      nameUnder('product', '商品名称', WIDE),
      text('收款方式', ({ by, id }) => (by === 'method' ? (METHOD_ROWS[id] ?? id) : undefined)),
      money('销售总额', (row) => row.gross),
      money(
        '优惠',
        ofGoods((row) => row.discount),
      ),
      money('退款', (row) => row.refunded),
      money('净销售额', (row) => row.net),
      money('毛利', (row) => row.profit),
      number(
        '订单数',
        ofOrders((row) => row.orders),
      ),
      number(
        '销量',
        ofGoods((row) => row.units),
      ),
      number(
        '退货数量',
        ofGoods((row) => row.unitsBack),
      ),
      money('客单价', ofOrders(averageTicket)),
      number('配件连带率', ofOrders(accessoriesPerPhone), 12),
    ]),
  ],
  listTargets: [
    sheet('销售目标', [
      text('月份', (target) => target.month, 10),
      store('门店', (target) => target.storeId),
      person('员工', (target) => target.userId),
      money('目标', (target) => target.amount),
      money('已完成', (target) => target.reached),
    ]),
  ],
} satisfies Partial<ListSheets>;
