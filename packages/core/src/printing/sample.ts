import type { Receipt } from './receipt';

/** A made-up sale, to show what a template will look like. */
export const SAMPLE_RECEIPT: Receipt = {
  store: { name: '星河通讯旗舰店', address: '示例市中山路 128 号一层', phone: '0571-00000000' },
  number: 'A1-0042',
  paidAt: '2027-01-06 14:32',
  cashier: '收银员甲',
  salesperson: '导购员乙',
  lines: [
    {
      name: '华为 Mate 70 Pro 12GB+512GB 雪域白 全网通',
      imei: '490154203237518',
      qty: 1,
      unitPrice: 699_900,
      discount: 20_000,
      total: 679_900,
    },
    { name: '66W 超级快充套装', qty: 2, unitPrice: 12_900, discount: 0, total: 25_800 },
    { name: '钢化膜', qty: 1, unitPrice: 4_900, discount: 4_900, total: 0, gift: true },
  ],
  subtotal: 730_600,
  discount: 24_900,
  total: 705_700,
  payments: [
    { method: 'wechat', amount: 600_000 },
    { method: 'cash', amount: 105_700, tendered: 110_000 },
  ],
  change: 4_300,
  code: { content: '00000000-0000-7000-8000-000000000000', isInvoiceLink: false },
};
