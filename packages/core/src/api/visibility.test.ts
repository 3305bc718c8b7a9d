import { expect, test } from 'vitest';
import * as z from 'zod';
import { restricted, secret, visibleTo } from './visibility';

const Line = z.object({ name: z.string(), cost: restricted('cost.view', z.int()) });
const Sheet = z.object({
  lines: z.array(Line).nullable(),
  detail: z.discriminatedUnion('type', [Line.extend({ type: z.literal('line') })]),
  password: secret(z.string()),
});
const line = { name: 'film', cost: 800, undeclared: true };
const sheet = { lines: [line], detail: { ...line, type: 'line' }, password: 'hush' };

test('restricted, secret and undeclared fields are withheld at any depth', () => {
  expect(visibleTo([], Sheet, sheet)).toEqual({
    lines: [{ name: 'film' }],
    detail: { name: 'film', type: 'line' },
  });
});

test('the permission opens a restricted field, and nothing opens a secret', () => {
  const visible = visibleTo(['cost.view'], Sheet, sheet);
  expect(visible.lines).toEqual([{ name: 'film', cost: 800 }]);
  expect(visible).not.toHaveProperty('password');
});

test('a field keeps its guard in a schema made partial', () => {
  expect(visibleTo([], Sheet.partial(), { password: 'hush' })).toEqual({});
  expect(visibleTo([], Line.partial(), line)).toEqual({ name: 'film' });
});

test('a container that cannot be filtered is refused', () => {
  expect(() =>
    visibleTo([], z.object({ byId: z.record(z.string(), Line) }), { byId: {} }),
  ).toThrow();
});
