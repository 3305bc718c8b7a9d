import { useLingui } from '@lingui/react/macro';
import {
  api,
  can,
  DECIDED_WITH,
  discountViolations,
  type Approval,
  type Decision,
  type DiscountRequest,
} from '@phone-retail/core';
import { useState } from 'react';
import { deadlineFor } from './deadline';
import { command, describeProblem, useApi, useDateTime, useNames, useWorkplace } from '@/data';
import {
  Badge,
  Banner,
  Button,
  Chrome,
  KeyValue,
  Loaded,
  Money,
  Pane,
  Row,
  Section,
  sizes,
  Text,
  TextField,
  toast,
  useAction,
} from '@/ui';
import { ApprovalBadge } from './ApprovalBadge';
import { DepositSummary } from './DepositSummary';
import { CreditSummary } from './CreditSummary';
import { PricedLines } from './PricedLines';
import { RefundSummary } from './RefundSummary';
import { StockSummary } from './StockSummary';
import { TradeInSummary } from './TradeInSummary';

interface ApprovalDetailProps {
  approvalId: string;
  onDecided: () => void;
}

export function ApprovalDetail({ approvalId, onDecided }: ApprovalDetailProps) {
  const query = useApi(api.getApproval, { approvalId });
  const { role } = useWorkplace();
  return (
    <Loaded query={query}>
      {(approval) => (
        <Pane
          footer={
            can(role, DECIDED_WITH[approval.type]) &&
            approval.status === 'pending' && (
              <DecisionKeys approval={approval} onDecided={onDecided} />
            )
          }
        >
          <Summary approval={approval} />
          <Particulars approval={approval} />
        </Pane>
      )}
    </Loaded>
  );
}

function Summary({ approval: { detail, refId } }: { approval: Approval }) {
  if (detail.type === 'discount') return <Discount request={detail} />;
  if (detail.type === 'credit') return <CreditSummary request={detail} />;
  if (detail.type === 'refund') return <RefundSummary request={detail} />;
  if (detail.type === 'deposit_refund') return <DepositSummary request={detail} />;
  if (detail.type === 'trade_in') return <TradeInSummary request={detail} refId={refId} />;
  return <StockSummary request={detail} refId={refId} />;
}

function Discount({ request }: { request: DiscountRequest }) {
  const { t } = useLingui();
  const percent = request.need.basisPoints / 100;
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`Discount asked`}</Text>
        <Money variant="display" color="accent" fen={request.discount} />
        <Row wrap>
          <Text variant="secondary" muted>{t`Deepest cut ${percent}%`}</Text>
          {request.need.belowFloor && <Badge tone="danger" label={t`Below the floor price`} />}
        </Row>
      </Chrome>
      <Section>
        <PricedLines lines={request.lines} />
        <KeyValue bold label={t`Total`} value={<Money bold fen={request.total} />} />
        {request.margin !== undefined && (
          <KeyValue
            label={t`Margin`}
            value={<Money color={request.margin < 0 ? 'danger' : 'text'} fen={request.margin} />}
          />
        )}
      </Section>
    </>
  );
}

function Particulars({ approval }: { approval: Approval }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const { detail } = approval;
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  return (
    <Section>
      <KeyValue label={t`Status`} value={<ApprovalBadge status={approval.status} />} />
      <KeyValue
        label={t`Asked by`}
        value={`${nameOf(approval.requesterId)} · ${storeName(approval.storeId)}`}
      />
      <KeyValue label={t`Time`} value={dateTime(approval.at)} />
      <KeyValue
        label={t`Document number`}
        value={detail.type === 'refund' ? detail.orderNumber : detail.number}
      />
      {detail.type !== 'refund' && !!detail.note && (
        <KeyValue label={t`Note`} value={detail.note} />
      )}
      {approval.approverId && (
        <KeyValue label={t`Decided by`} value={nameOf(approval.approverId)} />
      )}
      {!!approval.note && <KeyValue label={t`Reply`} value={approval.note} />}
    </Section>
  );
}

export function DecisionKeys({
  approval,
  onDecided,
}: {
  approval: Approval;
  onDecided: () => void;
}) {
  const { t } = useLingui();
  const { role } = useWorkplace();
  const [note, setNote] = useState('');
  const { busy, run } = useAction();
  const { detail } = approval;
  const priced = detail.type === 'refund' ? detail.replacement : detail;
  const isBeyondMe =
    priced !== null && 'need' in priced && discountViolations(priced.need, role).length > 0;

  const decide = (status: Decision['status']) => () =>
    run(async () => {
      await command(
        api.decideApproval,
        { approvalId: approval.id, status, note },
        deadlineFor(detail.type),
      );
      toast.success(status === 'approved' ? t`Approved` : t`Rejected`);
      onDecided();
    });
  return (
    <>
      {isBeyondMe && <Banner tone="warning" message={describeProblem('beyond_own_limit')} />}
      <TextField
        hideLabel
        label={t`Reply`}
        placeholder={t`Reply (optional)`}
        maxLength={200}
        value={note}
        onChange={setNote}
      />
      <Row>
        <Button grow size="large" label={t`Reject`} disabled={busy} onPress={decide('rejected')} />
        <Button
          grow
          size="large"
          variant="primary"
          label={t`Approve`}
          disabled={isBeyondMe}
          loading={busy}
          onPress={decide('approved')}
        />
      </Row>
    </>
  );
}
