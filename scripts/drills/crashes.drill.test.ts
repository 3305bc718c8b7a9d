import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { freePort } from '../../apps/server/src/host';
import { runningClusterUrl } from '../../apps/server/src/postgres';
import { buildServer } from '../build/targets';
import { killAll, postgresProcesses } from '../testing/crashes';
import { launch, PHONE_RETAIL, scratchFolder } from '../testing/launcher';
import { eventually, isFullDrill, startTrade } from '../testing/trade';

const KILLS = isFullDrill ? 50 : 4;

beforeAll(buildServer);

test(
  `no sale is lost or doubled in ${KILLS} kills under load`,
  { timeout: 1_800_000 },
  async () => {
    const dataDir = join(scratchFolder(), 'data');
    const env = { DATA_DIR: dataDir, PORT: await freePort('127.0.0.1') };
    let server = launch([...PHONE_RETAIL, 'start'], env);
    const trade = await startTrade(await server.ready());

    async function startAgain() {
      await server.ended;
      await eventually(trade.states).not.toContain('online');
      server = launch([...PHONE_RETAIL, 'start'], env);
      await server.ready();
    }
    const crashes = [
      async function theServer() {
        killAll([server.pid]);
        await startAgain();
      },
      async function allOfPostgres(postgres) {
        killAll(postgres);
        await startAgain();
      },
      // PostgreSQL then drops every connection and recovers by itself. The server must stay up.
      function itsLogWriter([, logWriter]) {
        killAll([logWriter]);
      },
      async function everything(postgres) {
        killAll([server.pid, ...postgres]);
        await startAgain();
      },
    ];

    await trade.sellOnline(20);
    for (let kill = 0; kill < KILLS; kill++) {
      const postgres = await postgresProcesses(dataDir, await runningClusterUrl(dataDir));
      // So that kills fall on different steps of a sale.
      await sleep((kill * 37) % 200);
      await crashes[kill % crashes.length](postgres);
      await trade.sellOnline(20);
    }

    await trade.expectEachBookedOnce(await runningClusterUrl(dataDir));
    const verified = await launch([...PHONE_RETAIL, 'verify'], env).ended;
    expect(verified).toEqual({ code: 0, output: expect.stringContaining('The books agree') });
  },
);
