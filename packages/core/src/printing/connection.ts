// Every platform has these, but the language's own types do not.
declare function setTimeout(callback: () => void, ms: number): unknown;
declare function clearTimeout(timer: unknown): void;

/** The part of a socket that node:net and react-native-tcp-socket have in common. */
export interface PrinterSocket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error' | 'close', listener: () => void): unknown;
  write(data: Uint8Array, encoding: undefined, written: (error?: Error | null) => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

/** `createConnection`, from either library. */
export type ConnectToPrinter = (
  options: { host: string; port: number },
  connected: () => void,
) => PrinterSocket;

export interface PrinterAddress {
  ip: string;
  port: number;
}

export const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Status bytes have four fixed bits, which tell them from flow control and other chatter. */
const isStatusByte = (byte: number) => (byte & 0x93) === 0x12;

/** Turns a socket's events into facts that can be waited for. */
export class PrinterConnection {
  connected = false;
  closed = false;
  failed = false;
  unwritten = 0;
  readonly statusBytes: number[] = [];
  private readonly socket: PrinterSocket;
  private changed = () => {};

  constructor(connect: ConnectToPrinter, { ip, port }: PrinterAddress) {
    this.socket = connect({ host: ip, port }, () => {
      this.connected = true;
      this.changed();
    });
    this.socket.on('data', (data) => {
      if (typeof data !== 'string') this.statusBytes.push(...data.filter(isStatusByte));
      this.changed();
    });
    this.socket.on('error', () => this.fail());
    this.socket.on('close', () => {
      this.closed = true;
      this.changed();
    });
  }

  write(bytes: Uint8Array): void {
    // react-native-tcp-socket throws on a closed socket.
    if (this.closed) return;
    this.unwritten++;
    this.socket.write(bytes, undefined, (error) => {
      if (error) return this.fail();
      this.unwritten--;
      this.changed();
    });
  }

  /** Waits until the condition holds, the connection closes or time is up. Says if it holds. */
  until(condition: () => boolean, ms: number): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(condition()), ms);
      this.changed = () => {
        if (!condition() && !this.closed) return;
        clearTimeout(timer);
        resolve(condition());
      };
      this.changed();
    });
  }

  async end(ms: number): Promise<void> {
    this.socket.end();
    await this.until(() => this.closed, ms);
  }

  destroy(): void {
    this.socket.destroy();
  }

  private fail(): void {
    this.failed = true;
    this.closed = true;
    this.changed();
  }
}
