import { api, receiptOfOrder, receiptOfQueuedSale, type Receipt } from '@phone-retail/core';
import { useQuery } from '@tanstack/react-query';
import { useBuyerLink } from '@/areas/invoices';
import { till, useApi, useCollection, useDateTime, useNames, useWorkplace } from '@/data';

const PRINTED_KEY = 'printed-receipts';
const PRINTED_KEPT = 500;

async function readFromDevice(companyCode: string, orderId: string) {
  const [sale, printed] = await Promise.all([
    till.outbox.findSale(companyCode, orderId),
    till.host.storage.get<string[]>(PRINTED_KEY),
  ]);
  return { sale, wasPrinted: printed?.includes(orderId) ?? false };
}

/** An order's receipt: from the server, or from this device's own record of the sale. */
export function useReceipt(orderId: string) {
  const { company, stores } = useWorkplace();
  const allStores = useCollection('stores');
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const invoiceLink = useBuyerLink(orderId);
  const fromServer = useApi(api.getOrder, { orderId });
  const prints = useApi(api.getReceiptPrints, { orderId }).data?.count ?? 0;
  const fromDevice = useQuery(
    {
      queryKey: ['receipt', orderId],
      queryFn: () => readFromDevice(company.code, orderId),
      gcTime: 0,
    },
    till.queries,
  );

  function compose(): Receipt | null | undefined {
    if (!fromDevice.data) return undefined;
    const order = fromServer.data;
    const { sale, wasPrinted } = fromDevice.data;
    const contextIn = (storeId: string) => ({
      store: allStores.find(({ id }) => id === storeId) ?? { name: company.name },
      nameOf,
      dateTime,
      invoiceLink,
      reprint: wasPrinted || prints > 0,
    });
    if (order?.paidAt) return receiptOfOrder(order, contextIn(order.storeId));
    if (sale && stores.some(({ id }) => id === sale.storeId))
      return receiptOfQueuedSale(sale, contextIn(sale.storeId));
    return order && !fromServer.isFetching ? null : undefined;
  }

  /** Noted on the device too, so that a reprint is marked offline as well. */
  async function notePrinted(): Promise<void> {
    await Promise.allSettled([
      till.host.storage
        .update<string[]>(PRINTED_KEY, (printed = []) => [
          { put: PRINTED_KEY, value: [orderId, ...printed].slice(0, PRINTED_KEPT) },
        ])
        .then(() => fromDevice.refetch()),
      till.account.call(api.noteReceiptPrint, { orderId }),
    ]);
  }

  return {
    /** Its data is null for an order that is not paid. */
    query: {
      data: compose(),
      error: fromDevice.isPending ? null : fromServer.error,
      refetch: fromServer.refetch,
    },
    notePrinted: () => void notePrinted(),
  };
}
