import { expect, test } from 'vitest';
import { pickListed } from './pasting';

const UNITS = [
  { id: 'a', imei: '869999010000019', imei2: '869999011000018' },
  { id: 'b', imei: '869999010000027' },
  { id: 'c', sn: 'F2LXK1ABC9' },
  { id: 'held', imei: '869999010000035' },
];

function pick(text, picked = []) {
  const lookUp = (code) => ({
    product: { id: 'p' },
    unit: UNITS.find((unit) => Object.values(unit).includes(code)),
  });
  const { items, refusals } = pickListed(text, picked, lookUp, ({ id }) =>
    id === 'held' ? 'unit_reserved' : null,
  );
  return [...items.map(({ unitId }) => unitId), ...refusals.map(({ why }) => why)];
}

test.each([
  '869999010000019\r\n869999010000027\r\nF2LXK1ABC9',
  '型号\tIMEI1\tIMEI2\t单价\nMate 70 12GB+256GB\t869999010000019\t869999011000018\t12999.00\niPhone16\t869999010000027.0\nSN:f2lxk1abc9',
  '1.869999011000018，２、８６９９９９０１０００００２７；F2LXK1ABC9.',
])('a list gives the same phones however it is written: %j', (text) => {
  expect(pick(text)).toEqual(['a', 'b', 'c']);
});

test('nothing that looks like a code is dropped without a reason', () => {
  const text =
    '869999010000019 869999010000019 869999010000027 869999010000035 86999901000001 8.69999E+14';
  expect(pick(text, [{ unitId: 'b' }])).toEqual([
    'a',
    'unit_repeated',
    'unit_repeated',
    'unit_reserved',
    'unit_unknown',
    'unit_unknown',
  ]);
  expect(pick('869999010000019 869999010000027', Array(499).fill({}))).toEqual(['a', 'too_large']);
});
