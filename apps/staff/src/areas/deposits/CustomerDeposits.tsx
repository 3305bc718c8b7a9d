import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useDealOn } from '@/areas/deals';
import { useApi, useCan } from '@/data';
import { ListRow, Section } from '@/ui';
import { depositRow, openDeposit } from './deposit-row';

export function CustomerDeposits({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const isOn = useDealOn('deposit');
  const input = useCan('sales.view') && isOn ? { customerId } : null;
  const deposits = useApi(api.listDeposits, input).data?.items ?? [];
  if (deposits.length === 0) return null;
  return (
    <Section title={t`Deposits`}>
      {deposits.map((deposit) => (
        <ListRow
          key={deposit.id}
          {...depositRow(deposit)}
          title={deposit.number}
          onPress={() => openDeposit(deposit)}
        />
      ))}
    </Section>
  );
}
