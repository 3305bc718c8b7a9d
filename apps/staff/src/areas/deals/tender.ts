import type { Fen, NewPayment, Order } from '@phone-retail/core';

/** What the Payment screen hands to the sheet of a tender. */
export interface TenderProps {
  order: Order;
  due: Fen;
  /** Closes the sheet, or throws the refusal for the sheet to show. */
  onPay: (terms: Pick<NewPayment, 'amount' | 'refId' | 'lineId' | 'reference'>) => Promise<void>;
  onClose: () => void;
}
