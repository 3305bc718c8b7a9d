import type { CustomerBelongings } from '../customers';
import { allInvoices, buyerOf } from './records';

/** An invoice's title is part of the books. Where it was sent is not. */
export const invoiceBelongings: CustomerBelongings = {
  async erase(work, customerId) {
    const { db, services, companyId } = work;
    const orders = db.from('orders').select('id').where('customerId', '=', customerId);
    for (const invoice of await allInvoices(work).where('orderId', 'in', orders).execute()) {
      const title = { ...buyerOf(work, invoice), email: undefined, phone: undefined };
      const buyer = services.vault.seal(companyId, title);
      db.send(db.update('invoices').set({ buyer }).where('id', '=', invoice.id));
      work.changed('invoices', invoice.id, invoice.storeId);
    }
  },
};
