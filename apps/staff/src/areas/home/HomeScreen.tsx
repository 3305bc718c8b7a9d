import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { BackupWarning } from '@/areas/backups';
import { OfflineStartNotice } from '@/areas/sync';
import { useCan, useWorkplace } from '@/data';
import { Button, IconButton, Row, Screen, Stack, useLayout } from '@/ui';
import { FirstSteps } from './FirstSteps';
import { MonthTargets } from './MonthTargets';
import { NeedsYou } from './NeedsYou';
import { RecentOrders } from './RecentOrders';
import { Shortcuts } from './Shortcuts';
import { StoreRanking } from './StoreRanking';
import { TodayDisplay } from './TodayDisplay';
import { Trend } from './Trend';
import { useLiveDay } from './useLiveDay';

export function HomeScreen() {
  const { t } = useLingui();
  const { store, stores, user } = useWorkplace();
  const today = useLiveDay();
  const canSell = useCan('sales.sell');
  const canSeeSales = useCan('sales.view');
  const canCompareStores = useCan('sales.takings') && stores.length > 1;
  const isWide = useLayout() !== 'phone';
  const Columns = isWide ? Row : Stack;

  const search = useCan('stock.view') && (
    <IconButton icon="search" label={t`Search`} onPress={() => router.push('/search')} />
  );
  const sell = canSell && (
    <Button
      variant="primary"
      size="large"
      icon="scan-line"
      label={t`Start a sale`}
      onPress={() => router.navigate('/sell')}
    />
  );
  return (
    <Screen title={store.name} subtitle={user.name} width="wide" actions={search} footer={sell}>
      <Columns gap="lg" align="stretch">
        <Stack gap="lg" grow={isWide}>
          {canSeeSales && <TodayDisplay today={today} />}
          <FirstSteps />
          <BackupWarning />
          <NeedsYou today={today} />
          <Shortcuts />
          {canSeeSales && <MonthTargets today={today} />}
        </Stack>
        {canSeeSales && (
          <Stack gap="lg" grow={isWide}>
            <Trend today={today} />
            {canCompareStores && <StoreRanking today={today} />}
            <RecentOrders />
          </Stack>
        )}
      </Columns>
      <OfflineStartNotice />
    </Screen>
  );
}
