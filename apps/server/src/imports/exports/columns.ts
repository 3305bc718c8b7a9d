import type { Api, ExportedList, Fen, ReplyOf } from '@phone-retail/core';
import type { CellValue, SheetColumn } from '../files';
import type { Names } from './names';

/** Undefined is a field that the list withheld from this caller. Its column is left out. */
type Read<Row, Value> = (row: Row, names: Names) => Value | null | undefined;

export interface Column<Row> extends SheetColumn {
  read: Read<Row, CellValue>;
}

export interface ListSheet<Item> {
  title: string;
  rowsOf(item: Item): readonly unknown[];
  columns: readonly Column<never>[];
}

export type ItemOf<List extends ExportedList> = ReplyOf<Api[List]>['items'][number];

/** The first sheet names the file. */
export type ListSheets = {
  [List in ExportedList]: [ListSheet<ItemOf<List>>, ...ListSheet<ItemOf<List>>[]];
};

/** A row for each item. */
export const sheet = <Item>(title: string, columns: NoInfer<Column<Item>[]>): ListSheet<Item> => ({
  title,
  columns,
  rowsOf: (item) => [item],
});

/** A row for each line of each document. */
export const lineSheet = <Item extends { lines: readonly object[] }>(
  title: string,
  columns: NoInfer<Column<Item['lines'][number] & { of: Item }>[]>,
): ListSheet<Item> => ({
  title,
  columns,
  rowsOf: (item) => item.lines.map((line) => ({ ...line, of: item })),
});

const column =
  <Value>(
    format: SheetColumn['format'],
    usualWidth: number,
    toCell: (value: Value, names: Names) => CellValue,
  ) =>
  <Row>(heading: string, read: Read<Row, Value>, width = usualWidth): Column<Row> => ({
    heading,
    format,
    width,
    read(row, names) {
      const value = read(row, names);
      return value == null ? (value as null | undefined) : toCell(value, names);
    },
  });

export const WIDE = 36;

export const text = column<string>('text', 18, String);
export const number = column<number>('number', 10, Number);
export const money = column<Fen>('money', 13, (fen) => fen / 100);
export const time = column<string>('time', 18, (instant, names) => names.localTime(instant));
export const yesOrNo = column<boolean>('text', 10, (value) => (value ? '是' : '否'));
export const store = column<string>('text', 18, (id, names) => names.store(id));
export const person = column<string>('text', 12, (id, names) => names.person(id));

/** The columns by which a file of stock can be imported again. */
export const product = <Row extends { productId?: string | null | undefined }>(): Column<Row>[] => [
  text('商品编码', ({ productId }, names) => names.product(productId)?.sku ?? null),
  text('商品名称', ({ productId }, names) => names.product(productId)?.name ?? null, WIDE),
];
