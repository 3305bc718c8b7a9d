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
): ReportColumn<Item> => ({ title, align: 'right', cell: (item) => String(cell(item)) });

export const toPrinted = <Item,>({ title, items, columns }: Listing<Item>): PrintedTable => ({
  title,
  columns,
  rows: items.map((item) => columns.map(({ cell }) => cell(item))),
});

const [WIDEST_HEADING, WIDEST_CELL] = [10, 30];

/** In digits: a Chinese character is as wide as two. */
const displayWidth = (text: string) => text.replace(/[\u2e80-\uffff]/g, '00').length;

/** Ten columns of a year's sums fit only if each takes its share by what it holds. */
function fitted<Item>(column: ReportColumn<Item>, items: readonly Item[]): Column<Item> {
  const widths = items.map((item) => Math.min(displayWidth(column.cell(item)), WIDEST_CELL));
  return {
    ...column,
    flex: Math.max(Math.min(displayWidth(column.title), WIDEST_HEADING), ...widths),
  };
}

export interface ReportTableProps<Item> extends Listing<Item> {
  row: (item: Item) => ListRowProps;
  onPress?: (item: Item) => void;
}

/** For a Section on a page that scrolls: a table on a computer, and rows elsewhere. */
export function ReportTable<Item>({ title, items, columns, row, onPress }: ReportTableProps<Item>) {
  const isTable = useLayout() === 'desktop';
  const table = isTable ? columns.map((column) => fitted(column, items)) : [];
  return (
    <View {...(isTable && { role: 'table', 'aria-label': title })}>
      {isTable && <TableHead columns={table} />}
      {items.map((item, index) => {
        const open = onPress && (() => onPress(item));
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {isTable ? (
              <TableRow columns={table} item={item} selected={false} onPress={open} />
            ) : (
              <ListRow {...row(item)} onPress={open} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
