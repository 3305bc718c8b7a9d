import { DAY, HOUR, MINUTE } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { copiesAmong, nameOfCopy, surplusOf } from './copies';

const START = Date.parse('2027-01-06T00:00Z');
const SERIES = '0a1b2c3d';
const nameAt = (ms: number, more = {}) =>
  nameOfCopy({
    at: new Date(START + ms).toISOString(),
    series: SERIES,
    beforeUpgrade: false,
    ...more,
  });

function thinned(names: string[]): string[] {
  const surplus = surplusOf(copiesAmong(names, SERIES)).map(({ name }) => name);
  return names.filter((name) => !surplus.includes(name));
}

test('two years of backups leave a few dozen, dense lately and sparse long ago', () => {
  const end = 730 * DAY;
  let names = [nameAt(0, { beforeUpgrade: true })];
  for (let ms = HOUR; ms <= end; ms += ms < end - DAY ? HOUR : 3 * MINUTE) {
    names = thinned([...names, nameAt(ms)]);
    expect(names.length).toBeLessThanOrEqual(47);
  }

  const ages = copiesAmong(names).map(({ at }) => START + end - Date.parse(at));
  const hasOneAged = (from, to) => ages.some((age) => age >= from && age <= to);
  expect(ages.slice(0, 6)).toEqual([0, 3, 6, 9, 12, 15].map((minutes) => minutes * MINUTE));
  expect(hasOneAged(8 * HOUR, 9 * HOUR)).toBe(true);
  expect(hasOneAged(10 * DAY, 11 * DAY)).toBe(true);
  expect(hasOneAged(280 * DAY, 311 * DAY)).toBe(true);
  expect(names[0]).toContain('before-upgrade');
});

test("other files, and another installation's copies, are never thinned", () => {
  const strangers = ['accounts.xlsx', nameAt(0, { series: 'ffffffff' })];
  const own = Array.from({ length: 10 }, (_, index) => nameAt(index * MINUTE));
  expect(thinned([...strangers, ...own])).toEqual([...strangers, ...own.slice(4)]);
});
