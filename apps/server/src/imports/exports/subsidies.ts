import { EVIDENCE_TITLES, type ClaimStatus, type SubsidyClaim } from '@phone-retail/core';
import {
  money,
  number,
  person,
  sheet,
  store,
  text,
  time,
  WIDE,
  type Column,
  type ListSheets,
} from './columns';

const STATUSES: Record<ClaimStatus, string> = {
  incomplete: '资料不全',
  ready: '待申报',
  submitted: '已申报',
  held: '暂缓拨付',
  paid: '已到账',
  refused: '不予补贴',
  withdrawn: '退货撤销',
  to_repay: '待退补贴',
  repaid: '已退补贴',
};

const amounts: Column<SubsidyClaim>[] = [
  money('销售金额', (claim) => claim.price),
  money('补贴金额', (claim) => claim.amount),
  money('顾客实付', (claim) => claim.price - claim.amount),
];

export const subsidySheets: Pick<
  ListSheets,
  'listSubsidyClaims' | 'listSubsidyBatches' | 'listFiledClaims'
> = {
  listSubsidyClaims: [
    sheet('国补明细', [
      time('销售时间', (claim) => claim.createdAt),
      store('门店', (claim) => claim.storeId),
      text('订单号', (claim) => claim.orderNumber),
      text('补贴方案', (claim) => claim.schemeName, 24),
      text('核销单号', (claim) => claim.voucherNumber, 24),
      text('购买人', (claim) => claim.buyerName, 12),
      text('商品名称', (claim) => claim.productName, WIDE),
      text('串码', (claim) => claim.imei),
      ...amounts,
      money('按方案计算', (claim) => claim.computed),
      money('已到账', (claim) => claim.received),
      text('状态', (claim) => STATUSES[claim.status], 10),
      text(
        '缺少资料',
        (claim) => claim.missing.map((kind) => EVIDENCE_TITLES[kind]).join('、'),
        24,
      ),
      text('申报批次', (claim) => claim.batchNumber, 12),
      text('备注', (claim) => claim.note, WIDE),
    ]),
  ],
  listSubsidyBatches: [
    sheet('国补申报批次', [
      text('批次号', (batch) => batch.number, 12),
      time('申报时间', (batch) => batch.createdAt),
      store('门店', (batch) => batch.storeId),
      text('补贴方案', (batch) => batch.schemeName, 24),
      number('笔数', (batch) => batch.claims),
      money('申报金额', (batch) => batch.amount),
      money('已到账', (batch) => batch.received),
      money('待拨付', (batch) => batch.awaited),
      person('经手人', (batch) => batch.createdBy),
    ]),
  ],
  listFiledClaims: [
    sheet('国补申报清单', [
      text('批次号', (claim) => claim.batchNumber, 12),
      text('订单号', (claim) => claim.orderNumber),
      text('核销单号', (claim) => claim.voucherNumber, 24),
      text('姓名', (claim) => claim.buyerName, 12),
      text('证件号码', (claim) => claim.idNumber, 22),
      text('手机号', (claim) => claim.phone, 14),
      text('品类', (claim) => claim.category, 10),
      text('商品名称', (claim) => claim.productName, WIDE),
      text('品牌', (claim) => claim.brand, 10),
      text('型号', (claim) => claim.model),
      text('商品条码', (claim) => claim.barcode),
      text('IMEI1', (claim) => (claim.imei === claim.sn ? null : claim.imei)),
      text('IMEI2', (claim) => claim.imei2),
      text('SN', (claim) => claim.sn),
      ...amounts,
      text('发票号码', (claim) => claim.invoiceNumber, 24),
      store('销售门店', (claim) => claim.storeId),
      text('门店地址', (claim) => claim.storeAddress, WIDE),
      time('销售时间', (claim) => claim.createdAt),
    ]),
  ],
};
