import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { LoadingState, Screen, useAction } from '@/ui';
import { PaymentScreen } from './checkout/PaymentScreen';
import { CartScreen } from './sell/CartScreen';
import { useGoodsEntry } from './sell/useGoodsEntry';
import { TicketContext, useSavedTicket, useTicket } from './ticket';
import { useCounter } from './useCounter';

export function SellScreen() {
  const { t } = useLingui();
  const handle = useSavedTicket();
  if (!handle) {
    return (
      <Screen title={t`Sell`}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <TicketContext value={handle}>
      <SaleInHand />
    </TicketContext>
  );
}

function SaleInHand() {
  const { ticket } = useTicket();
  const entry = useGoodsEntry();
  useResumeFromLink();
  return ticket.stage === 'cart' ? (
    <CartScreen entry={entry} />
  ) : (
    <PaymentScreen onGoodsScanned={entry.scan} />
  );
}

/** Other screens hand an open order over as `/sell?orderId=…`. */
function useResumeFromLink() {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const counter = useCounter();
  const { run } = useAction();
  const resume = useEffectEvent((id: string) => {
    router.setParams({ orderId: undefined });
    run(() => counter.resume(id));
  });
  useEffect(() => {
    if (orderId) resume(orderId);
  }, [orderId]);
}
