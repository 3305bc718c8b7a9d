import { addDays, api } from '@phone-retail/core';
import { randomBytes } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientFor, createClient } from '../client';
import { createScratchDatabase, keepClearOfMidnight } from '../testing';
import { verifyAll } from '../verify';
import { startDemo } from '.';

const PATIENCE = 400_000;

beforeAll(() => keepClearOfMidnight(PATIENCE), 2 * PATIENCE);

test(
  'the demo is a three-store chain with 90 days of trade, sound books and work waiting',
  async () => {
    const databaseUrl = await createScratchDatabase();
    const server = await startDemo({
      databaseUrl,
      masterKey: randomBytes(32),
      host: '127.0.0.1',
      port: 0,
      logLevel: 'error',
    });
    onTestFinished(() => server.stop());

    const anonymous = createClient(server.url);
    const { demo } = await anonymous(api.getServerInfo, {});
    const sessions = await Promise.all(
      demo.people.map((person) =>
        anonymous(api.signIn, { companyCode: demo.companyCode, ...person }),
      ),
    );
    expect(sessions.map(({ role }) => role.key)).toEqual(['assistant', 'manager', 'owner']);

    const { call, session } = clientFor(server.url, sessions[2]);
    const storeId = sessions[0].stores[0].id;
    const today = await call(api.getTakings, { storeId });
    const longAgo = await call(api.getTakings, { storeId, day: addDays(today.day, -89) });
    expect(session.stores).toHaveLength(3);
    expect(Math.min(today.orders, longAgo.orders)).toBeGreaterThan(0);
    expect((await call(api.listApprovals, { status: 'pending' })).items).not.toEqual([]);
    expect((await call(api.listFlags, {})).items).toMatchObject([{ kind: 'unit_sold' }]);
    expect(await verifyAll(server.services)).toEqual([]);
  },
  PATIENCE,
);
