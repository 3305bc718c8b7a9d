import { useLingui } from '@lingui/react/macro';
import { can, type DocumentKind, type Permission, type StockEvent } from '@phone-retail/core';
import { router } from 'expo-router';
import { useNames, useWorkplace } from '@/data';
import type { IconName } from '@/ui';

const DOCUMENTS: Record<DocumentKind, { path: string; permission: Permission }> = {
  receipt: { path: '/receipts', permission: 'stock.receive' },
  order: { path: '/orders', permission: 'sales.view' },
  refund: { path: '/refunds', permission: 'sales.view' },
  transfer: { path: '/transfers', permission: 'stock.transfer' },
  stocktake: { path: '/stocktakes', permission: 'stock.count' },
  adjustment: { path: '/adjustments', permission: 'stock.count' },
};

/** How an entry of the stock ledger reads, and where it leads if the user may go there. */
export function useEventWording() {
  const { t } = useLingui();
  const { role } = useWorkplace();
  const storeName = useNames('stores');
  const nameOf = useNames('colleagues');

  function headlineOf({
    reason,
    qty,
    otherStoreId,
    supplierName: supplier,
  }: StockEvent): [IconName, string] {
    const store = storeName(otherStoreId);
    switch (reason) {
      case 'receipt':
        return ['package-plus', supplier ? t`Received from ${supplier}` : t`Received into stock`];
      case 'receipt_correction':
      case 'revaluation':
        return ['pencil', t`Receipt corrected`];
      case 'supplier_return':
        return ['truck', supplier ? t`Sent back to ${supplier}` : t`Sent back to the supplier`];
      case 'sale':
        return ['shopping-cart', t`Sold to a customer`];
      case 'sale_correction':
        return ['pencil', t`Sale corrected`];
      case 'return':
        return ['undo-2', t`Returned by the customer`];
      case 'transfer_out':
        return ['arrow-right', t`Sent to ${store}`];
      case 'transfer_in':
        return ['arrow-left', t`Arrived from ${store}`];
      case 'transit_recall':
        return ['undo-2', t`Recalled on the way to ${store}`];
      case 'transit_loss':
        return ['triangle-alert', t`Lost on the way to ${store}`];
      case 'stocktake':
        return ['clipboard-check', qty > 0 ? t`Found in a stocktake` : t`Missing in a stocktake`];
      case 'adjustment':
        return ['wrench', qty > 0 ? t`Adjusted in` : t`Adjusted out`];
    }
  }

  return (event: StockEvent) => {
    const { document, faulty } = event;
    const [icon, headline] = headlineOf(event);
    const place = document && DOCUMENTS[document.kind];
    return {
      icon,
      title: faulty ? t`${headline} (faulty)` : headline,
      number: document?.number,
      person: document ? nameOf(document.userId) : undefined,
      open:
        place && can(role, place.permission)
          ? () => router.push(`${place.path}/${document.id}`)
          : undefined,
    };
  };
}
