import { useLingui } from '@lingui/react/macro';
import { api, LIMITS, type Deposit } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDealOn } from '@/areas/deals';
import { useApi, useCan, useWorkplace } from '@/data';
import { Banner } from '@/ui';

/** The deposits whose goods are in this store, and whose customers do not know it yet. */
export function useArrivals(): Deposit[] {
  const { storeId } = useWorkplace();
  const isOn = useDealOn('deposit');
  const mayLook = useCan('sales.view');
  const input = { storeId, show: 'arrived', limit: LIMITS.pageSize } as const;
  const arrived = useApi(api.listDeposits, isOn && mayLook ? input : null).data?.items ?? [];
  return arrived.filter(({ toldAt }) => !toldAt);
}

/** For the screens on which goods come in. */
export function ArrivalNotice() {
  const { t } = useLingui();
  const count = useArrivals().length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="users"
      message={t`Customers waiting for goods that are now in: ${count}`}
      action={{ label: t`See who`, onPress: () => router.push('/deposits?show=arrived') }}
    />
  );
}
