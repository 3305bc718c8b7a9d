import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { readCommands } from './commands';

export interface PrinterCondition {
  paper: 'ok' | 'low' | 'out';
  coverOpen: boolean;
  /** Some Wi-Fi printers never answer. */
  answersStatus: boolean;
  /** What becomes of a second connection: printers differ. */
  whenBusy: 'queue' | 'hang-up';
}

export const LOOPBACK = '127.0.0.1';

function statusByte(query: number, { paper, coverOpen }: PrinterCondition): number {
  const bits: Record<number, number> = {
    1: coverOpen || paper === 'out' ? 0x08 : 0,
    2: (coverOpen ? 0x04 : 0) | (paper === 'out' ? 0x20 : 0),
    4: { ok: 0, low: 0x0c, out: 0x6c }[paper],
  };
  return 0x12 | (bits[query] ?? 0);
}

/** The printer's raw TCP port, which serves one connection at a time. */
export class PrinterDevice {
  readonly jobs: Buffer[] = [];
  readonly condition: PrinterCondition = {
    paper: 'ok',
    coverOpen: false,
    answersStatus: true,
    whenBusy: 'queue',
  };
  /** The first is being served. */
  private readonly line: Socket[] = [];
  private readonly server = createServer({ pauseOnConnect: true, allowHalfOpen: true }, (socket) =>
    this.admit(socket),
  );

  constructor(public port: number) {}

  get isOn(): boolean {
    return this.server.listening;
  }

  async switchOn(): Promise<void> {
    if (this.isOn) return;
    await once(this.server.listen(this.port, LOOPBACK), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async switchOff(): Promise<void> {
    if (!this.isOn) return;
    for (const socket of this.line) socket.destroy();
    await once(this.server.close(), 'close');
  }

  private admit(socket: Socket): void {
    socket.on('error', () => socket.destroy());
    if (this.line.length > 0 && this.condition.whenBusy === 'hang-up') {
      socket.destroy();
      return;
    }
    this.line.push(socket);
    this.serve(socket);
    socket.on('close', () => {
      this.line.splice(this.line.indexOf(socket), 1);
      this.line[0]?.resume();
    });
    this.line[0]?.resume();
  }

  private serve(socket: Socket): void {
    const printed: Buffer[] = [];
    let unread = Buffer.alloc(0);

    socket.on('data', (chunk) => {
      const { condition } = this;
      unread = Buffer.concat([unread, chunk]);
      for (const { command, raw } of readCommands(unread)) {
        unread = unread.subarray(raw.length);
        if (command.kind !== 'status') {
          if (condition.paper !== 'out' && !condition.coverOpen) printed.push(raw);
        } else if (condition.answersStatus) {
          socket.write(Uint8Array.of(statusByte(command.query, condition)));
        }
      }
    });

    // The job is kept before the sender sees the connection close.
    const keepJob = () => {
      if (printed.length > 0) this.jobs.push(Buffer.concat(printed.splice(0)));
    };
    socket.on('end', () => {
      keepJob();
      socket.end();
    });
    socket.on('close', keepJob);
  }
}
