import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { runningClusterUrl, startPrivateCluster } from '../apps/server/src/postgres';
import { withConnection } from '../apps/server/src/postgres/connection';
import { buildServer, SERVER_PROGRAM } from './build/targets';
import { expectHealthy, isRunning, launch, postgresPid, scratchFolder } from './testing/launcher';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 60_000 });
beforeAll(buildServer);

const phoneRetail = (args: string[], env = {}) =>
  launch([process.execPath, SERVER_PROGRAM, ...args], env);
const start = (DATA_DIR: string, env = {}) => phoneRetail(['start'], { DATA_DIR, ...env });

async function query(dataDir: string, sql: string) {
  const url = await runningClusterUrl(dataDir);
  return withConnection(url, (client) => client.query(sql));
}

async function expectRefusal(program: ReturnType<typeof launch>, reason: RegExp) {
  const { code, output } = await program.ended;
  expect(output.trim().split('\n')).toEqual([expect.stringMatching(reason)]);
  expect(code).toBe(1);
}

test('starts on an odd path, keeps its data private, and leaves nothing running after Ctrl-C', async () => {
  const dataDir = join(scratchFolder(), `手机店 "一号" 的 $data's`);
  const server = start(dataDir);
  const url = await server.ready();
  await expectHealthy(url);
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(server.output()).not.toContain('Set-up code');
  expect(statSync(dataDir).mode & 0o777).toBe(0o700);
  expect(statSync(join(dataDir, 'master.key')).mode & 0o777).toBe(0o600);
  const postgres = postgresPid(dataDir);

  const { code, output } = await server.pressCtrlC();
  expect(code, output).toBe(0);
  expect(isRunning(postgres)).toBe(false);
  expect(existsSync(join(dataDir, 'postgres', 'postmaster.pid'))).toBe(false);
});

test('a second copy on the same data is refused, and the first carries on', async () => {
  const dataDir = scratchFolder();
  const url = await start(dataDir).ready();
  await expectRefusal(start(dataDir, { PORT: new URL(url).port }), /already running/);
  await expectHealthy(url);
});

test('a taken port is refused before any database is made', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const { port } = squatter.address();
  const dataDir = scratchFolder();

  await expectRefusal(start(dataDir, { PORT: port }), new RegExp(`Port ${port} is taken`));
  expect(existsSync(join(dataDir, 'postgres'))).toBe(false);
});

test('starts again at once after kill -9, with the same data and key', async () => {
  const dataDir = scratchFolder();
  const first = start(dataDir);
  await first.ready();
  await query(dataDir, `CREATE TABLE witness AS SELECT '华为' AS brand`);
  const key = readFileSync(join(dataDir, 'master.key'), 'utf8');
  await first.kill('SIGKILL');

  await expectHealthy(await start(dataDir).ready());
  expect((await query(dataDir, 'TABLE witness')).rows).toEqual([{ brand: '华为' }]);
  expect(readFileSync(join(dataDir, 'master.key'), 'utf8')).toBe(key);
});

test('exits with a reason when PostgreSQL dies, and recovers at the next start', async () => {
  const dataDir = scratchFolder();
  const first = start(dataDir);
  await first.ready();
  await query(dataDir, 'CREATE TABLE witness AS SELECT 1 AS sale');
  process.kill(postgresPid(dataDir), 'SIGKILL');
  expect(await first.ended).toEqual({
    code: 1,
    output: expect.stringContaining('PostgreSQL stopped'),
  });

  await start(dataDir).ready();
  expect((await query(dataDir, 'TABLE witness')).rows).toEqual([{ sale: 1 }]);
});

test('a lost master key is never replaced by a new one', async () => {
  const dataDir = scratchFolder();
  const first = start(dataDir);
  await first.ready();
  await first.kill('SIGTERM');
  rmSync(join(dataDir, 'master.key'));

  await expectRefusal(start(dataDir), /master\.key is missing/);
  expect(existsSync(join(dataDir, 'master.key'))).toBe(false);
});

test('uses the database at DATABASE_URL, unless that could lose sales', async () => {
  const external = await startPrivateCluster({ dataDir: scratchFolder() });
  onTestFinished(external.stop);
  const dataDir = scratchFolder();
  const server = start(dataDir, { DATABASE_URL: external.url });
  await expectHealthy(await server.ready());
  expect(existsSync(join(dataDir, 'postgres'))).toBe(false);
  await server.pressCtrlC();

  await withConnection(external.url, (client) =>
    client.query('ALTER DATABASE phone_retail SET synchronous_commit = off'),
  );
  const env = { DATABASE_URL: external.url };
  await expectRefusal(start(dataDir, env), /synchronous_commit must be on/);

  await external.stop();
  await expectRefusal(start(dataDir, env), /Could not connect to DATABASE_URL/);
});

test('explains its commands, and a wrong command, option or setting', async () => {
  expect(await phoneRetail(['--help']).ended).toEqual({
    code: 0,
    output: expect.stringMatching(/^ +start +Run the server/m),
  });
  await expectRefusal(phoneRetail(['strat']), /no command "strat"/);
  await expectRefusal(phoneRetail(['start', '--fast']), /'--fast'.*Usage: phone-retail start/);
  await expectRefusal(start(scratchFolder(), { PORT: 'abc' }), /^PORT must be/);
});
