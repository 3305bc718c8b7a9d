import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { withConnection } from '../../apps/server/src/postgres';
import { buildServer } from '../build/targets';
import { killAll } from '../testing/crashes';
import { launch, PHONE_RETAIL, postgresPid, scratchFolder } from '../testing/launcher';
import { eventually, startTrade } from '../testing/trade';

/** Runs a command with a small disk at `dir`. Only that command sees it, and it goes with it. */
const withSmallDisk = (dir: string, command: string[]) => [
  ...['unshare', '--mount', 'sh', '-c', 'mount -t tmpfs -o size=256m tmpfs "$0" && exec "$@"'],
  ...[dir, ...command],
];

async function fill(file: string) {
  const megabyte = Buffer.alloc(1024 * 1024);
  const writeForEver = async () => {
    for (;;) await appendFile(file, megabyte);
  };
  await expect(writeForEver()).rejects.toMatchObject({ code: 'ENOSPC' });
}

beforeAll(buildServer);

test('a full disk loses no sale, and the till says what is wrong', async ({ skip }) => {
  const disk = scratchFolder();
  const [probe, ...probeArgs] = withSmallDisk(disk, ['true']);
  skip(spawnSync(probe, probeArgs).status !== 0, 'mounting a small disk takes root on Linux');

  const server = launch(withSmallDisk(disk, [...PHONE_RETAIL, 'start']), { DATA_DIR: disk });
  const trade = await startTrade(await server.ready());
  const dataDir = `/proc/${server.pid}/root${disk}`;
  const socketDir = readFileSync(join(dataDir, 'postgres/postmaster.pid'), 'utf8').split('\n')[4];
  const databaseUrl = `postgresql://postgres@localhost/phone_retail?host=${socketDir}`;
  const everyTill = (state) => trade.states().map(() => state);
  await trade.sellOnline(20);

  // Read now, since PostgreSQL may go down by itself once the disk is full.
  const postgres = postgresPid(dataDir);
  const filler = join(dataDir, 'filler');
  await fill(filler);
  await eventually(trade.states).toEqual(everyTill('disk_full'));
  await trade.sellMore(8);

  // The worst that follows: PostgreSQL needs a new log file, crashes, and stays down.
  const needLog = `select pg_logical_emit_message(true, 'drill', repeat('x', 100000000))`;
  await expect(withConnection(databaseUrl, (db) => db.query(needLog))).rejects.toThrow();
  killAll([postgres]);
  await trade.sellMore(8);
  await eventually(trade.states).toEqual(everyTill('disk_full'));

  rmSync(filler);
  await trade.sellOnline(20);
  await trade.expectEachBookedOnce(databaseUrl);
});
