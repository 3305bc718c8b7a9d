import { BILL_LIMITS } from '@phone-retail/core';
import { alipayBillText, toGbk, wechatBillText } from '@phone-retail/stand-ins';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { trustedDownloadUrl } from './alipay/bills';
import { readBillFile } from './bill-upload';

const MIDNIGHT = Date.parse('2027-01-05T00:00:00+08:00');
const MERCHANT = { appId: 'wx1', mchId: '1900000001' };

const trades = fc.array(
  fc.record({
    isRefund: fc.boolean(),
    number: fc.stringMatching(/^[A-Z][A-Z2-9]{31}$/),
    fen: fc.integer({ min: 1, max: 99_999_999 }),
    at: fc.nat(1439).map((minute) => new Date(MIDNIGHT + minute * 60_000)),
    name: fc.constantFrom('华为 Mate 70', '膜,壳', '6.7"屏', '"星光"版', '#1 套餐', '=1+1'),
  }),
  { maxLength: 8 },
);

const wechatText = (list, columns?) =>
  wechatBillText(
    MERCHANT,
    list.map(({ isRefund, number, name, ...rest }) => ({
      ...rest,
      state: isRefund ? 'REFUND' : 'SUCCESS',
      transactionId: '4200001234202701050000000001',
      outTradeNo: number,
      outRefundNo: isRefund ? `R${number}` : undefined,
      body: name,
    })),
    columns,
  );
const alipayText = (list) =>
  alipayBillText(
    '2088000000000001',
    '2027-01-05',
    list.map(({ isRefund, number, name, ...rest }) => ({
      ...rest,
      type: isRefund ? '退款' : '交易',
      tradeNo: '2027010522001000000000000001',
      outTradeNo: number,
      outRequestNo: isRefund ? `R${number}` : undefined,
      subject: name,
    })),
  );

