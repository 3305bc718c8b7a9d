// The real server for the native tests, in a process of its own, since Jest's world is a phone's.
import { api, DEFAULT_RECEIPT_TEMPLATE, toBitmap } from '@phone-retail/core';
import { I1, I2, I3, openShop, PASSWORD, startTestServer } from '@phone-retail/server/testing';
import { samplePaymentCode, startPrinterStandIn } from '@phone-retail/stand-ins';
import { readBack } from '@phone-retail/stand-ins/read-back';
import { randomUUID } from 'node:crypto';
import provideTestCluster from '../../../server/src/testing/cluster';
import { answer } from './answer.mts';

const stopCluster = await provideTestCluster();
const [server, printer] = await Promise.all([startTestServer(), startPrinterStandIn()]);
const shop = await openShop(server);
await shop.receive(shop.phone, [I1, I2, I3]);
await shop.owner.call(api.savePrinter, {
  printerId: randomUUID(),
  storeId: shop.storeA,
  name: 'Front',
  ip: printer.ip,
  port: printer.port,
});
await shop.owner.call(api.savePrintTemplate, {
  ...DEFAULT_RECEIPT_TEMPLATE,
  templateId: randomUUID(),
  name: 'Shop',
  isDefault: true,
  qrContent: 'https://example.com/',
  logo: toBitmap({ width: 64, height: 32, isBlack: () => true }),
});

answer({
  setting: () => ({
    url: server.url,
    companyCode: shop.company.code,
    login: shop.assistant.user.phone,
    password: PASSWORD,
    imeis: [I1, I2, I3],
    paymentCode: samplePaymentCode(),
  }),
  phonesInStock: () => shop.qty(shop.phone),
  printed: () => printer.jobs().map(readBack),
  printerOff: printer.switchOff,
  printerOn: printer.switchOn,
  async stop() {
    await Promise.all([server.stop(), printer.close()]);
    await stopCluster();
  },
});
