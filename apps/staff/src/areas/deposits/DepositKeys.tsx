import { useLingui } from '@lingui/react/macro';
import { api, pendingPayment, sum, type Approval, type DepositDetail } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ApproveByPin } from '@/areas/approvals';
import { CancelAttempt } from '@/areas/payments';
import { PayByHand } from '@/areas/returns';
import { command, useCan, useWorkplace } from '@/data';
import { Button, FormSheet, KeyValue, Money, Row, useAction, useAppForm } from '@/ui';

interface DepositKeysProps {
  deposit: DepositDetail;
  /** The latest request for its refund. */
  request: Approval | undefined;
}

export function DepositKeys({ deposit, request }: DepositKeysProps) {
  const { t } = useLingui();
  const { id: depositId, storeId, customerId, productId, status, place } = deposit;
  const { busy, run } = useAction();
  const [isRefunding, setRefunding] = useState(false);
  const approves = useCan('refunds.approve');
  const isHere = useWorkplace().storeId === storeId;

  /** The till takes it up as a parked order, and asks for the IMEI. */
  async function sell() {
    const lines = [{ productId, qty: 1 }];
    const order = await command(api.createOrder, { storeId, customerId, lines, draft: true });
    router.navigate(`/sell?orderId=${order.id}`);
  }

  const attempt = pendingPayment(deposit.payments);
  if (attempt) return <CancelAttempt attempt={attempt} />;
  if (status === 'refunding') {
    const refused = deposit.payouts.filter((payout) => payout.status === 'failed');
    return (
      <>
        {refused.length > 0 && (
          <PayByHand
            amount={sum(refused.map(({ amount }) => amount))}
            onSubmit={(how) => command(api.payDepositBackByHand, { ...how, depositId })}
          />
        )}
        <Button
          variant="primary"
          label={t`Retry the refund`}
          loading={busy}
          disabled={refused.length === 0}
          onPress={() => run(() => command(api.retryDepositRefund, { depositId }))}
        />
      </>
    );
  }
  if (request?.status === 'pending' && !approves)
    return <ApproveByPin approvalId={request.id} type="deposit_refund" />;

  return (
    <Row>
      <Button grow icon="undo-2" label={t`Refund the deposit`} onPress={() => setRefunding(true)} />
      {isHere && place !== null && (
        <Button
          grow
          variant="primary"
          icon="shopping-cart"
          label={t`Sell it to them`}
          loading={busy}
          onPress={() => run(sell)}
        />
      )}
      {isRefunding && <RefundSheet deposit={deposit} onClose={() => setRefunding(false)} />}
    </Row>
  );
}

function RefundSheet({ deposit, onClose }: { deposit: DepositDetail; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.refundDeposit.input,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      command(api.refundDeposit, { depositId: deposit.id, reason }).then(onClose),
  });
  const submitLabel = useCan('refunds.approve') ? t`Pay it back` : t`Ask for approval`;
  return (
    <FormSheet
      form={form}
      title={t`Refund the deposit`}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <KeyValue flush label={t`Back the way it came`} value={<Money bold fen={deposit.held} />} />
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
