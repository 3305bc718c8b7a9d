import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../feedback/Badge';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { Key } from './Key';

interface TileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  count?: number;
}

export function Tile({ label, icon, onPress, count = 0 }: TileProps) {
  const styles = useStyles();
  return (
    <Key onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={26} />
      <Text variant="secondary" bold align="center">
        {label}
      </Text>
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Key>
  );
}

const TILES_IN_A_ROW = { phone: 3, tablet: 4, desktop: 6 };

export function TileGrid({ columns, children }: PropsWithChildren<{ columns?: number }>) {
  const styles = useStyles();
  const layout = useLayout();
  const width = `${100 / (columns ?? TILES_IN_A_ROW[layout])}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>,
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { flexGrow: 1, minHeight: 88, gap: space.sm, padding: space.sm, borderColor: colors.line },
  count: { position: 'absolute', top: space.sm, right: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
}));
