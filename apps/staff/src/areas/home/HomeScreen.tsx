import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { OfflineStartNotice } from '@/areas/sync';
import { useCan, useWorkplace } from '@/data';
import { Button, Screen, Tile, TileGrid } from '@/ui';
import { FirstSteps } from './FirstSteps';
import { useMenu } from './menu';
import { RecentOrders } from './RecentOrders';
import { TodayDisplay } from './TodayDisplay';

export function HomeScreen() {
  const { t } = useLingui();
  const { store, user } = useWorkplace();
  const canSell = useCan('sales.sell');
  const canSeeSales = useCan('sales.view');
  const tiles = useMenu().filter((place) => place.group);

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
    <Screen title={store.name} subtitle={user.name} width="wide" footer={sell}>
      {canSeeSales && <TodayDisplay />}
      <FirstSteps />
      <TileGrid>
        {tiles.map(({ href, label, icon, badge }) => (
          <Tile
            key={href}
            label={label}
            icon={icon}
            count={badge}
            onPress={() => router.navigate(href)}
          />
        ))}
      </TileGrid>
      {canSeeSales && <RecentOrders />}
      <OfflineStartNotice />
    </Screen>
  );
}
