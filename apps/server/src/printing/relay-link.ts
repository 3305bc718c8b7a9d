import { SECOND, type PrintStatus } from '@phone-retail/core';
import type { WebSocket } from '@fastify/websocket';
import { parseJson } from '../platform';
import type { PrintJob } from './direct';
import { PING_EVERY, ReportMessage } from './relay-protocol';

export const TAKEN_WITHIN = 2.5 * SECOND;
export const DONE_WITHIN = 50 * SECOND;

/** The server's end of a connected relay. A job is handed over at once or not at all, never queued. */
export class RelayLink {
  private readonly awaited = new Map<number, (status: ReportMessage['status'] | 'lost') => void>();
  private jobsSent = 0;

  constructor(private readonly socket: WebSocket) {
    let isAlive = true;
    const heartbeat = setInterval(() => {
      if (!isAlive) socket.terminate();
      isAlive = false;
      socket.ping();
    }, PING_EVERY);
    socket.on('pong', () => (isAlive = true));
    socket.on('message', (data: Buffer) => {
      const report = parseJson(ReportMessage, data.toString());
      if (report) this.awaited.get(report.id)?.(report.status);
    });
    socket.on('close', () => {
      clearInterval(heartbeat);
      for (const hear of this.awaited.values()) hear('lost');
    });
  }

  onClose(listener: () => void): void {
    this.socket.on('close', listener);
  }

  /** With a code, the relay is told why. */
  close(code?: number): void {
    if (code) this.socket.close(code);
    else this.socket.terminate();
  }

  print(job: PrintJob): Promise<PrintStatus> {
    const id = ++this.jobsSent;
    return new Promise((resolve) => {
      let ifLost: PrintStatus = 'no_relay';
      let deadline = setTimeout(() => this.close(), TAKEN_WITHIN);
      this.awaited.set(id, (status) => {
        clearTimeout(deadline);
        if (status === 'taken') {
          ifLost = 'interrupted';
          deadline = setTimeout(() => this.close(), DONE_WITHIN);
          return;
        }
        this.awaited.delete(id);
        resolve(status === 'lost' ? ifLost : status);
      });
      this.socket.send(JSON.stringify({ id, ...job }));
    });
  }
}