/** Excel pads short rows, quotes some cells, and rewrites those that it takes for numbers or times. */
function savedByExcel(text: string): string {
  const rewrite = (cell: string) => {
    if (/^-?\d+\.\d\d$/.test(cell)) return String(Number(cell));
    if (/["\t]/.test(cell)) return `"${cell.replaceAll('"', '""')}"`;
    return cell.replace(/^2027-01-05 0?(\d+:\d\d):00$/, '2027/1/5 $1');
  };
  const rows = text.split('\r\n').map((row) => row.split(',').map(rewrite));
  const width = Math.max(...rows.map((cells) => cells.length));
  return rows.map((cells) => cells.join() + ','.repeat(width - cells.length)).join('\r\n');
}

const bare = (text: string) => text.replace('\uFEFF', '');
const ENCODINGS = [
  (text) => Buffer.from(bare(text).replaceAll('\r\n', '\n')),
  (text) => Buffer.from(`\uFEFF${bare(text)}`),
  (text) => Buffer.from(toGbk(bare(text))),
  (text) => Buffer.from(zipSync({ 'a/账单.CSV': toGbk(bare(text)), 'b.csv': toGbk('汇总') })),
];
const LAYOUTS = [(list) => wechatText(list, 24), (list) => wechatText(list, 27), alipayText];

test('a bill reads the same in every layout and encoding, also after Excel has saved it', async () => {
  const files = [fc.constantFrom(...LAYOUTS), fc.constantFrom(...ENCODINGS), fc.boolean()] as const;
  await fc.assert(
    fc.asyncProperty(trades, ...files, async (list, write, encode, isResaved) => {
      const text = isResaved ? savedByExcel(write(list)) : write(list);
      expect((await readBillFile(encode(text))).lines).toEqual(
        list.map(({ isRefund, number, fen, at }) => {
          const signed = (amount) => (isRefund ? 0 - amount : amount);
          return {
            kind: isRefund ? 'refund' : 'payment',
            tradeNo: number,
            refundNo: isRefund ? `R${number}` : null,
            providerRef: expect.stringMatching(/^\d{28}$/),
            amount: signed(fen),
            fee: signed(Math.round(fen * 0.006)),
            discount: 0,
            at: at.toISOString(),
          };
        }),
      );
    }),
    { seed: 20270106, numRuns: 300 },
  );
});

test('a file cut short anywhere is refused with a reason, or has lost no line', async () => {
  const files = [fc.constantFrom(...LAYOUTS), fc.constantFrom(...ENCODINGS), fc.nat()] as const;
  await fc.assert(
    fc.asyncProperty(trades, ...files, async (list, write, encode, cut) => {
      const file = encode(write(list));
      const outcome = await readBillFile(file.subarray(0, cut % file.length)).then(
        ({ lines }) => lines.length,
        ({ code }) => code,
      );
      expect(outcome).toSatisfy((got) => got === list.length || /^bill_/.test(got));
    }),
    { seed: 20270106, numRuns: 300 },
  );
});

const ONE = [{ isRefund: false, number: 'T1', fen: 10000, at: new Date(MIDNIGHT), name: '膜' }];

test.each(LAYOUTS)(
  'a long bill loses no line, and lets other work run meanwhile',
  async (write) => {
    const list = Array.from({ length: 1001 }, (_, index) => ({ ...ONE[0], number: `T${index}` }));
    let hasRun = false;
    const file = Buffer.from(write(list));
    setImmediate(() => (hasRun = true));
    const { lines } = await readBillFile(file);
    expect([hasRun, lines.map(({ tradeNo }) => tradeNo)]).toEqual([
      true,
      list.map(({ number }) => number),
    ]);
  },
);

test("the merchant's own voucher lowers what is settled, not what was charged", async () => {
  const text = wechatText(ONE).replace('CNY,`100.00', 'CNY,`90.00');
  expect((await readBillFile(Buffer.from(text))).lines).toMatchObject([
    { amount: 10000, discount: 1000 },
  ]);
});

test.each([
  [
    'bill_numbers_rounded',
    wechatText(ONE)
      .replace(/`4200\d+/, '4.2E+27')
      .replaceAll('`', ''),
  ],
  ['bill_cell_unreadable', alipayText(ONE).replace('100.00', '一百')],
  ['bill_column_missing', alipayText(ONE).replace('服务费', '费')],
  ['bill_partial', wechatText(ONE).replace('商户退款单号', '其他')],
  ['bill_incomplete', alipayText([...ONE, ...ONE]).replace(/2027010522.*\r\n/, '')],
  ['bill_incomplete', `微信订单号${','.repeat(1_000_000)}`],
  ['bill_unrecognised', zipSync({ 'xl/workbook.xml': toGbk('<workbook/>') })],
  ['bill_too_large', zipSync({ 'a.csv': new Uint8Array(BILL_LIMITS.textBytes + 1) })],
  ['bill_too_large', `微信订单号\n${'1\n'.repeat(BILL_LIMITS.lines + 100)}`],
])('a bad file is refused as %s', async (code, content) => {
  await expect(readBillFile(Buffer.from(content))).rejects.toThrow(code);
});

test.each([
  ['http://dwbillcenter.alipay.com/f?id=1', 'https://dwbillcenter.alipay.com/f?id=1'],
  ['http://127.0.0.1:4000/f', 'http://127.0.0.1:4000/f'],
  ['http://127.0.0.1:4001/f', undefined],
  ['https://alipay.com.example.test/f', undefined],
  ['https://dwbillcenter.alipay.com@example.test/f', undefined],
  ['https://dwbillcenter.alipay.com:8443/f', undefined],
  ['ftp://dwbillcenter.alipay.com/f', undefined],
  ['', undefined],
])('the download address %s is taken as %s', (address, trusted) => {
  expect(trustedDownloadUrl(address, 'http://127.0.0.1:4000/gateway.do')?.href).toBe(trusted);
});
