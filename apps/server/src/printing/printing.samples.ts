import { api, DEFAULT_RECEIPT_TEMPLATE, layOutReceipt, SAMPLE_RECEIPT } from '@phone-retail/core';
import bwip from 'bwip-js';
import { randomUUID } from 'node:crypto';
import { line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const TEMPLATE = { ...DEFAULT_RECEIPT_TEMPLATE, name: 'Plain', isDefault: false };
const storeId = ({ storeA }: World) => ({ storeId: storeA });
const printerFields = (world: World) => ({
  ...storeId(world),
  name: 'Front',
  ip: '127.0.0.1',
  port: 9100,
});

const templateId = async ({ owner }: World) => ({
  templateId: (await owner.call(api.savePrintTemplate, { ...TEMPLATE, templateId: randomUUID() }))
    .id,
});
const printerId = async (world: World) => ({
  printerId: (
    await world.owner.call(api.savePrinter, { ...printerFields(world), printerId: randomUUID() })
  ).id,
});
const orderId = async (world: World) => ({
  orderId: (
    await world.owner.call(api.createOrder, { ...storeId(world), lines: [line(world.film)] })
  ).id,
});

export default {
  listPrintTemplates: (world) => templateId(world).then(() => ({})),
  savePrintTemplate: async (world) => ({ ...TEMPLATE, ...(await templateId(world)) }),
  deletePrintTemplate: templateId,
  convertLogo: async () => ({
    image: (await bwip.toBuffer({ bcid: 'code128', text: 'A' })).toString('base64'),
  }),
  listPrinters: (world) => printerId(world).then(() => storeId(world)),
  savePrinter: async (world) => ({ ...printerFields(world), ...(await printerId(world)) }),
  deletePrinter: printerId,
  print: async (world) => ({
    ...(await printerId(world)),
    slip: layOutReceipt(SAMPLE_RECEIPT, TEMPLATE),
  }),
  getReceiptPrints: orderId,
  noteReceiptPrint: orderId,
  getPrintRelay: storeId,
  offerRelayPairing: storeId,
  unpairRelay: storeId,
} satisfies Samples;
