import { METHOD_NAMES, formatMoney, sum, type Payment } from '@phone-retail/core';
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

const ORDER_STATUSES = {
  draft: '挂单',
  awaiting_approval: '待审批',
  awaiting_payment: '待收款',
  paid: '已收款',
  refunded: '已退款',
  void: '已作废',
};
const REFUND_STATUSES = {
  awaiting_approval: '待审批',
  rejected: '已驳回',
  owed: '待退款',
  refunded: '已退款',
};
const FLAG_KINDS = {
  unit_required: '缺少串码',
  unit_repeated: '串码重复',
  unit_unknown: '串码未入库',
  unit_wrong_product: '串码与商品不符',
  unit_sold: '串码已售出',
  unit_faulty: '故障机',
  unit_elsewhere: '串码在其他门店',
  unit_in_transit: '串码在途',
  unit_reserved: '串码被其他订单占用',
  product_unavailable: '商品已停售',
  short_stock: '库存不足',
  price_differs: '价格不符',
  over_limit: '优惠超出权限',
  below_floor: '低于最低售价',
  customer_unknown: '客户不存在',
  device_time: '设备时间异常',
  order_conflict: '订单已在别处结清',
  surplus_payment: '多收款',
  seller_not_allowed: '开单人无权限',
};
const INVOICE_STATUSES = {
  waiting: '待开票',
  pending: '开票中',
  issued: '已开票',
  failed: '开票失败',
  reversed: '已红冲',
  withdrawn: '已撤回',
};
const BILL_STATUSES = {
  awaited: '等待账单',
  empty: '无交易',
  fetched: '已获取',
  uploaded: '已上传',
};
const DIFFERENCES = { bill_only: '仅账单有', books_only: '仅系统有', amount: '金额不符' };

const describePayments = (payments: readonly Payment[]) =>
  payments
    .filter(({ status }) => status === 'paid' || status === 'refunded')
    .map(({ method, amount }) => `${METHOD_NAMES[method]} ${formatMoney(amount)}`)
    .join('、');

