import { api } from '@phone-retail/core';
import { handle, handlePrepared, handlePublic, type Area } from '../platform';
import { deletePrinter, listPrinters, print, printerCollection, savePrinter } from './printers';
import { countPrints, notePrint } from './prints';
import { acceptRelays, getRelay, offerPairing, pairRelay, unpairRelay } from './relay-pairing';
import {
  deleteTemplate,
  listTemplates,
  logoFromUpload,
  saveTemplate,
  templateCollection,
} from './templates';

export { runRelay } from './relay';

export const printingArea: Area = {
  handlers: [
    handle(api.listPrintTemplates, listTemplates),
    handle(api.savePrintTemplate, saveTemplate),
    handle(api.deletePrintTemplate, deleteTemplate),
    handlePrepared(
      api.convertLogo,
      (_, { image }) => logoFromUpload(image),
      (_command, _input, logo) => logo,
    ),
    handle(api.listPrinters, listPrinters),
    handle(api.savePrinter, savePrinter),
    handle(api.deletePrinter, deletePrinter),
    handle(api.print, print),
    handle(api.getReceiptPrints, countPrints),
    handle(api.noteReceiptPrint, notePrint),
    handle(api.getPrintRelay, getRelay),
    handle(api.offerRelayPairing, offerPairing),
    handlePublic(api.pairRelay, pairRelay),
    handle(api.unpairRelay, unpairRelay),
  ],
  collections: [templateCollection, printerCollection],
  webhooks: acceptRelays,
};
