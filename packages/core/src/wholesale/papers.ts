import { formatMoney, sum, type Fen } from '../money';
import { METHOD_NAMES } from '../payments/api';
import type { Order } from '../sales/order';
import { dayOf, formatDateTime } from '../time';
import { escapeMarkup } from '../xml';
import { ACCOUNT_ENTRY_NAMES, type AccountStatement } from './account';
import { inCapitals } from './capitals';

/** Who a paper is from and to. */
export interface Letterhead {
  company: { name: string; timeZone: string };
  customerName: string;
}

const STYLE = `
@page { size: A4; margin: 14mm }
body { font: 11pt/1.5 "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif; color: #000;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
h1 { font-size: 18pt; text-align: center; margin: 0 0 6mm }
h2 { font-size: 11pt; margin: 5mm 0 1mm; break-after: avoid }
table { width: 100%; border-collapse: collapse; margin: 4mm 0 }
th, td { border: 0.5pt solid #000; padding: 1mm 2mm; text-align: left; white-space: nowrap }
tr, .signatures { break-inside: avoid }
:is(th, td):nth-last-child(-n + 3) { text-align: right }
td:nth-last-child(4) { white-space: normal }
.facts, .signatures, .codes { display: grid; grid-template-columns: 1fr 1fr; gap: 1mm 6mm }
.signatures { margin-top: 12mm; row-gap: 10mm }
.codes { grid-template-columns: repeat(5, 1fr); gap: 0 2mm; font-size: 9pt }`;

const each = (tag: string, texts: readonly string[]) =>
  texts.map((text) => `<${tag}>${escapeMarkup(text)}</${tag}>`).join('');

const grid = (look: string, texts: readonly string[]) =>
  `<div class="${look}">${each('span', texts)}</div>`;

/** Its last three columns are figures, and only the one before them wraps. */
const table = (headings: readonly string[], rows: readonly string[][]) =>
  `<table><thead><tr>${each('th', headings)}</tr></thead><tbody>${rows
    .map((cells) => `<tr>${each('td', cells)}</tr>`)
    .join('')}</tbody></table>`;

const page = (title: string, parts: readonly string[]) =>
  `<!doctype html><html lang="zh-CN"><meta charset="utf-8">${each('title', [title])}<style>${STYLE}</style>${each('h1', [title])}${parts.join('')}</html>`;

/** An order's lines, as one for each product and price. */
export function goodsOfOrder({ lines }: Pick<Order, 'lines'>) {
  const groups = new Map<
    string,
    { name: string; price: Fen; qty: number; total: Fen; codes: string[] }
  >();
  for (const { productId, name, qty, total, imei } of lines) {
    const price = Math.round(total / qty);
    const key = `${productId} ${price}`;
    const group = groups.get(key) ?? { name, price, qty: 0, total: 0, codes: [] };
    group.qty += qty;
    group.total += total;
    if (imei) group.codes.push(imei);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export interface Delivery extends Letterhead {
  order: Order;
  store: { name: string; phone: string };
  sellerName: string;
  dueOn: string | null;
}

/** The A4 page that goes with the goods and comes back signed. */
export function deliveryNoteHtml(delivery: Delivery): string {
  const { company, customerName, order, store, sellerName, dueOn } = delivery;
  const goods = goodsOfOrder(order);
  const pieces = sum(goods.map(({ qty }) => qty));
  const paidBy = order.payments
    .filter(({ status }) => status === 'paid')
    .map(({ method, amount }) => `${METHOD_NAMES[method]} ${formatMoney(amount)}`);

  return page(`${company.name} 送货单`, [
    grid('facts', [
      `客户：${customerName}`,
      `单号：${order.number}`,
      `发货门店：${store.name} ${store.phone}`,
      `发货时间：${formatDateTime(order.paidAt ?? order.createdAt, company.timeZone)}`,
    ]),
    table(
      ['商品', '数量', '单价', '金额'],
      [
        ...goods.map(({ name, qty, price, total }) => [
          name,
          String(qty),
          formatMoney(price),
          formatMoney(total),
        ]),
        [`合计（大写）${inCapitals(order.total)}`, String(pieces), '', formatMoney(order.total)],
      ],
    ),
    grid('facts', [
      `结算：${paidBy.join('、')}`,
      ...(dueOn ? [`付款期限：${dueOn}`] : []),
      ...(order.note ? [`备注：${order.note}`] : []),
    ]),
    ...goods
      .filter(({ codes }) => codes.length > 0)
      .map(
        ({ name, codes }) =>
          each('h2', [`${name} 串码（${codes.length} 台）`]) + grid('codes', codes),
      ),
    grid('signatures', [`发货人：${sellerName}`, '收货人（签字）：', '', '收货日期：']),
  ]);
}

/** The A4 page on which a customer confirms what they owe. */
export function statementHtml({ company, customerName }: Letterhead, statement: AccountStatement) {
  const { from, to, broughtForward, entries } = statement;
  const shown = (amount: Fen) => (amount > 0 ? formatMoney(amount) : '');
  let owed = broughtForward;
  const rows = entries.map(({ happenedAt, kind, orderNumber, dueOn, method, note, amount }) => {
    owed += amount;
    const about = [orderNumber, dueOn && `${dueOn} 到期`, method && METHOD_NAMES[method], note];
    return [
      dayOf(happenedAt, company.timeZone),
      ACCOUNT_ENTRY_NAMES[kind],
      about.filter(Boolean).join(' '),
      shown(amount),
      shown(-amount),
      formatMoney(owed),
    ];
  });
  const added = sum(entries.map(({ amount }) => Math.max(0, amount)));
  const settled = added - (owed - broughtForward);
  const standing = `${formatMoney(Math.abs(owed))}（${inCapitals(Math.abs(owed))}）`;

  return page(`${company.name} 对账单`, [
    grid('facts', [`客户：${customerName}`, `期间：${from} 至 ${to}`]),
    table(
      ['日期', '类型', '摘要', '应收增加', '应收减少', '欠款余额'],
      [
        [from, '期初余额', '', '', '', formatMoney(broughtForward)],
        ...rows,
        [to, '本期合计', '', formatMoney(added), formatMoney(settled), formatMoney(owed)],
      ],
    ),
    each('p', [`截至 ${to}，贵方${owed < 0 ? '预付余额' : '尚欠货款'} ${standing}。`]),
    grid('signatures', ['供货方（盖章）：', '客户确认（签章）：', '日期：', '日期：']),
  ]);
}
