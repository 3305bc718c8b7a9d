import { api } from '@phone-retail/core';
import { useEffect } from 'react';
import { till, useApi } from '@/data';
import { useTicket } from '../ticket';

/** Tells the ticket what managers, other tills and the provider do to its order. */
export function useLiveOrder(): void {
  const { ticket, read, dispatch } = useTicket();
  const { identity, order, started, queuedSale } = ticket;
  const orderId = identity?.id;
  const mayBeOnServer = orderId !== undefined && (order ?? started) !== null && !queuedSale;
  const { data, isFetchedAfterMount } = useApi(api.getOrder, mayBeOnServer ? { orderId } : null, {
    fresh: true,
  });

  useEffect(() => {
    if (data && isFetchedAfterMount) void dispatch({ type: 'order_heard', order: data });
  }, [data, isFetchedAfterMount, dispatch]);

  // The app may have been killed between storing money in hand and noting that it had.
  useEffect(() => {
    for (const { kind, payload } of till.outbox.entries) {
      if (payload.id !== orderId) continue;
      if (kind === 'sale') void dispatch({ type: 'sale_queued', sale: payload });
      if (kind !== 'payment') continue;
      const { id, method, amount } = payload.payment;
      const payment = { id, method, amount, queued: false, sending: true };
      if (read().started?.id === id) void dispatch({ type: 'payment_started', payment });
    }
  }, [orderId, read, dispatch]);
}
