import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type Approval } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useDateTime, useNames } from '@/data';
import { EmptyState, PagedList, Pane, Screen, Segmented, SplitView, useLayout } from '@/ui';
import { ApprovalBadge } from './ApprovalBadge';
import { ApprovalDetail } from './ApprovalDetail';

export function ApprovalsScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const [status, setStatus] = useState<'pending' | undefined>('pending');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const pages = useApiPages(api.listApprovals, { status });
  const close = () => setChosenId(null);

  function titleOf({ requesterId, detail }: Approval) {
    const name = nameOf(requesterId);
    switch (detail.type) {
      case 'discount': {
        const amount = formatMoney(detail.discount);
        return t`${name} asks for ${amount} off`;
      }
      case 'refund': {
        const amount = formatMoney(detail.amount);
        return detail.replacement
          ? t`${name} asks for an exchange`
          : t`${name} asks to refund ${amount}`;
      }
      case 'transfer':
        return t`${name} asks for a transfer`;
      case 'transfer_loss':
        return t`${name} asks to write off goods in transit`;
      case 'stocktake':
        return t`${name} has submitted a stocktake`;
      case 'adjustment':
        return t`${name} asks for a stock adjustment`;
    }
  }
  const filters = [
    { value: 'pending' as const, label: t`Waiting` },
    { value: undefined, label: t`All` },
  ];
  return (
    <Screen title={t`Approvals`} scroll={false} back={isPhone && chosenId ? close : undefined}>
      <SplitView
        list={
          <Pane
            scroll={false}
            header={
              <Segmented label={t`Status`} options={filters} value={status} onChange={setStatus} />
            }
          >
            <PagedList
              label={t`Approvals`}
              pages={pages}
              selectedKey={chosenId}
              row={(approval) => ({
                title: titleOf(approval),
                subtitle: `${dateTime(approval.at).slice(5)} · ${approval.detail.lines[0]?.name ?? ''}`,
                trailing: <ApprovalBadge status={approval.status} />,
              })}
              onPress={({ id }) => setChosenId(id)}
              empty={
                <EmptyState
                  icon="stamp"
                  title={t`No requests`}
                  message={t`Whatever needs a manager appears here at once.`}
                />
              }
            />
          </Pane>
        }
        detail={
          chosenId && <ApprovalDetail key={chosenId} approvalId={chosenId} onDecided={close} />
        }
        placeholder={
          pages.items.length > 0 && <EmptyState icon="stamp" title={t`Choose a request`} />
        }
      />
    </Screen>
  );
}
