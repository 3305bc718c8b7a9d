import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readBack } from '@phone-retail/stand-ins/read-back';
import { slipToEscPos } from './escpos';
import {
  DEFAULT_RECEIPT_TEMPLATE,
  layOutReceipt,
  layOutTestPage,
  PAPER,
  SAMPLE_RECEIPT,
  Slip,
  slipToHtml,
  slipToSvg,
  slipToText,
  toBitmap,
  typesetter,
} from './index';
import { printable, printedWidth, wrap } from './text';

const SEEDED = { seed: 20270106, numRuns: 150 };

const anyText = fc.string({
  maxLength: 60,
  size: 'max',
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      ...'手机壳，。（）¥é𠮷😀 \n\u3000',
      '\ud800',
      '\x1b@',
      '\x1dV\0',
      '\x10\x14\x01',
    ),
    fc.constantFrom('<script>', '</text>', ']]>', '&lt;', '"', 'x'.repeat(50)),
  ),
});

const anySlip = fc
  .tuple(fc.constantFrom(58, 80), fc.array(anyText, { minLength: 11, maxLength: 11 }), fc.nat())
  .map(([widthMm, [name, address, number, cashier, item, imei, sn, note, ...texts], fen]) =>
    layOutReceipt(
      {
        ...SAMPLE_RECEIPT,
        code: undefined,
        store: { name, address },
        number,
        cashier,
        salesperson: texts[0],
        note,
        lines: [{ name: item, imei, sn, qty: 9999, unitPrice: fen, discount: 1, total: fen * 40 }],
        total: fen * 40,
      },
      { ...DEFAULT_RECEIPT_TEMPLATE, widthMm, header: texts[1], footer: texts[2] },
    ),
  );

const linesOf = (receipt, template = {}) =>
  slipToText(
    layOutReceipt({ ...SAMPLE_RECEIPT, ...receipt }, { ...DEFAULT_RECEIPT_TEMPLATE, ...template }),
  ).split('\n');
const withoutSpaces = (text) => text.replace(/\s/g, '');

describe('text', () => {
  test.each([
    ['¥49', '￥49'],
    ['𠮷田😀', '□田□'],
    ['❤️', '□'],
    ['Émile café', 'Emile café'],
    ['a\tb\nc\u00a0d', 'a b c d'],
    ['\x1b@\x00\x7f', '□@□□'],
    ['a\u202eb\u200d', 'ab'],
    ['Galaxy™', 'GalaxyTM'],
  ])('%j prints as %j', (text, printed) => expect(printable(text)).toBe(printed));

  test('every printable character takes as many GBK bytes as columns, and reads back', () => {
    const everything = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
    const text = everything.map(printable).join('');
    const bytesOf = (text) => slipToEscPos({ widthMm: 58, rows: [{ kind: 'text', text }] });
    expect(bytesOf(text).length - bytesOf('').length).toBe(printedWidth(text));
    expect(readBack(bytesOf(text)).text).toBe(`${text}\n`);
  });

  test('wrapping keeps words whole and punctuation off the start of a line', () => {
    expect(wrap('华为 Mate 70 Pro 12GB+512GB 雪域白 全网通', 32)).toEqual([
      '华为 Mate 70 Pro 12GB+512GB',
      '雪域白 全网通',
    ]);
    expect(wrap('七天包退，十五天包换', 8)).toEqual(['七天包', '退，十', '五天包换']);
  });

  test('wrapping and aligning lose no text and overrun no line', () => {
    const set = typesetter(58);
    const property = fc.property(anyText, anyText, fc.boolean(), (left, right, double) => {
      for (const [rows, texts] of [
        [set.between(left, right, { double }), [left, right]],
        [set.labelled('备注：', left, { double }), ['备注：', left]],
        [set.centred(left, { double }), [left]],
      ]) {
        expect(withoutSpaces(rows.map((row) => row.text).join(''))).toBe(
          withoutSpaces(texts.map(printable).join('')),
        );
        for (const row of rows)
          expect(printedWidth(row.text)).toBeLessThanOrEqual(double ? 16 : 32);
      }
    });
    fc.assert(property, SEEDED);
  });
});

