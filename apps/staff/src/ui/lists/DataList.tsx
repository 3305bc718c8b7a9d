import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { LoadingState } from '../feedback/States';
import { Scroller } from '../layout/Scroller';
import { Divider } from '../layout/Stack';
import { WhileInSight } from '../layout/WhileInSight';
import { useLayout } from '../theme/useLayout';
import { ListRow, type ListRowProps } from './ListRow';
import { TableHead, TableRow, type Column } from './Table';

/** Pixels drawn beyond each edge. A search redraws them all at every key. */
const DRAW_DISTANCE = 120;

/** FlashList lays out every item that it is given, so a catalogue is handed over a part at a time. */
const PART = 200;

export interface DataListProps<Item> {
  /** What a screen reader calls the table. */
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** How an item reads as a row. */
  row: (item: Item) => ListRowProps;
  /** With these, a computer shows a table in place of rows. */
  columns?: readonly Column<Item>[];
  onPress?: (item: Item) => void;
  selectedKey?: string | null;
  onEndReached?: () => void;
  /** The first page, or the next one, is on its way. */
  loading?: boolean;
  /** Shown when there are no items: an EmptyState or an ErrorState. */
  empty: ReactNode;
}

/** A long list, of which only the part in view is drawn. Its parent must not scroll. */
export function DataList<Item>({
  label,
  items,
  keyOf,
  row,
  columns,
  onPress,
  selectedKey,
  onEndReached,
  loading,
  empty,
}: DataListProps<Item>) {
  const table = useLayout() === 'desktop' ? columns : undefined;
  const [most, setMost] = useState(PART);
  const given = useMemo(() => items.slice(0, most), [items, most]);
  const loadMore = loading ? undefined : onEndReached;

  if (items.length === 0) {
    return (
      <Scroller contentContainerStyle={{ flexGrow: 1 }}>
        {loading ? <LoadingState /> : empty}
      </Scroller>
    );
  }

  function renderItem({ item }: { item: Item }) {
    const shared = {
      selected: keyOf(item) === selectedKey,
      onPress: onPress && (() => onPress(item)),
    };
    return (
      <>
        {table ? (
          <TableRow columns={table} item={item} {...shared} />
        ) : (
          <ListRow {...shared} {...row(item)} />
        )}
        <Divider />
      </>
    );
  }

  return (
    <View
      style={{ flex: 1 }}
      {...(table && { role: 'table', 'aria-label': label, 'aria-busy': loading })}
    >
      {table && <TableHead columns={table} />}
      <WhileInSight>
        <FlashList
          data={given}
          keyExtractor={keyOf}
          renderItem={renderItem}
          drawDistance={DRAW_DISTANCE}
          onEndReached={given.length < items.length ? () => setMost(most + PART) : loadMore}
          onEndReachedThreshold={1}
          // Left on, a new first row would arrive out of sight, above the one that was first.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          tabIndex={Platform.OS === 'web' && !table && !onPress ? 0 : undefined}
          ListFooterComponent={loading && !table ? <LoadingState /> : null}
        />
      </WhileInSight>
    </View>
  );
}
