import { useLingui } from '@lingui/react/macro';
import {
  api,
  creditCovers,
  formatMoney,
  overLimitBy,
  type Approval,
  type Fen,
  type TradeAccount,
} from '@phone-retail/core';
import { PendingKeys, RequestNotice } from '@/areas/picking';
import { command, useCan } from '@/data';
import { Banner, Button, KeyValue, Money, Section, useAction } from '@/ui';

/** An amount of an order that is about to go on an account. */
interface CreditProps {
  account: TradeAccount;
  approval: Approval | null;
  amount: Fen;
}

function useStanding({ account, approval, amount }: CreditProps) {
  const approves = useCan('credit.approve');
  const request =
    approval?.detail.type === 'credit' && creditCovers(approval.detail, account, amount)
      ? approval
      : undefined;
  const excess = overLimitBy(account, amount);
  const isCleared = excess === 0 || request?.status === 'approved';
  return { request, excess, isCleared, isAllowed: isCleared || approves };
}

export function CreditFacts(props: CreditProps) {
  const { t } = useLingui();
  const { owed, overdue, creditLimit, termDays } = props.account;
  const { request, excess, isCleared } = useStanding(props);
  const over = formatMoney(excess);
  return (
    <>
      {!isCleared && (
        <RequestNotice
          request={request}
          waiting={t`Waiting for approval to go ${over} over the limit.`}
          rejected={t`Going over the limit was refused`}
        />
      )}
      {!isCleared && !request && <Banner tone="warning" message={t`${over} over the limit.`} />}
      {excess > 0 && isCleared && (
        <Banner tone="success" message={t`Going over the limit is approved.`} />
      )}
      <Section>
        <KeyValue
          label={owed < 0 ? t`Their advance` : t`Owed so far`}
          value={<Money fen={Math.abs(owed)} />}
        />
        {overdue > 0 && (
          <KeyValue label={t`Overdue`} value={<Money color="danger" fen={overdue} />} />
        )}
        <KeyValue label={t`Credit limit`} value={<Money fen={creditLimit} />} />
        <KeyValue label={t`Time to pay`} value={t`${termDays} days`} />
      </Section>
    </>
  );
}

interface CreditKeyProps extends CreditProps {
  orderId: string;
  label: string;
  onPut: () => Promise<unknown>;
}

/** Puts the amount on account, or first gets the approval that this takes. */
export function CreditKey({ orderId, label, onPut, ...credit }: CreditKeyProps) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  const { request, isAllowed } = useStanding(credit);
  if (!isAllowed && request?.status === 'pending')
    return <PendingKeys id={request.id} type="credit" />;

  const ask = () => command(api.requestCredit, { orderId, amount: credit.amount });
  return (
    <Button
      variant="primary"
      size="large"
      icon={isAllowed ? 'check' : 'stamp'}
      label={isAllowed ? label : t`Ask to go over the limit`}
      loading={busy}
      onPress={() => run(isAllowed ? onPut : ask)}
    />
  );
}
