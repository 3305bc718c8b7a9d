import { api } from '@phone-retail/core';
import { openCompany } from '@phone-retail/server/testing';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { databaseAccount } from '../../apps/server/src/postgres/account';
import { postgresBinaries } from '../../apps/server/src/postgres/binaries';
import { ROOT } from '../root';
import { copyOfCheckout, launch, scratchFolder } from '../testing/launcher';
import { isFullDrill } from '../testing/trade';

async function npm(args: string[], cwd: string) {
  const { code, output } = await launch(['npm', ...args, '--no-audit', '--no-fund'], {}, cwd).ended;
  expect(code, output).toBe(0);
}

async function expectItSells(command: string) {
  const HOME = scratchFolder();
  const server = launch([command, 'start'], { HOME, PATH: await pathWithPostgres() }, HOME);
  const url = await server.ready();
  const script = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())[1];
  expect((await fetch(url + script)).headers.get('content-type')).toContain('javascript');

  const { owner, storeA: storeId } = await openCompany({ url });
  const film = { name: '钢化膜', sku: 'F', serialTracked: false, retailPrice: 4900, cost: 800 };
  const lines = [{ productId: (await owner.call(api.createProduct, film)).id, qty: 1 }];
  await owner.call(api.receiveStock, { storeId, lines });
  const payments = [{ method: 'cash', amount: 4900 }];
  expect(await owner.call(api.createOrder, { storeId, lines, payments })).toMatchObject({
    status: 'paid',
  });

  expect(await server.pressCtrlC()).toMatchObject({ code: 0 });
  expect(existsSync(join(HOME, '.local/share/phone-retail/data/master.key'))).toBe(true);
}

/** In another home folder, the server would install a PostgreSQL of its own. */
async function pathWithPostgres() {
  return [await postgresBinaries(databaseAccount()), process.env.PATH].join(delimiter);
}

const filesIn = (dir: string) =>
  readdirSync(dir, { recursive: true })
    .filter((file) => !file.endsWith('.inputs-hash'))
    .sort();

test('the packed file installs with two libraries, starts and makes a sale', async () => {
  const prefix = scratchFolder();
  await npm(['pack', '--pack-destination', prefix], ROOT);
  const [file] = readdirSync(prefix);
  await npm(['install', '--global', '--prefix', prefix, `./${file}`], prefix);

  const installed = join(prefix, 'lib/node_modules/phone-retail');
  for (const built of ['apps/server/dist', 'apps/staff/dist'])
    expect(filesIn(join(installed, built))).toEqual(filesIn(join(ROOT, built)));
  await expectItSells(join(prefix, 'bin/phone-retail'));
});

// npm installs every library and builds both apps in a clone of its own, which takes minutes.
test.runIf(isFullDrill)('so does a git URL', { timeout: 1_800_000 }, async () => {
  const repository = copyOfCheckout('repository');
  const git = (...args) => execFileSync('git', args, { cwd: repository, stdio: 'pipe' });
  git('init');
  git('add', '.');
  git('-c', 'user.name=Drill', '-c', 'user.email=drill@example.com', 'commit', '-m', 'All');

  const url = `git+${pathToFileURL(repository)}`;
  const prefix = scratchFolder();
  await expect(npm(['install', '--global', '--prefix', prefix, url], prefix)).rejects.toThrow(
    'Leave out --global',
  );

  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(['install', url], folder);
  await expectItSells(join(folder, 'node_modules/.bin/phone-retail'));
});
