import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { SECOND, type Topic } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import type { Gatekeeper } from '../actor';
import type { Change, Services } from '../services';
import { ALL_RECORDS, runWork } from '../work';
import { CableClient } from './cable-client';

const PROTOCOL = 'actioncable-v1-json';
const BEAT_EVERY = 3 * SECOND;
const MAX_FRAME_BYTES = 4096;
/** More sockets of one company than this are a crowd. */
const CROWD = 30;

const ABOUT_ONE_USER: Topic[] = ['colleagues', 'sessions'];

/** The fewest changes that sockets would hear alike. */
export function gistOf(changes: readonly Change[]): Change[] {
  const distinct = changes.map(({ topic, id, storeId }) => {
    const change = { topic, storeId, id: ABOUT_ONE_USER.includes(topic) ? id : ALL_RECORDS };
    return [JSON.stringify(change), change] as const;
  });
  return [...new Map(distinct).values()];
}

interface Listener {
  client: CableClient;
  token: string;
  userId?: string;
}

/** The open sockets of every company. */
export class Cable {
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    private readonly services: Services,
    private readonly gatekeeper: Gatekeeper,
  ) {}

  async mount(app: FastifyInstance): Promise<void> {
    const timer = setInterval(() => this.beat(), BEAT_EVERY).unref();
    this.services.events
      .on('numbered', (companyId, changes) => this.announce(companyId, changes))
      .on('connected', () => this.announceAnything());
    await app.register(fastifyWebsocket, {
      options: {
        maxPayload: MAX_FRAME_BYTES,
        handleProtocols: (offered) => offered.has(PROTOCOL) && PROTOCOL,
      },
      errorHandler(error: NodeJS.ErrnoException, socket, { log }) {
        // Anyone can send a broken frame, and must not fill the log with them.
        log[error.code?.startsWith('WS_ERR') ? 'info' : 'error']({ err: error }, 'socket failed');
        socket.terminate();
      },
      preClose: (done) => {
        clearInterval(timer);
        for (const { client } of this.everyone()) client.disconnect('server_restart', true);
        done();
      },
    });
    app.get<{ Querystring: { token?: unknown } }>(
      '/cable',
      { websocket: true, schema: { hide: true } },
      (socket, { query }) => this.accept(socket, String(query.token)),
    );
  }

  private announceAnything(): void {
    for (const companyId of this.listeners.keys()) {
      this.announce(companyId, [{ topic: 'stores', id: ALL_RECORDS }]);
    }
  }

  private announce(companyId: string, changes: readonly Change[]): void {
    const everyoneAffected = changes.some(({ topic }) => topic === 'stores');
    const affected = new Set(
      changes.filter(({ topic }) => ABOUT_ONE_USER.includes(topic)).map(({ id }) => id),
    );
    const listeners = [...(this.listeners.get(companyId) ?? [])];
    const inCrowd = listeners.length > CROWD;
    for (const { client, userId } of listeners) {
      if (everyoneAffected || !userId || affected.has(userId)) {
        void client.checkRights().then(() => client.hear(changes, inCrowd));
      } else {
        client.hear(changes, inCrowd);
      }
    }
  }

  private accept(socket: WebSocket, token: string): Promise<void> {
    const client = new CableClient(socket, async () => {
      const pass = await this.gatekeeper.readAccessToken(token);
      if (socket.readyState === socket.OPEN) this.enlist(pass.companyId, listener, socket);
      const actor = await runWork(this.services, pass.companyId, (work) =>
        this.gatekeeper.loadActor(work, pass),
      );
      listener.userId = actor.userId;
      return actor.storeIds;
    });
    const listener: Listener = { client, token };
    return client.open();
  }

  private enlist(companyId: string, listener: Listener, socket: WebSocket): void {
    const ofCompany = this.listeners.get(companyId) ?? new Set();
    if (ofCompany.has(listener)) return;
    this.listeners.set(companyId, ofCompany.add(listener));
    socket.on('close', () => {
      ofCompany.delete(listener);
      if (ofCompany.size === 0) this.listeners.delete(companyId);
    });
  }

  private everyone(): Listener[] {
    return [...this.listeners.values()].flatMap((ofCompany) => [...ofCompany]);
  }

  /** A socket lives no longer than its token, which also clears away peers that have vanished. */
  private beat(): void {
    for (const { client, token } of this.everyone()) {
      this.gatekeeper.readAccessToken(token).then(
        () => client.beat(),
        (error: unknown) => client.refuse(error),
      );
    }
  }
}