describe('a receipt', () => {
  test('names the parts of the discount that a coupon and points gave', () => {
    expect(linesOf({ couponDiscount: 15000, pointsDiscount: 5000 }).join('\n')).toMatch(
      /优惠合计 +-249.00\n +其中优惠券 +-150.00\n +其中积分抵扣 +-50.00\n/,
    );
  });

  test('shows the store, number, time, staff, lines, discounts, payments and change', () => {
    expect(linesOf({}).join('\n')).toMatchInlineSnapshot(`
      " 星河通讯旗舰店

                  销售小票
      ================================
      单号：A1-0042
      时间：2027-01-06 14:32
      收银：收银员甲
      导购：导购员乙
      --------------------------------
      商品                        金额
      --------------------------------
      华为 Mate 70 Pro
      12GB+512GB 雪域白 全网通 6999.00
        6999.00 x 1
        串码 490154203237518
        优惠                   -200.00
      66W 超级快充套装          258.00
        129.00 x 2
      [赠] 钢化膜                49.00
        49.00 x 1
        赠送                    -49.00
      --------------------------------
      小计（4件）              7306.00
      优惠合计                 -249.00
      合计  ￥7,057.00
      --------------------------------
      微信支付                 6000.00
      现金                     1100.00
      找零                       43.00
      --------------------------------
      地址：示例市中山路 128 号一层
      电话：0571-00000000
      ================================
      谢谢惠顾，请保留小票作为售后凭证
      --------------------------------
              退换货请出示此码"
    `);
  });

  test('marks a reprint and changes nothing else', () => {
    const original = linesOf({});
    const added = linesOf({ reprint: true }).filter((line) => !original.includes(line));
    expect(added.map((line) => line.trim())).toEqual(['销售小票（补打）']);
  });

  test('cannot be given a forged line through a name', () => {
    const lines = linesOf({ cashier: '甲\n找零 999.00' });
    expect(lines).toContain('收银：甲 找零 999.00');
  });

  test.each([58, 80])('on %i mm paper, its text, logo and QR code read back', (widthMm) => {
    const isBlack = (x, y) => x === 0 || y === 0 || (x > 90 && y > 140);
    const logo = toBitmap({ width: 101, height: 150, isBlack });
    const qrContent = 'https://shop.example/mall/AB12?门店=1';
    const template = { ...DEFAULT_RECEIPT_TEMPLATE, widthMm, logo, qrContent };
    const slip = layOutReceipt(SAMPLE_RECEIPT, template);
    const paper = readBack(slipToEscPos(Slip.parse(JSON.parse(JSON.stringify(slip)))));

    expect(paper.text).toBe(`${slipToText(slip)}\n`);
    expect(paper.qr).toBe(qrContent);
    expect(paper.bitmaps[0].rows).toEqual(
      Array.from({ length: 150 }, (_, y) =>
        Array.from({ length: 101 }, (_, x) => Number(isBlack(x, y))).join(''),
      ),
    );
    expect(paper.commands.slice(-2)).toEqual(['ESC d', 'GS V']);
    expect(slipToHtml(slip)).toContain(`size: ${widthMm}mm`);
  });

  test.each([
    [SAMPLE_RECEIPT.code, '退换货请出示此码'],
    [
      {
        content: `https://shop.example/invoice/AB12CD/${SAMPLE_RECEIPT.code.content}`,
        isInvoiceLink: true,
      },
      '扫码开发票',
    ],
  ])("the sale's own code reads back from narrow paper (%#)", (code, caption) => {
    const template = { ...DEFAULT_RECEIPT_TEMPLATE, widthMm: 58 };
    const paper = readBack(slipToEscPos(layOutReceipt({ ...SAMPLE_RECEIPT, code }, template)));
    expect(paper.qr).toBe(code.content);
    expect(paper.text).toContain(caption);
  });

  test.each([
    ['码'.repeat(300), '码'.repeat(300)],
    ['a\ud800', 'a\ufffd'],
  ])('prints the longest and the oddest QR content on narrow paper (%#)', (content, scanned) => {
    const slip = Slip.parse({ widthMm: 58, rows: [{ kind: 'qr', content }] });
    expect(readBack(slipToEscPos(slip)).qr).toBe(scanned);
  });
});

