import {
  sendToPrinter,
  type PrinterAddress,
  type PrintStatus,
  type Slip,
} from '@phone-retail/core';

type PrintDirectly = (printer: PrinterAddress, slip: Slip) => Promise<PrintStatus>;

/** Straight over the shop's Wi-Fi, so it needs no server. */
export const printDirectly: PrintDirectly | null = async (printer, slip) => {
  // Loaded at the first print: the socket library throws on import if its native half is missing.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const sockets =
    require('react-native-tcp-socket') as typeof import('react-native-tcp-socket').default;
  const { slipToEscPos } =
    require('@phone-retail/core/escpos') as typeof import('@phone-retail/core/escpos');
  /* eslint-enable @typescript-eslint/no-require-imports */
  return (await sendToPrinter(sockets.createConnection, printer, slipToEscPos(slip))).status;
};
