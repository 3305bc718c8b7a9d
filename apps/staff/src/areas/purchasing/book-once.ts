import { api, isProblem, type Fen, type StockReceipt } from '@phone-retail/core';
import { till } from '@/data';

/** `isWhole` is false if the receipt was booked earlier, before its last changes here. */
export interface Booked {
  receipt: StockReceipt;
  isWhole: boolean;
}

interface Sent {
  id: string;
  supplierId: string | null;
  qty: number;
  /** Undefined where the server fills in a cost. */
  totalCost: Fen | undefined;
}

/** Sends a receipt or a return. After a lost reply, it reads back what was booked under that id. */
export async function bookOnce(sent: Sent, sending: Promise<StockReceipt>): Promise<Booked> {
  try {
    return { receipt: await sending, isWhole: true };
  } catch (error) {
    if (!isProblem(error, 'already_exists')) throw error;
    const receipt = await till.account.call(api.getStockReceipt, { receiptId: sent.id });
    const isWhole =
      receipt.qty === sent.qty &&
      receipt.supplierId === sent.supplierId &&
      (sent.totalCost === undefined || receipt.totalCost === sent.totalCost);
    return { receipt, isWhole };
  }
}