test.each([58, 80])('the test page spans %i mm paper', (widthMm) => {
  const printer = { ip: '127.0.0.1', port: 9100 };
  const slip = layOutTestPage({ widthMm, printer, storeName: '一店', printedAt: '今天' });
  const paper = readBack(slipToEscPos(Slip.parse(slip)));
  expect(paper.text).toContain('127.0.0.1:9100');
  expect(paper.text.match(/\|<-+>\|/)[0]).toHaveLength(PAPER[widthMm].columns);
  expect(paper.qr).toBe('打印机工作正常');
});

describe('whatever the text', () => {
  test('no row is wider than the paper, and none adds a command', () => {
    const property = fc.property(anySlip, (slip) => {
      Slip.parse(slip);
      const paper = readBack(slipToEscPos(slip));
      expect(paper.text).toBe(`${slipToText(slip)}\n`);
      expect(paper.text).not.toMatch(/[^\P{Cc}\n]/u);
      const styles = [...slip.rows, 'plain again'].flatMap(() => ['ESC E', 'GS !']);
      expect(paper.commands).toEqual(['ESC @', 'FS &', ...styles, 'ESC d', 'GS V']);
    });
    fc.assert(property, { ...SEEDED, numRuns: 60 });
  });

  test('the preview and the system print show the same characters, and none is markup', () => {
    const TEXT = /<text [^<>]*>(?:<!\[CDATA\[(.)\]\]>|([^<>&]+))<\/text>/g;
    const property = fc.property(anySlip, (slip) => {
      for (const output of [slipToSvg(slip).svg, slipToHtml(slip).match(/<body>(.*)<\/body>/)[1]]) {
        const shown = Array.from(output.matchAll(TEXT), (match) => match[1] ?? match[2]);
        expect(withoutSpaces(shown.join(''))).toBe(withoutSpaces(slipToText(slip)));
        expect(output.replace(TEXT, '').replace(/<\/?(svg|g|rect)\b[^<>]*>/g, '')).toBe('');
      }
    });
    fc.assert(property, { ...SEEDED, numRuns: 60 });
  });
});

test('the preview puts each character on its column', () => {
  const { svg } = slipToSvg({ widthMm: 58, rows: [{ kind: 'text', text: ' 手机ab  1' }] });
  const xs = Array.from(svg.matchAll(/<text x="([^"]*)"/g), (match) => match[1]);
  expect(xs).toEqual(['12 36', '60 72', '108']);
});

test('a picture cannot open the cash drawer', () => {
  const pulse = Buffer.of(0x10, 0x14, 1, 0, 1, 0);
  const bitmap = { width: 48, height: 1, rows: pulse.toString('base64') };
  const bytes = Buffer.from(slipToEscPos({ widthMm: 58, rows: [{ kind: 'bitmap', bitmap }] }));
  expect(bytes.includes(Buffer.of(0x10, 0x14))).toBe(false);
  expect(bytes.includes(Buffer.of(0x08, 0x14, 1, 0, 1))).toBe(true);
});

const black = (width) => toBitmap({ width, height: 2, isBlack: () => true });
test.each([
  ['no rows', []],
  ['a command', [{ kind: 'text', text: '\x1b@' }]],
  ['a wide row', [{ kind: 'text', text: '宽'.repeat(17) }]],
  ['a wide double row', [{ kind: 'text', text: '宽'.repeat(9), double: true }]],
  ['a wide picture', [{ kind: 'bitmap', bitmap: black(385) }]],
  ['a short picture', [{ kind: 'bitmap', bitmap: { ...black(8), height: 3 } }]],
  ['bad base64', [{ kind: 'bitmap', bitmap: { ...black(8), rows: '***=' } }]],
  ['a long code', [{ kind: 'qr', content: 'x'.repeat(301) }]],
  ['too many pictures', Array(21).fill({ kind: 'qr', content: 'x' })],
  ['too many rows', Array(5001).fill({ kind: 'text', text: '' })],
])('a slip with %s is refused', (_, rows) => {
  expect(Slip.safeParse({ widthMm: 58, rows }).success).toBe(false);
});