export const tradeSheets = {
  listOrders: [
    sheet('订单', [
      text('单号', (order) => order.number),
      store('门店', (order) => order.storeId),
      text('状态', (order) => ORDER_STATUSES[order.status], 10),
      time('开单时间', (order) => order.createdAt),
      time('收款时间', (order) => order.paidAt),
      person('收银员', (order) => order.staffId),
      person('销售员', (order) => order.salespersonId),
      money('原价合计', (order) => order.subtotal),
      money('优惠', (order) => order.discount),
      money('合计', (order) => order.total),
      text('收款方式', (order) => describePayments(order.payments), WIDE),
      text('备注', (order) => order.note, WIDE),
    ]),
    lineSheet('订单明细', [
      text('单号', ({ of }) => of.number),
      store('门店', ({ of }) => of.storeId),
      text('状态', ({ of }) => ORDER_STATUSES[of.status], 10),
      time('收款时间', ({ of }) => of.paidAt),
      person('销售员', ({ of }) => of.salespersonId),
      ...product(),
      text('分类', (line) => line.category),
      text('串码', (line) => line.imei),
      number('数量', (line) => line.qty),
      money('标价', (line) => line.listPrice),
      money('成交金额', (line) => line.total),
      money('成本', (line) => line.cost),
      yesOrNo('赠品', (line) => line.gift),
    ]),
  ],
  listRefunds: [
    sheet('退换货', [
      text('原单号', (refund) => refund.orderNumber),
      store('门店', (refund) => refund.storeId),
      text('状态', (refund) => REFUND_STATUSES[refund.status], 10),
      time('申请时间', (refund) => refund.createdAt),
      person('申请人', (refund) => refund.requestedBy),
      money('退款金额', (refund) => refund.amount),
      text('退款方式', (refund) => describePayments(refund.payouts), WIDE),
      yesOrNo('换货', (refund) => refund.replacement !== null),
      text('原因', (refund) => refund.reason, WIDE),
    ]),
    lineSheet('退货明细', [
      text('原单号', ({ of }) => of.orderNumber),
      text('状态', ({ of }) => REFUND_STATUSES[of.status], 10),
      time('申请时间', ({ of }) => of.createdAt),
      text('商品名称', (line) => line.name, WIDE),
      text('串码', (line) => line.imei),
      number('数量', (line) => line.qty),
      money('退款金额', (line) => line.amount),
      yesOrNo('故障品', (line) => line.faulty),
    ]),
  ],
  listFlags: [
    sheet('异常单', [
      text('单号', (flag) => flag.orderNumber),
      store('门店', (flag) => flag.storeId),
      time('时间', (flag) => flag.at),
      text('异常', (flag) => FLAG_KINDS[flag.kind]),
      text('商品名称', (flag) => flag.line?.name ?? null, WIDE),
      text('串码', (flag) => flag.line?.imei ?? null),
      money('订单金额', (flag) => flag.orderTotal),
      person('收银员', (flag) => flag.staffId),
      person('处理人', (flag) => flag.settledBy),
      time('处理时间', (flag) => flag.settledAt),
      text('备注', (flag) => flag.note, WIDE),
    ]),
  ],
  listInvoices: [
    sheet('发票', [
      text('发票号码', (invoice) => invoice.number, 24),
      text('单号', (invoice) => invoice.orderNumber),
      store('门店', (invoice) => invoice.storeId),
      text('状态', (invoice) => INVOICE_STATUSES[invoice.status], 10),
      yesOrNo('红字', (invoice) => invoice.reverses !== null),
      text('抬头', (invoice) => invoice.buyer.name, WIDE),
      text('税号', (invoice) => invoice.buyer.taxNumber ?? null, 24),
      money('价税合计', (invoice) => invoice.amount),
      money('税额', (invoice) => invoice.tax),
      time('申请时间', (invoice) => invoice.createdAt),
      time('开票时间', (invoice) => invoice.issuedAt),
    ]),
  ],
  listShifts: [
    sheet('交班记录', [
      store('门店', (shift) => shift.storeId),
      number('班次', (shift) => shift.number),
      time('开班时间', (shift) => shift.openedAt),
      time('交班时间', (shift) => shift.closedAt),
      person('交班人', (shift) => shift.closedBy),
      money('上班结转', (shift) => shift.carriedOver),
      money('收款', ({ takings }) => takings && sum(takings.map(({ received }) => received))),
      money('退款', ({ takings }) => takings && sum(takings.map(({ refunded }) => refunded))),
      money('实点现金', (shift) => shift.count.cash),
      money('留存现金', (shift) => shift.count.leftInDrawer),
      text('备注', (shift) => shift.count.note, WIDE),
    ]),
  ],
  listBills: [
    sheet('对账单', [
      text('日期', (bill) => bill.day, 12),
      text('渠道', (bill) => METHOD_NAMES[bill.provider], 10),
      text('商户号', (bill) => bill.merchantId),
      store('门店', (bill) => bill.storeId),
      text('状态', (bill) => BILL_STATUSES[bill.status], 10),
      number('笔数', (bill) => bill.lineCount),
      money('收款', (bill) => bill.gross),
      money('退款', (bill) => bill.refunds),
      money('手续费', (bill) => bill.fees),
      money('优惠', (bill) => bill.discounts),
      money('净额', (bill) => bill.net),
      number('未处理差异', (bill) => bill.openDifferences, 12),
    ]),
  ],
  listBillDifferences: [
    sheet('对账差异', [
      time('时间', (difference) => difference.at),
      text('差异', (difference) => DIFFERENCES[difference.kind], 12),
      text('商户单号', (difference) => difference.tradeNo, WIDE),
      text('渠道单号', (difference) => difference.providerRef, WIDE),
      text('单号', (difference) => difference.orderNumber),
      money('账单金额', (difference) => difference.billed),
      money('系统金额', (difference) => difference.booked),
      person('处理人', (difference) => difference.settledBy),
      time('处理时间', (difference) => difference.settledAt),
      text('备注', (difference) => difference.note, WIDE),
    ]),
  ],
} satisfies Partial<ListSheets>;
