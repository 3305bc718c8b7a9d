import { EventEmitter, once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startPrinterStandIn } from '@phone-retail/stand-ins';
import { readBack } from '@phone-retail/stand-ins/read-back';
import { slipToEscPos } from './escpos';
import {
  DEFAULT_RECEIPT_TEMPLATE,
  layOutReceipt,
  SAMPLE_RECEIPT,
  sendToPrinter,
  slipToSvg,
} from './index';

let printer;
beforeEach(async () => {
  printer = await startPrinterStandIn();
});
afterEach(async () => {
  vi.useRealTimers();
  await printer.close();
});

const job = (text) => slipToEscPos({ widthMm: 58, rows: [{ kind: 'text', text }] });
const print = (bytes, connect = createConnection) => sendToPrinter(connect, printer, bytes);
const printed = () => printer.jobs().map((bytes) => readBack(bytes).text.trim());

async function anotherTill() {
  const socket = createConnection(printer.port, printer.ip);
  socket.write(Buffer.of(0x10, 0x04, 1));
  await once(socket, 'data');
  return socket;
}

test.each(['queue', 'hang-up'])(
  'Chinese, ¥ and 𠮷 print rightly after another till, on a printer that would %s',
  async (whenBusy) => {
    printer.set({ whenBusy });
    const film = { name: '钢化膜 iPhone', qty: 1, unitPrice: 4900, discount: 0, total: 4900 };
    const sale = { lines: [film], subtotal: 4900, discount: 0, total: 4900, change: 0 };
    const payments = [{ method: 'cash', amount: 4900 }];
    const slip = layOutReceipt(
      { ...SAMPLE_RECEIPT, ...sale, payments, cashier: '𠮷田', reprint: true },
      DEFAULT_RECEIPT_TEMPLATE,
    );

    const till = await anotherTill();
    const result = print(slipToEscPos(slip));
    await new Promise((resolve) => setTimeout(resolve, 600));
    expect(printer.jobs()).toEqual([]);
    till.end(job('另一台收银机'));
    expect(await result).toMatchObject({ status: 'sent' });

    const [first, second, ...more] = printed();
    expect([first, more]).toEqual(['另一台收银机', []]);
    expect(second).toContain(`\n钢化膜 iPhone${' '.repeat(14)}49.00\n`);
    expect(second).toContain('收银：□田');
    expect(second).toContain('（补打）');
    expect(printer.jobs()[1].toString('latin1')).toContain('\xa3\xa449.00');
    expect(slipToSvg(slip).svg).toContain('收银：□田');
  },
);

test("one device's jobs print whole and in order, a connection at a time", async () => {
  printer.set({ whenBusy: 'hang-up' });
  const connect = vi.fn(createConnection);
  const results = await Promise.all(['一', '二', '三'].map((text) => print(job(text), connect)));
  expect(results).toEqual(Array(3).fill({ status: 'sent', paper: 'ok' }));
  expect(printed()).toEqual(['一', '二', '三']);
  expect(connect).toHaveBeenCalledTimes(3);
});

test('a printer that is off is unreachable, and a retry prints once it is on', async () => {
  await printer.switchOff();
  expect(await print(job('一'))).toEqual({ status: 'unreachable' });
  await printer.switchOn();
  expect(await print(job('一'))).toMatchObject({ status: 'sent' });
  expect(printed()).toEqual(['一']);
});

test('an address that never answers fails every waiting job within three seconds', async () => {
  vi.useFakeTimers();
  const socket = Object.assign(new EventEmitter(), { destroy: vi.fn() });
  const results = [];
  for (const text of '一二三') print(job(text), () => socket).then((one) => results.push(one));
  await vi.advanceTimersByTimeAsync(2500);
  expect(results).toEqual(Array(3).fill({ status: 'unreachable' }));
  expect(socket.destroy).toHaveBeenCalled();
});

test.each([
  [{ paper: 'out' }, { status: 'paper_out' }, []],
  [{ coverOpen: true }, { status: 'cover_open' }, []],
  [{ paper: 'low' }, { status: 'sent', paper: 'low' }, ['一']],
  [{ answersStatus: false }, { status: 'sent', paper: 'unknown' }, ['一']],
])('a printer with %j gives %j', async (condition, result, paper) => {
  printer.set(condition);
  expect(await print(job('一'))).toEqual(result);
  expect(printed()).toEqual(paper);
});

test.each([true, false])(
  'a job cut off midway is not sent again (status answered: %s)',
  async (answers) => {
    let connections = 0;
    const server = createServer((socket) => {
      connections++;
      socket.once('data', () => {
        if (answers) socket.write(Buffer.of(0x12, 0x12));
        socket.once('data', () => socket.resetAndDestroy());
      });
    });
    onTestFinished(() => void server.close());
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const address = { ip: '127.0.0.1', port: server.address().port };
    const result = await sendToPrinter(createConnection, address, job('一'));
    expect([result, connections]).toEqual([{ status: 'interrupted' }, 1]);
  },
);
