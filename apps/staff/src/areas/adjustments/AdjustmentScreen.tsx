import { useLingui } from '@lingui/react/macro';
import { api, type Adjustment } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { PendingKeys, PickedList, RequestNotice } from '@/areas/picking';
import { ADJUSTMENT_NAMES, command, useApi, useCan, useDateTime, useNames } from '@/data';
import { Button, KeyValue, Loaded, Money, Screen, Section, useAction } from '@/ui';
import { AdjustmentBadge } from './AdjustmentBadge';

export function AdjustmentScreen() {
  const { t } = useLingui();
  const { adjustmentId } = useLocalSearchParams<{ adjustmentId: string }>();
  const query = useApi(api.getAdjustment, { adjustmentId }, { fresh: true });
  const { number, status, approvalId } = query.data ?? {};
  const asks = useCan('stock.count');
  const isInvolved = useCan('stock.approve') || asks;
  const approval = useApi(api.getApproval, approvalId && isInvolved ? { approvalId } : null).data;
  const { busy, run } = useAction();
  const isWaiting = status === 'awaiting_approval';

  return (
    <Screen
      title={t`Adjustment note`}
      subtitle={number}
      footer={isWaiting && approval && <PendingKeys id={approval.id} type="adjustment" />}
    >
      <Loaded query={query}>
        {(adjustment) => (
          <>
            <RequestNotice
              request={approval}
              waiting={t`Stock changes once this is approved.`}
              rejected={t`The adjustment was rejected`}
            />
            <PickedList title={t(ADJUSTMENT_NAMES[adjustment.kind])} items={adjustment.lines} />
            <Particulars adjustment={adjustment} approverId={approval?.approverId} />
            {isWaiting && asks && (
              <Button
                label={t`Withdraw the adjustment`}
                loading={busy}
                onPress={() => run(() => command(api.cancelAdjustment, { adjustmentId }))}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface ParticularsProps {
  adjustment: Adjustment;
  approverId: string | null | undefined;
}

function Particulars({ adjustment, approverId }: ParticularsProps) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  const { status, requestedBy, storeId, createdAt, value, note } = adjustment;
  return (
    <Section>
      <KeyValue label={t`Status`} value={<AdjustmentBadge status={status} />} />
      <KeyValue label={t`Asked by`} value={`${nameOf(requestedBy)} · ${storeName(storeId)}`} />
      <KeyValue label={t`Time`} value={dateTime(createdAt)} />
      {approverId && <KeyValue label={t`Decided by`} value={nameOf(approverId)} />}
      {value !== undefined && <KeyValue label={t`At cost`} value={<Money fen={value} />} />}
      {!!note && <KeyValue label={t`Note`} value={note} />}
    </Section>
  );
}
