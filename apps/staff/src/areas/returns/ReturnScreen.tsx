import { useLingui } from '@lingui/react/macro';
import {
  amountFor,
  amountPaid,
  api,
  EMPTY_CART,
  formatMoney,
  lacksUnit,
  mayGrant,
  priceExchange,
  reduceCart,
  toOrderRequest,
  returnable,
  splitPayments,
  sum,
  type Order,
  type Refund,
} from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useReducer, useState } from 'react';
import { Difference } from '@/areas/approvals';
import { command, describeProblem, newId, useApi, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  Chips,
  Loaded,
  Pane,
  Screen,
  Section,
  Segmented,
  TextField,
  useAction,
} from '@/ui';
import { NewGoods } from './NewGoods';
import { ReturnLineCard, type Choice } from './ReturnLineCard';

const NOTHING: Choice = { qty: 0, faulty: 0 };

export function ReturnScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = useApi(api.getOrder, { orderId });
  const refunds = useApi(api.listRefunds, { orderId, limit: 200 });
  return (
    <Screen title={t`Return or exchange`} subtitle={order.data?.number} scroll={false}>
      <Loaded query={order}>
        {(sale) => (
          <Loaded query={refunds}>
            {({ items }) => <ReturnForm order={sale} earlier={items} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

function ReturnForm({ order, earlier }: { order: Order; earlier: readonly Refund[] }) {
  const { t } = useLingui();
  const { role, storeId } = useWorkplace();
  // Made once, so that sending again after a lost reply refunds nothing twice.
  const [id] = useState(newId);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const [isExchange, setExchange] = useState(false);
  const [cart, dispatch] = useReducer(reduceCart, EMPTY_CART);
  const [reason, setReason] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);

  const isSale = order.paidAt !== null;
  const others = earlier.filter((refund) => refund.id !== id);
  const lines = (isSale ? order.lines : []).map((line) => {
    const left = returnable(line, others);
    const choice = choices[line.id] ?? NOTHING;
    return { line, left, choice: choice.qty <= left.qty ? choice : NOTHING };
  });
  const back = lines
    .filter(({ choice }) => choice.qty > 0)
    .map(({ line, choice: { qty }, left }) => ({ sold: line, qty, amount: amountFor(qty, left) }));
  const amount = formatMoney(
    isSale ? sum(back.map((piece) => piece.amount)) : amountPaid(order.payments),
  );
  const exchange = isExchange ? priceExchange(back, cart.lines) : null;
  // A subsidy goes back with its phone, so it pays nothing toward the new goods.
  const returning = back.map(({ sold }) => ({ orderLineId: sold.id }));
  const paidByOthers =
    back.length > 0 ? amountPaid(splitPayments(order.payments, returning).forThese) : 0;
  const actsAtOnce = mayGrant(role, exchange);

  async function submit() {
    const returned = lines
      .flatMap(({ line, choice }) => [
        { orderLineId: line.id, qty: choice.qty - choice.faulty },
        { orderLineId: line.id, qty: choice.faulty, faulty: true },
      ])
      .filter(({ qty }) => qty > 0);
    if (isSale && returned.length === 0) return setRefusal(t`Choose what is coming back.`);
    if (isExchange && cart.lines.length === 0)
      return setRefusal(t`Scan what the customer takes instead.`);
    if (isExchange && cart.lines.some(lacksUnit))
      return setRefusal(describeProblem('unit_required'));
    if (!reason.trim()) return setRefusal(t`Give a reason.`);
    const exchangeFor = isExchange ? toOrderRequest(cart).lines : undefined;
    await command(api.createRefund, {
      id,
      orderId: order.id,
      lines: returned,
      reason,
      exchangeFor,
    });
    router.replace(`/refunds/${id}`);
  }

  const usualReasons = [t`Faulty`, t`Changed their mind`, t`Rung up wrongly`].map((label) => ({
    value: label,
    label,
  }));
  const refundLabel = actsAtOnce ? t`Refund ${amount}` : t`Ask to refund ${amount}`;
  const exchangeLabel = actsAtOnce ? t`Make the exchange` : t`Ask for the exchange`;
  const kinds = [
    { value: false, label: t`Refund` },
    { value: true, label: t`Exchange` },
  ];
  // The new goods come off this store's shelf, and the exchange is booked where the sale was.
  const header = isSale && order.storeId === storeId && (
    <Segmented
      label={t`Return or exchange`}
      options={kinds}
      value={isExchange}
      onChange={setExchange}
    />
  );
  const footer = (
    <>
      {exchange && cart.lines.length > 0 && <Difference fen={exchange.difference + paidByOthers} />}
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button
        variant="primary"
        size="large"
        label={exchange ? exchangeLabel : refundLabel}
        loading={busy}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Pane header={header} footer={footer}>
      {!isSale && (
        <Banner
          tone="warning"
          message={t`The order is voided, and the ${amount} paid toward it goes back.`}
        />
      )}
      {lines.map(({ line, left, choice }) => (
        <ReturnLineCard
          key={line.id}
          line={line}
          soldAt={order.paidAt ?? order.createdAt}
          left={left.qty}
          choice={choice}
          onChange={(chosen) => {
            setRefusal(null);
            setChoices({ ...choices, [line.id]: chosen });
          }}
        />
      ))}
      {isExchange && (
        <NewGoods
          storeId={storeId}
          cart={cart}
          returning={back.map(({ sold }) => sold.productId)}
          dispatch={dispatch}
        />
      )}
      <Section padded>
        <TextField label={t`Reason`} maxLength={200} value={reason} onChange={setReason} />
        <Chips
          label={t`Usual reasons`}
          options={usualReasons}
          value={reason}
          onChange={setReason}
        />
      </Section>
    </Pane>
  );
}
