import { join } from 'node:path';
import { expect, test } from 'vitest';
import { copyOfCheckout, expectHealthy, isRunning, launch, postgresPid } from './testing/launcher';

test('npm start sets up a fresh clone, and the second start repeats none of that', async () => {
  const checkout = copyOfCheckout('手机店 系统');
  const dataDir = join(checkout, '.data');

  const first = launch(['npm', 'start'], {}, checkout);
  const url = await first.ready();
  await expectHealthy(url);
  expect(await (await fetch(url)).text()).toContain('<script');
  expect(first.output()).toMatch(/Installing libraries.*Building the app.*Creating the database/s);
  const firstPostgres = postgresPid(dataDir);
  await first.pressCtrlC();
  expect(isRunning(firstPostgres)).toBe(false);

  const second = launch(['npm', 'start'], {}, checkout);
  await expectHealthy(await second.ready());
  expect(second.output()).not.toMatch(/Installing|Building|Creating/);
  const secondPostgres = postgresPid(dataDir);
  // As a service manager does: a signal to npm alone.
  await second.kill('SIGTERM');
  expect(isRunning(secondPostgres)).toBe(false);
});
