import { expect, test } from 'vitest';
import { inCapitals } from './capitals';
import { statementHtml } from './papers';

test.each([
  [0, '零元整'],
  [5, '伍分'],
  [50, '伍角整'],
  [1000, '壹拾元整'],
  [140950, '壹仟肆佰零玖元伍角整'],
  [600714, '陆仟零柒元壹角肆分'],
  [1640902, '壹万陆仟肆佰零玖元零贰分'],
  [10700053, '壹拾万柒仟元伍角叁分'],
  [100000100, '壹佰万零壹元整'],
  [10000000000, '壹亿元整'],
  [10000010000, '壹亿零壹佰元整'],
])('%i fen in capitals is %s', (fen, spelt) => {
  expect(inCapitals(fen)).toBe(spelt);
});

test('a statement runs its balance, and keeps names and notes as text', () => {
  const entry = { happenedAt: '2027-01-05T16:30:00Z', note: '', method: null };
  const html = statementHtml(
    { company: { name: '星辰', timeZone: 'Asia/Shanghai' }, customerName: '<b>老周</b>' },
    {
      from: '2027-01-01',
      to: '2027-01-31',
      broughtForward: 10000,
      entries: [
        { ...entry, kind: 'sale', amount: 500000 },
        { ...entry, kind: 'payment', amount: -200000, note: '<script>' },
      ],
    },
  );
  expect(html).toContain('<td>2027-01-06</td>');
  expect(html).toContain('<td>¥5,000.00</td><td></td><td>¥5,100.00</td>');
  expect(html).toContain('尚欠货款 ¥3,100.00（叁仟壹佰元整）');
  expect(html).not.toMatch(/<b>|<script>/);
});
