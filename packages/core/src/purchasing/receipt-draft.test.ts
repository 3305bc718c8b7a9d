import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { imeiCheckDigit, readLabel } from '../scan';
import { mayBePairs, readUnitList, scanOnto, unitCodesOn, withoutObjected } from './receipt-draft';
import { shareStillInStock } from './recosting';

const [I1, I2, I3, I4] = [
  '869999010000019',
  '869999010000027',
  '869999010000035',
  '869999010000043',
];
const I1_SECOND = '869999011000018';
const MISTYPED = '869999010000018';
const EAN = '6901443000012';
const EID = '89049032004008882600012345678901';

const codesOn = (text) => unitCodesOn(readLabel(text));

function scanAll(scans, twoImeis = false) {
  let line = {
    productId: 'phone',
    name: '',
    serialTracked: true,
    twoImeis,
    qty: 0,
    unitCost: 0,
    units: [],
  };
  const refusals = [];
  for (const text of scans) {
    const scanned = scanOnto([line], line, codesOn(text), () => null);
    line = scanned.line;
    refusals.push(...scanned.refusals);
  }
  return { line, units: line.units, refusals };
}

describe('a box', () => {
  const phone = { imei: I1, imei2: I1_SECOND, sn: 'FX7K2Q9X01' };
  test.each([
    [
      'with marked codes',
      `IMEI1:${I1};IMEI2:${I1_SECOND};MEID:${I1.slice(0, 14)};SN:FX7K2Q9X01;BLACK`,
    ],
    [
      'with the serial number first',
      `S/N: FX7K2Q9X01\nIMEI 1: ${I1}\nIMEI 2: ${I1_SECOND}\nEID ${EID}`,
    ],
    ['whose line breaks the gun dropped', `SN:FX7K2Q9X01IMEI1${I1}IMEI2${I1_SECOND}`],
    ['in full-width characters', `ＩＭＥＩ１：${I1}，ＩＭＥＩ２：${I1_SECOND}，ｓｎ：fx7k2q9x01`],
    ['in GS1', `]d2010${EAN}21FX7K2Q9X01\x1d8040${I1}\x1d8041${I1_SECOND}`],
    ['in GS1 without separators', `010${EAN}21FX7K2Q9X018040${I1}8041${I1_SECOND}`],
    ['in GS1 as it is printed', `(01)0${EAN}(11)261201(21)FX7K2Q9X01(8040)${I1}(8041)${I1_SECOND}`],
  ])('%s is one phone', (_, label) => {
    expect(scanAll([label])).toMatchObject({ units: [phone], refusals: [] });
    expect(mayBePairs(codesOn(label))).toBe(false);
  });

  test('whose barcodes are scanned one by one is one phone', () => {
    const { units } = scanAll([EAN, I1, EID, '1PMYEV3CH/A', I1_SECOND, 'FX7K2Q9X01', I2], true);
    expect(units).toEqual([phone, { imei: I2 }]);
  });

  test('names its product', () => {
    for (const label of [EAN, `010${EAN}8040${I1}`]) {
      expect(readLabel(label)[0]).toMatchObject({ kind: 'barcode', code: EAN });
    }
  });

  test('with no IMEI goes by its serial number or MEID', () => {
    expect(scanAll(['SN7K2Q9X01', 'MEID:A1000049ABCDEF']).units).toEqual([
      { sn: 'SN7K2Q9X01' },
      { sn: 'A1000049ABCDEF' },
    ]);
  });
});

describe('a carton', () => {
  test('gives all its phones however they are parted, and not its own number', () => {
    const imei = fc.stringMatching(/^86\d{12}$/).map((body) => body + imeiCheckDigit(body));
    const separator = fc.constantFrom(',', ';', ' ', '\r\n', '\t', '\x1d', '/', '，', '');
    fc.assert(
      fc.property(fc.uniqueArray(imei, { minLength: 2 }), separator, (imeis, between) => {
        const { units } = scanAll([`CTN20270106A QTY:10 ${imeis.join(between)}`]);
        expect(units).toEqual(imeis.map((each) => ({ imei: each })));
      }),
      { seed: 1 },
    );
  });

  test('with unmarked IMEIs in even number raises the question of pairs', () => {
    expect(mayBePairs(codesOn(`${I1},${I1_SECOND}`))).toBe(true);
    expect(mayBePairs(codesOn(`${I1},${I2},${I3}`))).toBe(false);
  });

  test('keeps its pairs in step past a bad IMEI', () => {
    expect(scanAll([[MISTYPED, I1_SECOND, I3, I4].join()], true)).toMatchObject({
      units: [{ imei: I3, imei2: I4 }],
      refusals: [{ code: MISTYPED, why: 'imei_check_digit' }],
    });
  });
});

test('a repeat, a bad check digit and a cut-off IMEI are each refused', () => {
  const { units, refusals } = scanAll([I1, I1, MISTYPED, I2.slice(1)], true);
  expect(units).toEqual([{ imei: I1 }]);
  expect(refusals.map(({ why }) => why)).toEqual([
    'unit_repeated',
    'imei_check_digit',
    'imei_length',
  ]);
});

test('a unit that the company holds anywhere comes off the draft, and a sold one stays', () => {
  const { line } = scanAll([I1, I2, I3]);
  const { lines, refusals } = withoutObjected(
    [line],
    [
      { imei2: I1, status: 'transit', productId: 'phone' },
      { imei: I2, status: 'sold', productId: 'phone' },
    ],
  );
  expect(lines[0]).toMatchObject({ qty: 2, units: [{ imei: I2 }, { imei: I3 }] });
  expect(refusals).toEqual([{ code: I1, why: 'unit_already_in_stock' }]);
});

describe('a pasted list', () => {
  test('has a phone to a row, with its own cost', () => {
    const rows = [
      '序号\tIMEI1\tIMEI2\t进价',
      'IMEI',
      `1\t${I1}\t${I1_SECOND}\t¥2,650.00`,
      '',
      `2\t华为 Mate 70\t${I2}\tFX7K2Q9X01\t２６００．５`,
      `${I3},2580`,
      `IMEI1: ${I4}`,
      'SN: FX7K2Q9X02',
      '合计\t7830.50',
    ];
    expect(readUnitList(rows.join('\r\n'), null)).toEqual([
      { imei: I1, imei2: I1_SECOND, cost: 265000 },
      { imei: I2, sn: 'FX7K2Q9X01', cost: 260050 },
      { imei: I3, cost: 258000 },
      { imei: I4, sn: 'FX7K2Q9X02' },
    ]);
  });

  test('keeps an IMEI that Excel has damaged, so that it is refused and not lost', () => {
    expect(readUnitList('8.69999E+14\t2650', null)).toEqual([
      { imei: '8.69999E+14', cost: 265000 },
    ]);
    expect(scanAll(['8.69999E+14']).refusals).toMatchObject([{ why: 'imei_length' }]);
  });
});

test("the share of a delivery's cost that is still in stock follows the moving average", () => {
  expect(shareStillInStock(10, [], 20)).toBe(1);
  expect(shareStillInStock(10, [-10, 30, -20], 20)).toBe(0.25);
  expect(shareStillInStock(10, [-10, 5], 5)).toBe(0);
  expect(shareStillInStock(10, [], 8)).toBe(0.8);
});
