import { useLingui } from '@lingui/react/macro';
import {
  amountFor,
  amountPaid,
  api,
  formatMoney,
  returnable,
  sum,
  type Order,
  type Refund,
} from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { command, newId, useApi, useCan } from '@/data';
import { Banner, Button, Chips, Loaded, Pane, Screen, Section, TextField, useAction } from '@/ui';
import { ReturnLineCard, type Choice } from './ReturnLineCard';

const NOTHING: Choice = { qty: 0, faulty: 0 };

export function ReturnScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = useApi(api.getOrder, { orderId });
  const refunds = useApi(api.listRefunds, { orderId, limit: 200 });
  return (
    <Screen title={t`Take goods back`} subtitle={order.data?.number} scroll={false}>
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
  const actsAtOnce = useCan('refunds.approve');
  // Made once, so that sending again after a lost reply refunds nothing twice.
  const [id] = useState(newId);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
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
  const amount = formatMoney(
    isSale
      ? sum(lines.map(({ choice, left }) => amountFor(choice.qty, left)))
      : amountPaid(order.payments),
  );

  async function submit() {
    const returned = lines
      .flatMap(({ line, choice }) => [
        { orderLineId: line.id, qty: choice.qty - choice.faulty },
        { orderLineId: line.id, qty: choice.faulty, faulty: true },
      ])
      .filter(({ qty }) => qty > 0);
    if (isSale && returned.length === 0) return setRefusal(t`Choose what is coming back.`);
    if (!reason.trim()) return setRefusal(t`Give a reason.`);
    await command(api.createRefund, { id, orderId: order.id, lines: returned, reason });
    router.replace(`/refunds/${id}`);
  }

  const usualReasons = [t`Faulty`, t`Changed their mind`, t`Rung up wrongly`].map((label) => ({
    value: label,
    label,
  }));
  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button
        variant="primary"
        size="large"
        label={actsAtOnce ? t`Refund ${amount}` : t`Ask to refund ${amount}`}
        loading={busy}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Pane footer={footer}>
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
