import { SECOND } from '@phone-retail/core';
import { sql } from 'kysely';
import type { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { NO_COMPANY } from './database/database';
import type { Db } from './database/db';
import { connectionSettings, identifyPostgres, keepOnlyConnectionsTo } from './database/pool';
import type { Broadcasts, Services } from './services';

const CHANNEL = 'phone_retail';
const PING_EVERY = 2 * SECOND;
const PING_DEADLINE = 8 * SECOND;
const RECONNECT_AFTER = 250;

// A notification holds under 8,000 bytes. Those of one transaction arrive together and in order.
const PART = /.{1,7900}/g;
const END = '.';

/** Emits an event on every server, this one too, when the transaction commits. Nothing is stored. */
export function broadcast<Name extends keyof Broadcasts>(
  { services, db }: { services: Services; db: Db },
  name: Name,
  ...args: Broadcasts[Name]
): void {
  // Encrypted, since any role may listen and a receipt names its customer.
  const text = services.vault.seal(NO_COMPANY, [name, ...args]).toString('base64') + END;
  for (const [part] of text.matchAll(PART)) {
    db.send(db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${part})`.as('sent')));
  }
}

function emitWhenWhole({ vault, events, log }: Services) {
  let text = '';
  return ({ payload = '' }: pg.Notification) => {
    text += payload;
    if (!text.endsWith(END)) return;
    const sealed = Buffer.from(text.slice(0, -END.length), 'base64');
    text = '';
    try {
      const [name, ...args] = vault.open(NO_COMPANY, sealed) as [string, ...unknown[]];
      (events as EventEmitter).emit(name, ...args);
    } catch (error) {
      log.error({ err: error }, 'could not pass on a broadcast');
    }
  };
}

/** Hears the servers' broadcasts until it is stopped, through any restart or failover. */
export async function listenForBroadcasts(services: Services, databaseUrl: string) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let client: pg.Client;
  const hangUp = () => client.connection.stream.destroy();

  async function connect() {
    client = new pg.Client({ ...connectionSettings(databaseUrl), query_timeout: PING_DEADLINE });
    client.on('error', () => undefined).on('notification', emitWhenWhole(services));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      keepOnlyConnectionsTo(databaseUrl, await identifyPostgres(client));
      services.events.emit('connected');
    } catch (error) {
      hangUp();
      throw error;
    }
  }

  async function untilLost() {
    const lost = new Promise<never>((_, reject) => client.once('error', reject));
    const ping = async () => {
      for (const pinged = client; ; await pinged.query('select')) {
        await sleep(PING_EVERY, undefined, { signal });
      }
    };
    await Promise.race([lost, ping()]).catch((error: unknown) => {
      if (!signal.aborted) services.log.warn({ err: error }, 'lost the database');
    });
    hangUp();
  }

  async function keepListening() {
    await untilLost();
    while (!signal.aborted) {
      await connect().then(untilLost, () => sleep(RECONNECT_AFTER));
    }
  }

  await connect();
  const listening = keepListening();
  return {
    stop() {
      stopping.abort();
      hangUp();
      return listening;
    },
  };
}
