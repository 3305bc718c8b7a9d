import { useLingui } from '@lingui/react/macro';
import { AdjustmentKind, api, type Adjustment, type AdjustmentStatus } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { describeGoods } from '@/areas/picking';
import { ADJUSTMENT_NAMES, useApiPages, useDateTime, useNames, useWorkplace } from '@/data';
import { Button, Chips, EmptyState, ListRow, PagedList, Screen, Sheet, type Column } from '@/ui';
import { AdjustmentBadge } from './AdjustmentBadge';
import { ADJUSTMENT_HINTS } from './hints';

export function AdjustmentsScreen() {
  const { t } = useLingui();
  const { storeId, store } = useWorkplace();
  const [status, setStatus] = useState<AdjustmentStatus | undefined>(undefined);
  const [isChoosing, setChoosing] = useState(false);
  const pages = useApiPages(api.listAdjustments, { storeId, status });
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const kindOf = ({ kind }: Adjustment) => t(ADJUSTMENT_NAMES[kind]);
  const filters: { value: typeof status; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'awaiting_approval', label: t`Awaiting approval` },
    { value: 'posted', label: t`Stock adjusted` },
  ];
  const columns: Column<Adjustment>[] = [
    { title: t`Time`, width: 170, cell: ({ createdAt }) => dateTime(createdAt) },
    { title: t`Document number`, width: 140, cell: ({ number }) => number },
    { title: t`Kind of adjustment`, width: 130, cell: kindOf },
    { title: t`Goods`, cell: ({ lines }) => describeGoods(lines) },
    { title: t`Asked by`, width: 110, cell: ({ requestedBy }) => nameOf(requestedBy) },
    { title: t`Status`, width: 120, cell: (each) => <AdjustmentBadge status={each.status} /> },
  ];

  return (
    <Screen
      title={t`Adjustments`}
      subtitle={store.name}
      scroll={false}
      actions={<ExportButton list="listAdjustments" input={{ storeId, status }} />}
      header={<Chips label={t`Status`} options={filters} value={status} onChange={setStatus} />}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`New adjustment`}
          onPress={() => setChoosing(true)}
        />
      }
    >
      <PagedList
        label={t`Adjustments`}
        pages={pages}
        columns={columns}
        row={(adjustment) => ({
          title: describeGoods(adjustment.lines),
          subtitle: `${kindOf(adjustment)} · ${dateTime(adjustment.createdAt).slice(5)}`,
          trailing: <AdjustmentBadge status={adjustment.status} />,
        })}
        onPress={({ id }) => router.push(`/adjustments/${id}`)}
        empty={
          <EmptyState
            icon="wrench"
            title={t`No adjustments`}
            message={t`Book damage, loss, own use and finds here, and settle faulty goods.`}
          />
        }
      />
      <Sheet
        open={isChoosing}
        title={t`Kind of adjustment`}
        padded={false}
        onClose={() => setChoosing(false)}
      >
        {AdjustmentKind.options.map((kind) => (
          <ListRow
            key={kind}
            title={t(ADJUSTMENT_NAMES[kind])}
            subtitle={t(ADJUSTMENT_HINTS[kind])}
            onPress={() => {
              setChoosing(false);
              router.push(`/adjustments/new?kind=${kind}`);
            }}
          />
        ))}
      </Sheet>
    </Screen>
  );
}
