import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, pendingPayment } from '@phone-retail/core';
import { ApproveByPin } from '@/areas/approvals';
import { CancelAttempt, PendingNotice } from '@/areas/payments';
import { useApi, useOnline } from '@/data';
import { Button, EmptyState, Pane, toast, useAction } from '@/ui';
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
  const attempt = pendingPayment(useTicket().ticket.order?.payments ?? []);
  if (!attempt) return null;
  const keys = (
    <>
      <CancelAttempt attempt={attempt} />
      <ServeNext />
    </>
  );
  return (
    <Pane footer={keys}>
      <PendingNotice attempt={attempt} />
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
