import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { asText } from './asText';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** In pixels. Columns without one share the rest, in proportion to `flex`. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
}

const shapeOf = <Item,>({ width, flex = 1, align }: Column<Item>): ViewStyle => ({
  ...(width ? { width } : { flex }),
  alignItems: align === 'right' ? 'flex-end' : 'flex-start',
});

export function TableHead<Item>({ columns }: { columns: readonly Column<Item>[] }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={shapeOf(column)}>
          <Text variant="secondary" bold muted>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: readonly Column<Item>[];
  item: Item;
  selected: boolean;
  onPress?: () => void;
}

export function TableRow<Item>({ columns, item, selected, onPress }: TableRowProps<Item>) {
  const styles = useStyles();
  const cells = columns.map((column) => (
    <View key={column.title} role="cell" style={shapeOf(column)}>
      {asText(column.cell(item), { numberOfLines: 2, align: column.align })}
    </View>
  ));
  return onPress ? (
    <Touchable
      role="row"
      aria-current={selected}
      highlighted={selected}
      onPress={onPress}
      style={styles.row}
    >
      {cells}
    </Touchable>
  ) : (
    <View role="row" tabIndex={0} style={styles.row}>
      {cells}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
  },
  head: {
    minHeight: 40,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
