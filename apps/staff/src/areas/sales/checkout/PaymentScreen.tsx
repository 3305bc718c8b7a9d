import { useLingui } from '@lingui/react/macro';
import {
  billOf,
  checkoutStep,
  formatMoney,
  holdsMoney,
  priceCart,
  ticketDue,
  type CheckoutStep,
} from '@phone-retail/core';
import { useOnline } from '@/data';
import {
  Banner,
  Chrome,
  Money,
  Pane,
  Screen,
  SplitView,
  Stack,
  Text,
  useAction,
  useLayout,
} from '@/ui';
import { Bill } from '../orders/Bill';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';
import { CollectStep } from './CollectStep';
import { PaidStep } from './PaidStep';
import { useLiveOrder } from './useLiveOrder';
import {
  ApprovalStep,
  PendingStep,
  ReturnedStep,
  SendingStep,
  UnknownStep,
  VoidedStep,
} from './WaitingSteps';

export function PaymentScreen({ onGoodsScanned }: { onGoodsScanned: (code: string) => void }) {
  const { t } = useLingui();
  const { ticket } = useTicket();
  const counter = useCounter();
  const { run } = useAction();
  const isPhone = useLayout() === 'phone';
  const step = checkoutStep(ticket, useOnline());
  useLiveOrder();

  const mayGoBack =
    ['collect', 'approval', 'returned'].includes(step.name) &&
    !holdsMoney(ticket.order?.payments ?? []);
  const payment = (
    <Stack grow gap="none">
      <Display step={step} />
      {step.name === 'paid' ? (
        <PaidStep onGoodsScanned={onGoodsScanned} />
      ) : (
        <Step name={step.name} />
      )}
    </Stack>
  );
  return (
    <Screen
      title={t`Payment`}
      subtitle={ticket.identity?.number}
      scroll={false}
      back={mayGoBack && (() => run(() => counter.backToCart()))}
    >
      <SplitView
        narrow="detail"
        list={<Pane>{!isPhone && <Bill bill={billOf(ticket)} />}</Pane>}
        detail={payment}
      />
    </Screen>
  );
}

const STEPS = {
  collect: CollectStep,
  approval: ApprovalStep,
  returned: ReturnedStep,
  voided: VoidedStep,
  pending: PendingStep,
  unknown: UnknownStep,
  sending: SendingStep,
};

function Step({ name }: { name: keyof typeof STEPS }) {
  const Content = STEPS[name];
  return <Content />;
}

function Display({ step }: { step: CheckoutStep }) {
  const { t } = useLingui();
  const { ticket } = useTicket();
  const { total } = billOf(ticket);
  const due = ticketDue(ticket);
  const taken = formatMoney(total - due);
  const inCart = formatMoney(priceCart(ticket.cart).total);
  // An order that holds money keeps its prices, whatever the list says now.
  const isRepriced =
    step.name === 'collect' && due === total && total !== priceCart(ticket.cart).total;

  function figure() {
    if (step.name !== 'paid')
      return { label: due < total ? t`Still due, after ${taken} paid` : t`Amount due`, fen: due };
    return step.change > 0
      ? { label: t`Change`, fen: step.change }
      : { label: t`Paid`, fen: step.total };
  }
  const shown = figure();
  return (
    <Chrome padding="lg" gap="none">
      <Text variant="secondary" muted align="center">
        {shown.label}
      </Text>
      <Money variant="display" color="accent" align="center" fen={shown.fen} testID="display" />
      {isRepriced && (
        <Banner
          tone="warning"
          message={t`The price list has changed. The cart showed ${inCart}.`}
        />
      )}
    </Chrome>
  );
}
