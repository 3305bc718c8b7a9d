import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('a private number that an error quotes stays out of the log', () => {
  let written = '';
  const log = createLogger('error', { write: (line) => (written += line) });
  const error = Object.assign(new Error('bad value "13912345678", 11010519491231002X'), {
    detail: 'Failing row contains (陈静)',
  });
  log.error({ err: error, bytes: 13912345678, ms: 0.1234567890123456 }, 'code 134567890123456789');

  expect(JSON.parse(written)).toMatchObject({
    err: { message: 'bad value "[number]", [number]' },
    msg: 'code [number]',
    bytes: 13912345678,
  });
  expect(written).not.toContain('陈静');
});
