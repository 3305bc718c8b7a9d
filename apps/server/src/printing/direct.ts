import { PrinterEndpoint, sendToPrinter, Slip, type PrintStatus } from '@phone-retail/core';
import { createConnection } from 'node:net';
import * as z from 'zod';

export const PrintJob = z.object({ printer: PrinterEndpoint, slip: Slip });
export type PrintJob = z.output<typeof PrintJob>;

/** Prints from this machine: the server in a shop, or the relay. */
export async function printDirectly({ printer, slip }: PrintJob): Promise<PrintStatus> {
  // The GBK tables are large, and a hosted server never needs them.
  const { slipToEscPos } = await import('@phone-retail/core/escpos');
  return (await sendToPrinter(createConnection, printer, slipToEscPos(slip))).status;
}
