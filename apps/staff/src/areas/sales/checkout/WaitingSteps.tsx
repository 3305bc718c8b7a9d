import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, pendingPayment } from '@phone-retail/core';
import { ApproveByPin } from '@/areas/approvals';
import { command, useApi, useOnline } from '@/data';
import { Button, confirm, EmptyState, Pane, toast, useAction } from '@/ui';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';

/** Leaves the order as it is on the server, to be taken up again from Resume. */
export function ServeNext() {
  const { t } = useLingui();
  const { dispatch } = useTicket();
  function leave() {
    toast.info(t`Find this order again under Resume.`);
    void dispatch({ type: 'finished' });
  }
  return <Button label={t`Serve the next customer`} onPress={leave} />;
}

export function ApprovalStep() {
  const { t } = useLingui();
  const approvalId = useTicket().ticket.order?.approvalId ?? '';
  const online = useOnline();

  const keys = (
    <>
      <ServeNext />
      <ApproveByPin approvalId={approvalId} type="discount" />
    </>
  );
  return (
    <Pane footer={keys}>
      <EmptyState
        icon="stamp"
        tone="warning"
        title={t`Awaiting approval`}
        message={
          online
            ? t`The manager has the request. This goes on by itself once it is decided.`
            : t`Approval needs a connection. Lower the discount, or park the order.`
        }
      />
    </Pane>
  );
}

/** The order is a draft again: its discount was rejected, or someone has parked it. */
export function ReturnedStep() {
  const { t } = useLingui();
  const approvalId = useTicket().ticket.order?.approvalId;
  const approval = useApi(api.getApproval, approvalId ? { approvalId } : null).data;
  const counter = useCounter();
  const { run } = useAction();
  return (
    <Pane
      footer={
        <Button
          variant="primary"
          size="large"
          label={t`Back to the cart`}
          onPress={() => run(() => counter.backToCart())}
        />
      }
    >
      {approval?.status === 'rejected' ? (
        <EmptyState
          icon="circle-x"
          tone="danger"
          title={t`The discount was rejected`}
          message={approval.note || undefined}
        />
      ) : (
        <EmptyState icon="pause" title={t`This order is a draft again`} />
      )}
    </Pane>
  );
}

export function VoidedStep() {
  const { t } = useLingui();
  const { dispatch } = useTicket();
  return (
    <Pane
      footer={
        <Button
          variant="primary"
          size="large"
          label={t`Next sale`}
          onPress={() => void dispatch({ type: 'finished' })}
        />
      }
    >
      <EmptyState icon="ban" title={t`This order has been voided`} />
    </Pane>
  );
}

export function PendingStep() {
  const { t } = useLingui();
  const attempt = pendingPayment(useTicket().ticket.order?.payments ?? []);
  const online = useOnline();
  const { busy, run } = useAction();

  async function cancel() {
    const question = {
      title: t`Cancel this payment?`,
      message: t`If the customer has just paid, the sale completes instead.`,
      confirmLabel: t`Cancel the payment`,
      cancelLabel: t`Keep waiting`,
    };
    if (attempt && (await confirm(question)))
      await command(api.cancelPayment, { paymentId: attempt.id }, { deadlineMs: 30_000 });
  }

  const waitingFor =
    attempt?.method === 'card'
      ? t`Take the card on the terminal`
      : t`Waiting for the customer's password`;
  const keys = (
    <>
      {!attempt?.cancelling && (
        <Button label={t`Cancel and pay another way`} loading={busy} onPress={() => run(cancel)} />
      )}
      <ServeNext />
    </>
  );
  return (
    <Pane footer={keys}>
      <EmptyState
        icon="clock"
        tone="warning"
        title={attempt?.cancelling ? t`Cancelling the payment` : waitingFor}
        message={
          online
            ? t`Do not hand over the goods or charge again. The result shows here by itself.`
            : t`The result shows when the connection is back. Do not take cash for this order.`
        }
      />
    </Pane>
  );
}

export function UnknownStep() {
  const { t } = useLingui();
  return (
    <Pane footer={<ServeNext />}>
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t`The payment may have gone through`}
        message={t`The result shows when the connection is back. Do not take cash for this order.`}
      />
    </Pane>
  );
}

export function SendingStep() {
  const { t } = useLingui();
  const amount = formatMoney(useTicket().ticket.started?.amount ?? 0);
  return (
    <Pane footer={<ServeNext />}>
      <EmptyState
        icon="cloud-upload"
        tone="warning"
        title={t`${amount} is saved on this device`}
        message={t`Keep the money, and do not take it again. The order goes on when the connection is back.`}
      />
    </Pane>
  );
}
