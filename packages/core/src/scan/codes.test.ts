import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  codeSpellings,
  imeiCheckDigit,
  imeisIn,
  isImei,
  normalizeCode,
  unitCodeFault,
  walletOf,
} from './codes';

const I1 = '869999010000019';
const I1_SECOND = '869999011000018';
const SEEDED = { seed: 2027, numRuns: 300 };

const imei = fc.stringMatching(/^\d{14}$/).map((body) => body + imeiCheckDigit(body));

describe('normalizing a code', () => {
  it('undoes an input method, and keeps leading zeros', () => {
    expect(normalizeCode('８６９９９９　０１００００ ０１９\n')).toBe(I1);
    expect(normalizeCode('00123ｓn')).toBe('00123SN');
  });
});

describe('an IMEI', () => {
  it.each([I1, I1_SECOND, '490154203237518', '869897031961591'])('%s passes its check', (code) => {
    expect(isImei(code)).toBe(true);
  });

  it('fails its check with any one digit mistyped', () => {
    fc.assert(
      fc.property(imei, fc.nat(14), fc.integer({ min: 1, max: 9 }), (code, at, slip) => {
        const mistyped = [...code].with(at, String((Number(code[at]) + slip) % 10)).join('');
        expect(unitCodeFault(code)).toBeNull();
        expect(unitCodeFault(mistyped)).toBe('imei_check_digit');
      }),
      SEEDED,
    );
  });
});

describe("a unit's code", () => {
  it.each([
    ['A1000049ABCDEF', null],
    ['SN7K2Q9X01', null],
    ['869999010000018', 'imei_check_digit'],
    ['86999901000001', 'imei_length'],
    ['6901234567892', 'imei_length'],
    ['8.69999E+14', 'serial_shape'],
    ['', 'serial_shape'],
  ])('%j has the fault %s', (code, fault) => {
    expect(unitCodeFault(code)).toBe(fault);
  });
});

describe('the spellings of a scan', () => {
  it.each([
    ['sf2lxk0abcd', ['SF2LXK0ABCD', 'F2LXK0ABCD']],
    ['SN7K2Q9X01', ['SN7K2Q9X01']],
    ['0194253401234', ['0194253401234', '194253401234']],
    ['194253401234', ['194253401234', '0194253401234']],
    [I1, [I1]],
  ])('of %s are %j', (scanned, spellings) => {
    expect(codeSpellings(scanned)).toEqual(spellings);
  });
});

describe('the IMEIs in a box code', () => {
  it('are told from labels, typos and longer numbers', () => {
    const label = `IMEI1:${I1};IMEI2:${I1_SECOND};869999010000018;EID:89${I1}${I1}`;
    expect(imeisIn(label)).toEqual([I1, I1_SECOND]);
  });

  it('come out once each and in order, whatever parts them', () => {
    const separator = fc.constantFrom(',', '；', ' ', '\r\n', '\x1d');
    fc.assert(
      fc.property(fc.uniqueArray(imei), separator, (imeis, separator) => {
        expect(imeisIn([...imeis, ...imeis].join(separator))).toEqual(imeis);
      }),
      SEEDED,
    );
  });
});

describe('a payment code', () => {
  it.each([
    ['2500000000000000', 'alipay'],
    ['300000000000000000000000', 'alipay'],
    ['134567890123456789', 'wechat'],
    ['6234567890123456789', 'unionpay'],
    ['240000000000000000', null],
    ['3000000000000000000000000', null],
    ['164567890123456789', null],
  ])('%s belongs to %s', (code, wallet) => {
    expect(walletOf(code)).toBe(wallet);
  });

  it('is never confused with an IMEI', () => {
    fc.assert(
      fc.property(imei, (code) => walletOf(code) === null),
      SEEDED,
    );
  });
});
