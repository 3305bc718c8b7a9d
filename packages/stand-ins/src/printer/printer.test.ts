import { once } from 'node:events';
import { createConnection } from 'node:net';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startPrinterStandIn } from './index';

let printer;
beforeEach(async () => {
  printer = await startPrinterStandIn();
});
afterEach(() => printer.close());

/** Sends a byte at a time, and gives the printer's answers. */
async function send(hex) {
  const socket = createConnection({ host: printer.ip, port: printer.port, noDelay: true });
  await once(socket, 'connect');
  for (const byte of Buffer.from(hex, 'hex')) {
    socket.write(Buffer.of(byte));
    await new Promise(setImmediate);
  }
  return Buffer.concat(await socket.end().toArray()).toString('hex');
}

test('keeps a job without its status queries, and draws its text and dots', async () => {
  const job = '1b40' + 'cad63c0a' + '1d76300001000100f0';
  expect(await send(`100404${job}`)).toBe('12');
  expect(printer.jobs()).toEqual([Buffer.from(job, 'hex')]);
  expect(printer.picture(0)).toContain(`&#${'手'.codePointAt(0)};`);
  expect(printer.picture(0)).toMatch(/translate\(24 0\)[^>]*>&#60;/);
  expect(printer.picture(0)).toContain('M0 32h4v1');
});

test('its page shows the jobs, and works the switch and the paper', async () => {
  const press = async (button) =>
    (await fetch(`${printer.url}/?press=${button}`, { method: 'POST' })).text();
  await send('410a');
  expect(await press('off')).toContain('已关机');
  await expect(send('420a')).rejects.toThrow('ECONNREFUSED');
  expect(await press('on')).toContain(printer.picture(0));
  expect(await press('remove-paper')).toContain('缺纸');
  expect(await send('100404430a')).toBe('7e');
  expect(printer.jobs()).toHaveLength(1);
});
