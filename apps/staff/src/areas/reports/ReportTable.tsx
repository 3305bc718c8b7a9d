import type { PrintedTable } from '@phone-retail/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import {
  Divider,
  ListRow,
  TableHead,
  TableRow,
  useLayout,
  type Column,
  type ListRowProps,
} from '@/ui';

/** Its cells are plain text, so that the screen and the printer share one description. */
export interface ReportColumn<Item> extends Column<Item> {
  cell: (item: Item) => string;
}

export interface Listing<Item> {
  title: string;
  items: readonly Item[];
  columns: readonly ReportColumn<Item>[];
}

export const figureColumn = <Item,>(
  title: string,
  cell: (item: Item) => string | number,
  flex = 1,
): ReportColumn<Item> => ({ title, flex, align: 'right', cell: (item) => String(cell(item)) });

export const toPrinted = <Item,>({ title, items, columns }: Listing<Item>): PrintedTable => ({
  title,
  columns,
  rows: items.map((item) => columns.map(({ cell }) => cell(item))),
});

export interface ReportTableProps<Item> extends Listing<Item> {
  row: (item: Item) => ListRowProps;
  onPress?: (item: Item) => void;
}

/** For a Section on a page that scrolls: a table on a computer, and rows elsewhere. */
export function ReportTable<Item>({ title, items, columns, row, onPress }: ReportTableProps<Item>) {
  const isTable = useLayout() === 'desktop';
  return (
    <View {...(isTable && { role: 'table', 'aria-label': title })}>
      {isTable && <TableHead columns={columns} />}
      {items.map((item, index) => {
        const open = onPress && (() => onPress(item));
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {isTable ? (
              <TableRow columns={columns} item={item} selected={false} onPress={open} />
            ) : (
              <ListRow {...row(item)} onPress={open} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
