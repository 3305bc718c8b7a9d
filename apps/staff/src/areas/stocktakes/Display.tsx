import { useLingui } from '@lingui/react/macro';
import type { Stocktake, StocktakeTotals } from '@phone-retail/core';
import type { PropsWithChildren } from 'react';
import { useRecord, useStock } from '@/data';
import { Chrome, IconButton, Money, Row, sizes, Stack, Text } from '@/ui';
import { signed } from './labels';
import type { Counting } from './useCounting';
import { useLine } from './useLine';

const PANEL = { borderRadius: sizes.radius, flexGrow: 1, flexShrink: 1 };

/** The figures above the lists: the last count, where there is one, and the totals. */
export function Display({ totals, children }: PropsWithChildren<{ totals?: StocktakeTotals }>) {
  if (!totals && !children) return null;
  return (
    <Row align="stretch">
      {children}
      {totals && <Totals totals={totals} />}
    </Row>
  );
}

function Figure({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Stack gap="none">
      <Text variant="secondary" muted>
        {label}
      </Text>
      {children}
    </Stack>
  );
}

export function Totals({ totals: { surplus, shortage, value } }: { totals: StocktakeTotals }) {
  const { t } = useLingui();
  return (
    <Chrome padding="md" justify="center" style={PANEL}>
      <Row wrap gap="xl">
        <Figure label={t`Pieces short`}>
          <Text variant="title" testID="shortage">
            {signed(0 - shortage)}
          </Text>
        </Figure>
        <Figure label={t`Pieces over`}>
          <Text variant="title">{signed(surplus)}</Text>
        </Figure>
        {value !== undefined && (
          <Figure label={t`Gain or loss`}>
            <Money variant="title" color="accent" fen={value} />
          </Figure>
        )}
      </Row>
    </Chrome>
  );
}

interface LastCountProps {
  stocktake: Stocktake;
  counting: Counting;
  /** Left out where another sheet is open already. */
  onOpen?: (productId: string) => void;
}

/** Answers each scan at once, from what the device itself knows. */
export function LastCount({ stocktake, counting, onOpen }: LastCountProps) {
  const { t } = useLingui();
  const last = counting.entries.findLast(({ undone }) => !undone);
  const product = useRecord('products', last?.productId);
  const line = useLine(stocktake, product?.id ?? null);
  const stock = useStock();
  if (!last) return null;

  const expected = line?.expected ?? stock.qtyHere(product?.id ?? '');
  return (
    <Chrome padding="md" justify="center" style={PANEL} role="status">
      <Row gap="xs">
        <Stack grow gap="none">
          <Text bold numberOfLines={1}>
            {product?.name ?? last.code}
          </Text>
          {product ? (
            <Row wrap align="baseline">
              <Text variant="secondary" muted>{t`Counted here`}</Text>
              <Text variant="figure" color="accent" testID="counted-here">
                {counting.countedHere(product.id)}
              </Text>
              <Text variant="secondary" muted>{t`Book ${expected}`}</Text>
            </Row>
          ) : (
            <Text
              variant="secondary"
              muted
            >{t`Not on this store's books. It has been noted.`}</Text>
          )}
        </Stack>
        {onOpen && product && !product.serialTracked && (
          <IconButton
            icon="keyboard"
            label={t`Type a quantity`}
            onPress={() => onOpen(product.id)}
          />
        )}
        <IconButton
          icon="undo-2"
          label={t`Undo the last count`}
          onPress={() => counting.undo(last)}
        />
      </Row>
    </Chrome>
  );
}
