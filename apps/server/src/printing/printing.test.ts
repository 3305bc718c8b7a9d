import {
  api,
  DEFAULT_RECEIPT_TEMPLATE,
  layOutReceipt,
  MINUTE,
  PrinterEndpoint,
  SAMPLE_RECEIPT,
} from '@phone-retail/core';
import { startPrinterStandIn } from '@phone-retail/stand-ins';
import { readBack } from '@phone-retail/stand-ins/read-back';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { expectRefusal, useShop } from '../testing/fixtures';
import { runRelay } from '.';

let shop, server;
useShop((opened, running) => ([shop, server] = [opened, running]));

const slip = layOutReceipt(SAMPLE_RECEIPT, DEFAULT_RECEIPT_TEMPLATE);
const store = () => ({ storeId: shop.storeA });
const offer = async () => (await shop.owner.call(api.offerRelayPairing, store())).code;
const relayState = async () => (await shop.owner.call(api.getPrintRelay, store())).state;

test('a hosted server prints only through a paired relay, until that is revoked', async () => {
  const printer = await startPrinterStandIn();
  onTestFinished(() => printer.close());
  const { id } = await shop.owner.call(api.savePrinter, {
    ...store(),
    printerId: randomUUID(),
    name: 'Front',
    ip: printer.ip,
    port: printer.port,
  });
  const print = async () => (await shop.assistant.call(api.print, { printerId: id, slip })).status;
  expect([await print(), printer.jobs()]).toEqual(['no_relay', []]);

  const { credential } = await shop.anonymous(api.pairRelay, { code: await offer() });
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const relay = runRelay({ serverUrl: server.url, credential, signal: stop.signal, onNews() {} });
  await expect.poll(relayState).toBe('online');
  expect(await Promise.all([print(), print()])).toEqual(['sent', 'sent']);
  expect(printer.jobs().map((job) => readBack(job).text.includes(SAMPLE_RECEIPT.number))).toEqual([
    true,
    true,
  ]);

  await printer.switchOff();
  expect(await print()).toBe('unreachable');
  await server.restart();
  await expect.poll(relayState, { timeout: 10_000 }).toBe('online');
  await shop.owner.call(api.unpairRelay, store());
  expect(await relay).toBe('not_paired');
});

test('a pairing code works once, and for ten minutes', async () => {
  const pair = (code) => shop.anonymous(api.pairRelay, { code });
  const used = await offer();
  await pair(used);
  await expectRefusal(pair(used), 'pairing_code_wrong');
  const stale = await offer();
  server.clock.advance(11 * MINUTE);
  await expectRefusal(pair(stale), 'pairing_code_wrong');
  await expectRefusal(pair('NOBODY-AT-ALL'), 'pairing_code_wrong');
});

test("a printer's address must be on a shop's own network", () => {
  const allows = (ip) => PrinterEndpoint.safeParse({ ip, port: 9100 }).success;
  expect(['192.168.1.50', '10.0.0.9', '172.20.1.1'].every(allows)).toBe(true);
  expect(
    ['169.254.1.1', '203.0.113.7', '172.32.0.1', '010.0.0.1', 'printer.local'].some(allows),
  ).toBe(false);
});

test('one template is the default, and users delete only their own', async () => {
  const save = (person) =>
    person.call(api.savePrintTemplate, {
      ...DEFAULT_RECEIPT_TEMPLATE,
      templateId: randomUUID(),
      name: 'T',
      isDefault: true,
    });
  const [owners, managers] = [await save(shop.owner), await save(shop.manager)];
  const { items } = await shop.assistant.call(api.listPrintTemplates, {});
  expect(items.filter(({ isDefault }) => isDefault)).toEqual([managers]);

  await expectRefusal(
    shop.manager.call(api.deletePrintTemplate, { templateId: owners.id }),
    'forbidden',
  );
  await shop.manager.call(api.deletePrintTemplate, { templateId: managers.id });
});
