import { api } from '@phone-retail/core';
import { useEffect } from 'react';
import { till, useApi } from '@/data';
import { useTicket } from '../ticket';

/** Tells the ticket what managers, other tills and the provider do to its order. */
export function useLiveOrder(): void {
  const { ticket, dispatch } = useTicket();
  const { identity, order, started, queuedSale } = ticket;
  const orderId = identity?.id;
  const mayBeOnServer = orderId !== undefined && (order ?? started) !== null && !queuedSale;
  const { data, isFetchedAfterMount } = useApi(api.getOrder, mayBeOnServer ? { orderId } : null, {
    fresh: true,
  });

  useEffect(() => {
    if (data && isFetchedAfterMount) void dispatch({ type: 'order_heard', order: data });
  }, [data, isFetchedAfterMount, dispatch]);

  // The app may have been killed between storing a cash sale and noting that it had.
  useEffect(() => {
    const stored = till.outbox.entries.find(
      ({ kind, payload }) => kind === 'sale' && payload.id === orderId,
    );
    if (stored?.kind === 'sale') void dispatch({ type: 'sale_queued', sale: stored.payload });
  }, [orderId, dispatch]);
}
