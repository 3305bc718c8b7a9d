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
    const amount = formatMoney(detail.type === 'discount' ? detail.discount : detail.amount);
    return detail.type === 'discount'
      ? t`${name} asks for ${amount} off`
      : t`${name} asks to refund ${amount}`;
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
                  message={t`Discounts and refunds that need a manager appear here at once.`}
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
