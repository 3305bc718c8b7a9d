import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, LIMITS, presetPeriods, sum } from '@phone-retail/core';
import { useState } from 'react';
import { openReport } from '@/areas/reports';
import { useWorkplace } from '@/data';
import { ListRow, Money, Section, Segmented, Stack } from '@/ui';
import { useHomeApi } from './useHomeApi';

const LEADERS = 5;

export function StoreRanking({ today }: { today: string }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const [preset, setPreset] = useState<'today' | 'thisMonth'>('today');
  const period = presetPeriods(today)[preset];
  const { data, error } = useHomeApi(api.listSales, {
    ...period,
    by: 'store',
    limit: LIMITS.pageSize,
  });
  const rows = data?.items ?? [];
  const shown = rows
    .map((row, index) => ({ ...row, place: index + 1 }))
    .filter(({ id, place }) => place <= LEADERS || id === storeId);

  return (
    <Section title={t`Stores by net sales`}>
      <Stack padding="md">
        <Segmented
          label={t`Period`}
          options={[
            { value: 'today', label: t`Today` },
            { value: 'thisMonth', label: t`This month` },
          ]}
          value={preset}
          onChange={setPreset}
        />
      </Stack>
      {shown.map(({ id, name, place, orders, net }) => (
        <ListRow
          key={id}
          title={`${place}. ${name}`}
          subtitle={t`${orders} orders`}
          trailing={<Money bold fen={net} />}
          onPress={() => openReport({ ...period, storeId: id, by: 'staff' })}
        />
      ))}
      {data ? (
        <ListRow
          chevron
          title={t`All my stores`}
          trailing={formatMoney(sum(rows.map(({ net }) => net)))}
          onPress={() => openReport({ ...period, by: 'store' })}
        />
      ) : (
        <ListRow title={error ? t`The total shows when the connection is back.` : t`Loading…`} />
      )}
    </Section>
  );
}
