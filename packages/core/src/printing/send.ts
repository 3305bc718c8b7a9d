import { pause, PrinterConnection, type ConnectToPrinter, type PrinterAddress } from './connection';

export type PrintFailure =
  // Nothing was sent, so trying again is safe.
  | 'unreachable'
  | 'busy'
  | 'paper_out'
  | 'cover_open'
  | 'fault'
  // Some or all of it may have printed. Only a person can tell whether to print again.
  | 'interrupted';

export type PrintResult =
  { status: 'sent'; paper: 'ok' | 'low' | 'unknown' } | { status: PrintFailure };

const WAIT_MS = {
  /** Retrying all the while, because some printers refuse connections during another job. */
  toReach: 2000,
  /** For a printer that is plainly on, but hangs up while it serves another till. */
  whileBusy: 15_000,
  betweenTries: 150,
  forStatus: 400,
  toWrite: 30_000,
  /** Silence may be a queue behind another till, so the connection is kept for a late answer. */
  forLateStatus: 2000,
  toClose: 3000,
};

/** DLE EOT 2 and DLE EOT 4: why the printer is offline, and how its paper is. */
const STATUS_QUERY = Uint8Array.of(0x10, 0x04, 2, 0x10, 0x04, 4);

function readStatus([offline, paper]: number[]): PrintResult {
  if (offline === undefined || paper === undefined) return { status: 'sent', paper: 'unknown' };
  // Opening the cover also lifts the paper off its sensor, so the cover comes first.
  if (offline & 0x04) return { status: 'cover_open' };
  if (offline & 0x20 || paper & 0x60) return { status: 'paper_out' };
  if (offline & 0x40) return { status: 'fault' };
  return { status: 'sent', paper: paper & 0x0c ? 'low' : 'ok' };
}

async function printOn(printer: PrinterConnection, bytes: Uint8Array): Promise<PrintResult> {
  const { statusBytes } = printer;
  printer.write(STATUS_QUERY);
  const answers = await printer.until(() => statusBytes.length >= 2, WAIT_MS.forStatus);
  const before = readStatus(statusBytes);
  if (before.status !== 'sent') return before;
  if (printer.closed) return { status: 'busy' };

  // An answer to the second query shows that everything before it has arrived.
  printer.write(bytes);
  printer.write(STATUS_QUERY);
  const written = await printer.until(() => printer.unwritten === 0, WAIT_MS.toWrite);
  if (!written) return { status: 'interrupted' };
  const patience = answers ? WAIT_MS.toWrite : WAIT_MS.forLateStatus;
  const arrived = await printer.until(() => statusBytes.length >= 4, patience);
  await printer.end(WAIT_MS.toClose);

  const after = readStatus(statusBytes.slice(2));
  const cutShort = !arrived && (answers || printer.failed);
  return cutShort || after.status !== 'sent' ? { status: 'interrupted' } : after;
}

/** Null if the printer does not take a connection in time. */
async function reach(connect: ConnectToPrinter, address: PrinterAddress) {
  const deadline = Date.now() + WAIT_MS.toReach;
  while (Date.now() < deadline) {
    const printer = new PrinterConnection(connect, address);
    if (await printer.until(() => printer.connected, deadline - Date.now())) return printer;
    printer.destroy();
    await pause(WAIT_MS.betweenTries);
  }
  return null;
}

async function send(
  connect: ConnectToPrinter,
  address: PrinterAddress,
  bytes: Uint8Array,
): Promise<PrintResult> {
  const deadline = Date.now() + WAIT_MS.whileBusy;
  for (;;) {
    const printer = await reach(connect, address);
    if (!printer) return { status: 'unreachable' };
    const result = await printOn(printer, bytes).finally(() => printer.destroy());
    if (result.status !== 'busy' || Date.now() >= deadline) return result;
    await pause(WAIT_MS.betweenTries);
  }
}

const lastJobs = new Map<string, Promise<PrintResult>>();

/** Sends a job after this device's earlier ones for that printer, and never sends it twice. */
export async function sendToPrinter(
  connect: ConnectToPrinter,
  address: PrinterAddress,
  bytes: Uint8Array,
): Promise<PrintResult> {
  const key = `${address.ip}:${address.port}`;
  const start = () => send(connect, address, bytes);
  // Jobs in line for a printer that is off all learn it at once, not two seconds apart.
  const follow = (ahead: PrintResult) => (ahead.status === 'unreachable' ? ahead : start());
  const job = lastJobs.get(key)?.then(follow, start) ?? start();
  lastJobs.set(key, job);
  try {
    return await job;
  } finally {
    if (lastJobs.get(key) === job) lastJobs.delete(key);
  }
}
