import { api } from '@phone-retail/core';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startPrivateCluster, withConnection } from '../../apps/server/src/postgres';
import { buildServer } from '../build/targets';
import { killAll, postgresProcesses } from '../testing/crashes';
import { startForwarder } from '../testing/forwarder';
import { launch, PHONE_RETAIL, scratchFolder } from '../testing/launcher';
import { eventually, isFullDrill, startTrade } from '../testing/trade';

const SALES = isFullDrill ? 500 : 30;

async function startCluster(dataDir: string) {
  const cluster = await startPrivateCluster({ dataDir });
  onTestFinished(cluster.stop);
  const socketDir = new URL(cluster.url).searchParams.get('host');
  return {
    ...cluster,
    dataDir,
    address: { path: `${socketDir}/.s.PGSQL.5432` },
    sql: (text) => withConnection(cluster.url, async (db) => (await db.query(text)).rows),
  };
}

async function startSynchronousStandby(primary) {
  const dataDir = scratchFolder();
  execFileSync(join(primary.binDir, 'pg_basebackup'), [
    ...['--dbname', primary.url, '--pgdata', join(dataDir, 'postgres')],
    ...['--write-recovery-conf', '--checkpoint=fast', '--no-sync'],
  ]);
  const standby = await startCluster(dataDir);
  await primary.sql(`alter system set synchronous_standby_names = '*'`);
  await primary.sql('select pg_reload_conf()');
  await eventually(() => primary.sql('select sync_state from pg_stat_replication')).toEqual([
    { sync_state: 'sync' },
  ]);
  return standby;
}

async function startServer(env) {
  const server = launch([...PHONE_RETAIL, 'start'], env);
  const { port } = new URL(await server.ready());
  return { ...server, env, address: { host: '127.0.0.1', port: Number(port) } };
}

beforeAll(buildServer);

test('no sale is lost when a server and the primary die, and the standby takes over', async () => {
  const primary = await startCluster(scratchFolder());
  // No superuser, as at a cloud's managed PostgreSQL.
  await primary.sql('create role shop login createrole');
  await primary.sql('alter database phone_retail owner to shop');
  const standby = await startSynchronousStandby(primary);
  const database = await startForwarder(primary.address);
  const DATABASE_URL = `postgresql://shop@127.0.0.1:${database.port}/phone_retail`;

  const doomed = await startServer({ DATABASE_URL, DATA_DIR: scratchFolder() });
  const DATA_DIR = scratchFolder();
  cpSync(join(doomed.env.DATA_DIR, 'master.key'), join(DATA_DIR, 'master.key'));
  const survivor = await startServer({ DATABASE_URL, DATA_DIR });
  const balancer = await startForwarder(doomed.address, survivor.address);
  const trade = await startTrade(`http://127.0.0.1:${balancer.port}`);
  await trade.sellOnline(SALES);

  killAll([doomed.pid]);
  balancer.pointAt(survivor.address);
  await trade.sellOnline(SALES);

  const processes = await postgresProcesses(primary.dataDir, primary.url);
  const timeOut = database.goSilent();
  killAll(processes);
  database.pointAt(standby.address);
  await eventually(trade.states).not.toContain('online');
  await standby.sql('select pg_promote()');
  const promotedAt = performance.now();
  await trade.sellOnline(SALES);
  console.log(`${SALES} more sales took ${Math.round(performance.now() - promotedAt)} ms.`);

  await trade.expectEachBookedOnce(standby.url);
  await trade.shop.owner.call(api.createStore, { name: 'Store C' });
  await eventually(() => standby.sql('select from changes where seq is null')).toEqual([]);
  const [{ id }] = await standby.sql(`select id from graphile_worker.add_job('chores')`);
  await eventually(() => standby.sql(`select from graphile_worker.jobs where id = ${id}`)).toEqual(
    [],
  );

  expect(await launch([...PHONE_RETAIL, 'verify'], survivor.env).ended).toMatchObject({ code: 0 });
  // A backup may have been in progress.
  timeOut();
  expect(await survivor.kill('SIGTERM')).toMatchObject({ code: 0 });
});
