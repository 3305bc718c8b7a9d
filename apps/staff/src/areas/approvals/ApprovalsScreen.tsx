import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useDateTime } from '@/data';
import { EmptyState, PagedList, Pane, Screen, Segmented, SplitView, useLayout } from '@/ui';
import { ApprovalBadge } from './ApprovalBadge';
import { ApprovalDetail } from './ApprovalDetail';
import { useRequestTitle } from './useRequestTitle';

export function ApprovalsScreen() {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const titleOf = useRequestTitle();
  const dateTime = useDateTime();
  const [status, setStatus] = useState<'pending' | undefined>('pending');
  const { approvalId: chosenId } = useLocalSearchParams<{ approvalId?: string }>();
  const pages = useApiPages(api.listApprovals, { status });
  const close = () => router.setParams({ approvalId: undefined });

  const filters = [
    { value: 'pending' as const, label: t`Waiting` },
    { value: undefined, label: t`All` },
  ];
  return (
    <Screen
      title={t`Approvals`}
      scroll={false}
      back={isPhone && chosenId ? close : undefined}
      actions={<ExportButton list="listApprovals" input={{ status }} />}
    >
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
              onPress={({ id }) => router.setParams({ approvalId: id })}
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
