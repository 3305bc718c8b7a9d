import { router } from 'expo-router';
import { Tile, TileGrid } from '@/ui';
import { useMenu } from './menu';

/** The day's work. Everything else is in the side bar, or under More. */
const DAILY = [
  '/sell',
  '/stock',
  '/prices',
  '/customers',
  '/coupons',
  '/reports',
  '/stocktakes',
  '/tasks',
];

export function Shortcuts() {
  const menu = useMenu();
  const places = DAILY.flatMap((href) => menu.filter((place) => place.href === href));
  return (
    <TileGrid columns={4}>
      {places.map(({ href, label, icon, badge }) => (
        <Tile
          key={href}
          label={label}
          icon={icon}
          count={badge}
          onPress={() => router.navigate(href)}
        />
      ))}
    </TileGrid>
  );
}
