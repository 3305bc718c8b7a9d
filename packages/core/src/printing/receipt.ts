import { BUYER_LINK_DAYS } from '../invoices/invoice';
import { formatMoney, sum, toYuan, type Fen } from '../money';
import { METHOD_NAMES, type PaymentMethod } from '../payments/api';
import type { Slip, SlipRow } from './slip';
import type { ReceiptTemplate } from './template';
import { typesetter, type Typesetter } from './typesetter';

export interface ReceiptLine {
  name: string;
  imei?: string | null;
  sn?: string | null;
  qty: number;
  unitPrice: Fen;
  discount: Fen;
  /** After the discount. */
  total: Fen;
  gift?: boolean;
}

export interface ReceiptPayment {
  method: PaymentMethod;
  amount: Fen;
  /** The cash handed over, where that was more than the amount. */
  tendered?: Fen | null;
}

export interface Receipt {
  store: { name: string; address?: string | null; phone?: string | null };
  number: string;
  /** Already formatted, in the company's time zone. */
  paidAt: string;
  cashier: string;
  salesperson?: string | null;
  lines: readonly ReceiptLine[];
  subtotal: Fen;
  discount: Fen;
  /** Parts of the discount. */
  couponDiscount?: Fen;
  pointsDiscount?: Fen;
  total: Fen;
  payments: readonly ReceiptPayment[];
  change: Fen;
  note?: string | null;
  reprint?: boolean;
  /** Its text holds the order's id, by which a scan finds the sale. */
  code?: { content: string; isInvoiceLink: boolean };
}

/** The rows for a value that may be absent, blank or zero. */
function ifAny<T extends string | number>(
  value: T | null | undefined,
  rows: (value: T) => SlipRow[],
): SlipRow[] {
  return value && String(value).trim() ? rows(value) : [];
}

function heading(set: Typesetter, receipt: Receipt, { logo, header }: ReceiptTemplate): SlipRow[] {
  return [
    ...(logo ? [{ kind: 'bitmap', bitmap: logo } as const, ...set.blank()] : []),
    ...set.centred(receipt.store.name, set.prominent(receipt.store.name)),
    ...ifAny(header, set.centred),
    ...set.blank(),
    ...set.centred(receipt.reprint ? '销售小票（补打）' : '销售小票', { bold: true }),
  ];
}

function particulars(set: Typesetter, receipt: Receipt): SlipRow[] {
  return [
    ...set.labelled('单号：', receipt.number),
    ...set.labelled('时间：', receipt.paidAt),
    ...set.labelled('收银：', receipt.cashier),
    ...ifAny(receipt.salesperson, (name) => set.labelled('导购：', name)),
  ];
}

/** The amounts at the right edge add up to the total, so that a customer can check them. */
function item(set: Typesetter, line: ReceiptLine): SlipRow[] {
  const name = `${line.gift ? '[赠] ' : ''}${line.name}`.trim();
  return [
    ...set.between(name, toYuan(line.total + line.discount), { bold: true }),
    ...set.labelled('  ', `${toYuan(line.unitPrice)} x ${line.qty}`),
    ...ifAny(line.imei, (imei) => set.labelled('  串码 ', imei)),
    ...ifAny(line.sn, (sn) => set.labelled('  序列号 ', sn)),
    ...ifAny(line.discount, (fen) => set.between(line.gift ? '  赠送' : '  优惠', toYuan(-fen))),
  ];
}

function totals(set: Typesetter, receipt: Receipt): SlipRow[] {
  const count = sum(receipt.lines.map((line) => line.qty));
  const total = formatMoney(receipt.total);
  return [
    ...set.between(`小计（${count}件）`, toYuan(receipt.subtotal)),
    ...ifAny(receipt.discount, (fen) => set.between('优惠合计', toYuan(-fen))),
    ...ifAny(receipt.couponDiscount, (fen) => set.between('  其中优惠券', toYuan(-fen))),
    ...ifAny(receipt.pointsDiscount, (fen) => set.between('  其中积分抵扣', toYuan(-fen))),
    ...set.between('合计', total, set.prominent('合计', total)),
  ];
}

function payments(set: Typesetter, receipt: Receipt): SlipRow[] {
  if (receipt.payments.length === 0) return [];
  return [
    ...set.rule(),
    ...receipt.payments.flatMap(({ method, amount, tendered }) =>
      set.between(METHOD_NAMES[method], toYuan(tendered ?? amount)),
    ),
    ...ifAny(receipt.change, (fen) => set.between('找零', toYuan(fen))),
  ];
}

function closing(set: Typesetter, { store, note }: Receipt, template: ReceiptTemplate): SlipRow[] {
  const details = [
    ...ifAny(note, (text) => set.labelled('备注：', text)),
    ...ifAny(store.address, (address) => set.labelled('地址：', address)),
    ...ifAny(store.phone, (phone) => set.labelled('电话：', phone)),
  ];
  return [
    ...(details.length > 0 ? [...set.rule(), ...details] : []),
    ...set.rule('='),
    ...ifAny(template.qrContent, (content) => [{ kind: 'qr', content }]),
    ...ifAny(template.footer, set.centred),
  ];
}

/** It stands apart from the template's own code, so that a camera sees one at a time. */
function saleCode(set: Typesetter, { code }: Receipt): SlipRow[] {
  if (!code) return [];
  return [
    ...set.rule(),
    ...set.centred(code.isInvoiceLink ? '扫码开发票' : '退换货请出示此码', { bold: true }),
    { kind: 'qr', content: code.content },
    ...(code.isInvoiceLink ? set.centred(`${BUYER_LINK_DAYS} 天内有效，退换货也用此码`) : []),
  ];
}

export function layOutReceipt(receipt: Receipt, template: ReceiptTemplate): Slip {
  const set = typesetter(template.widthMm);
  return {
    widthMm: template.widthMm,
    rows: [
      ...heading(set, receipt, template),
      ...set.rule('='),
      ...particulars(set, receipt),
      ...set.rule(),
      ...set.between('商品', '金额'),
      ...set.rule(),
      ...receipt.lines.flatMap((line) => item(set, line)),
      ...set.rule(),
      ...totals(set, receipt),
      ...payments(set, receipt),
      ...closing(set, receipt, template),
      ...saleCode(set, receipt),
    ],
  };
}
