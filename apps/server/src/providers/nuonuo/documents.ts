import {
  DEFAULT_TIME_ZONE,
  formatDateTime,
  taxIn,
  toYuan,
  type Buyer,
  type Fen,
  type Invoice,
  type InvoiceLine,
} from '@phone-retail/core';

export interface InvoiceDocument extends Pick<Invoice, 'orderNumber' | 'amount' | 'createdAt'> {
  /** Nuonuo issues once for this number. At most 20 characters. */
  requestNo: string;
  buyer: Buyer;
  lines: readonly InvoiceLine[];
  /** On a red letter: the invoice that it cancels. */
  blue: Pick<Invoice, 'number' | 'outdatedBy'> | null;
}

export interface Seller {
  sellerTaxNumber: string;
  sellerName: string;
  clerk: string;
}

const LINE_KIND = { plain: '0', discount: '1', discounted: '2' } as const;
const RED_REASON = { return: '1', correction: '2' } as const;

const clip = (text: string, length: number) => Array.from(text).slice(0, length).join('');
const invoiceKind = ({ special }: Buyer) => (special ? 'bs' : 'pc');

function pushMode({ email, phone }: Buyer): string {
  if (email) return phone ? '2' : '0';
  return phone ? '1' : '-1';
}

/** A discount is a line of its own. Its tax is what leaves the pair with the tax on the price paid. */
function details({ name, qty, unitPrice, amount, taxRate, taxCode }: InvoiceLine) {
  const detail = (kind: keyof typeof LINE_KIND, price: Fen, num: number, tax: Fen) => ({
    goodsName: clip(name, 90),
    goodsCode: taxCode || undefined,
    invoiceLineProperty: LINE_KIND[kind],
    withTaxFlag: '1',
    price: toYuan(price),
    num: String(num),
    taxRate: String(taxRate / 100),
    taxIncludedAmount: toYuan(price * num),
    taxExcludedAmount: toYuan(price * num - tax),
    tax: toYuan(tax),
  });
  const gross = unitPrice * qty;
  const tax = taxIn(gross, taxRate);
  if (gross === amount) return [detail('plain', unitPrice, qty, tax)];
  return [
    detail('discounted', unitPrice, qty, tax),
    detail('discount', gross - amount, -1, taxIn(amount, taxRate) - tax),
  ];
}

/** A warranty claim goes by the IMEI on the invoice. Nine of them fill the remark. */
function remark({ orderNumber, lines }: InvoiceDocument): string {
  const imeis = lines.flatMap(({ imei }) => imei ?? []).slice(0, 9);
  return clip(`单号 ${orderNumber}${imeis.length > 0 ? ` 串码 ${imeis.join(' ')}` : ''}`, 200);
}

export function blueRequest(document: InvoiceDocument, seller: Seller) {
  const { buyer } = document;
  return {
    order: {
      orderNo: document.requestNo,
      invoiceType: '1',
      invoiceLine: invoiceKind(buyer),
      invoiceDate: `${formatDateTime(document.createdAt, DEFAULT_TIME_ZONE)}:00`,
      salerTaxNum: seller.sellerTaxNumber,
      clerk: seller.clerk,
      buyerName: buyer.name,
      buyerTaxNum: buyer.taxNumber,
      // The seller's own setting could refuse a name of four characters or fewer.
      naturalPersonVerifyFlag: buyer.kind === 'person' ? '0' : undefined,
      pushMode: pushMode(buyer),
      buyerPhone: buyer.phone,
      email: buyer.email,
      remark: remark(document),
      invoiceDetail: document.lines.flatMap(details),
    },
  };
}

/** The confirmation form (红字确认单) for the whole invoice. Once confirmed, it issues the red one. */
export function redRequest({ requestNo, buyer, blue }: InvoiceDocument, seller: Seller) {
  return {
    billId: requestNo,
    orderNo: requestNo,
    applySource: '0',
    blueInvoiceLine: invoiceKind(buyer),
    blueElecInvoiceNumber: blue?.number,
    redReason: RED_REASON[blue?.outdatedBy ?? 'correction'],
    sellerTaxNo: seller.sellerTaxNumber,
    sellerName: seller.sellerName,
    buyerName: buyer.name,
    buyerTaxNo: buyer.taxNumber,
  };
}
