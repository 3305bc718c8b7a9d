import { expect, test } from 'vitest';
import { periodBefore, presetPeriods, reportToHtml } from '.';

test.each([
  ['2027-01-06', '2027-01-06', '2027-01-05', '2027-01-05'],
  ['2027-03-01', '2027-03-10', '2027-02-19', '2027-02-28'],
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
])('%s to %s is compared with %s to %s', (from, to, earlierFrom, earlierTo) => {
  expect(periodBefore({ from, to })).toEqual({ from: earlierFrom, to: earlierTo });
});

test('presets cross the turn of the year', () => {
  expect(presetPeriods('2027-01-01')).toMatchObject({
    yesterday: { from: '2026-12-31', to: '2026-12-31' },
    last7Days: { from: '2026-12-26', to: '2027-01-01' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    thisYear: { from: '2027-01-01', to: '2027-01-01' },
  });
});

test('names stay text on a printed report', () => {
  const name = '<img src=x>';
  const table = { title: name, columns: [{ title: name }], rows: [[name]] };
  const html = reportToHtml({ title: name, subtitle: name, tables: [table] });
  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(6);
});
