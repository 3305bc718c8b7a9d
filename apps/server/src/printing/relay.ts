import { SECOND } from '@phone-retail/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { parseJson } from '../platform';
import { printDirectly } from './direct';
import {
  JobMessage,
  NOT_PAIRED,
  PING_EVERY,
  RELAY_PATH,
  type ReportMessage,
} from './relay-protocol';

const RECONNECT_AFTER = 2 * SECOND;

export interface RelayOptions {
  serverUrl: string;
  credential: string;
  signal: AbortSignal;
  onNews: (line: string) => void;
}

/** Resolves with the close code when the connection ends. */
function serveJobs({ serverUrl, credential, signal, onNews }: RelayOptions): Promise<number> {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + RELAY_PATH, {
    headers: { authorization: `Bearer ${credential}` },
  });
  const hangUp = () => socket.terminate();
  const report = (message: ReportMessage) => socket.send(JSON.stringify(message));
  const silence = setTimeout(hangUp, 2.5 * PING_EVERY);
  signal.addEventListener('abort', hangUp);

  socket.on('open', () => onNews(`Connected to ${serverUrl}.`));
  socket.on('ping', () => silence.refresh());
  socket.on('error', (error) => onNews(`No connection (${error.message}). Trying again.`));
  socket.on('message', (data: Buffer) => {
    // The schema also keeps the server from aiming the relay outside the shop's network.
    const job = parseJson(JobMessage, data.toString());
    if (!job) return;
    report({ id: job.id, status: 'taken' });
    void printDirectly(job).then((status) => report({ id: job.id, status }));
  });
  return new Promise((resolve) => {
    socket.on('close', (code) => {
      clearTimeout(silence);
      signal.removeEventListener('abort', hangUp);
      resolve(code);
    });
  });
}

/** The shop's end: prints the server's jobs until it is stopped or its pairing is revoked. */
export async function runRelay(options: RelayOptions): Promise<'stopped' | 'not_paired'> {
  const { signal } = options;
  while (!signal.aborted) {
    if ((await serveJobs(options)) === NOT_PAIRED) return 'not_paired';
    await sleep(RECONNECT_AFTER, undefined, { signal }).catch(() => undefined);
  }
  return 'stopped';
}
