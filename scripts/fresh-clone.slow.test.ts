import { execFileSync } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from './root';
import { expectHealthy, isRunning, launch, postgresPid, scratchFolder } from './testing/launcher';

function copyOfCheckout(): string {
  const copy = join(scratchFolder(), '手机店 系统');
  const listing = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const files = execFileSync('git', listing, { cwd: ROOT, encoding: 'utf8' }).split('\0');
  for (const file of files.filter((file) => file && existsSync(join(ROOT, file)))) {
    cpSync(join(ROOT, file), join(copy, file));
  }
  return copy;
}

test('npm start sets up a fresh clone, and the second start repeats none of that', async () => {
  const checkout = copyOfCheckout();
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
