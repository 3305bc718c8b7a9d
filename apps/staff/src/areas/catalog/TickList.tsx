import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { CheckboxRow, Divider, Stack, WhileInSight } from '@/ui';
import type { Ticks } from './useTicks';

interface TickListProps<Item> {
  items: readonly Item[];
  ticks: Ticks;
  row: (item: Item) => { label: string; hint: string };
  onEndReached?: () => void;
}

/** A long list of checkboxes, under one that ticks them all. Its parent must not scroll. */
export function TickList<Item extends { id: string }>({
  items,
  ticks,
  row,
  onEndReached,
}: TickListProps<Item>) {
  const { t } = useLingui();
  return (
    <Stack grow gap="none">
      <Stack background="sunken">
        <CheckboxRow
          label={t`Select all`}
          value={items.every(({ id }) => ticks.has(id))}
          onChange={ticks.setAll}
        />
      </Stack>
      <WhileInSight>
        <FlashList
          data={items}
          extraData={ticks}
          keyExtractor={({ id }) => id}
          onEndReached={onEndReached}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Stack gap="none" background="surface">
              <CheckboxRow
                {...row(item)}
                value={ticks.has(item.id)}
                onChange={() => ticks.toggle(item.id)}
              />
              <Divider />
            </Stack>
          )}
        />
      </WhileInSight>
    </Stack>
  );
}
