import type { Printer, PrintTemplate } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    printTemplates: CompanyRow & PrintTemplate;
    printers: CompanyRow & Printer;
    printRelays: CompanyRow & {
      storeId: string;
      pairingHash: string | null;
      pairingUntil: string | null;
      credentialHash: string | null;
    };
    relayLinks: CompanyRow & { storeId: string; id: string; heldUntil: string };
    receiptPrints: CompanyRow & { orderId: string; id: string };
  }
}
