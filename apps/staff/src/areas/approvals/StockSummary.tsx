import { useLingui } from '@lingui/react/macro';
import type { StockRequest } from '@phone-retail/core';
import { router } from 'expo-router';
import { ADJUSTMENT_NAMES } from '@/data';
import { KeyValue, ListRow, Money, Section, Text } from '@/ui';

const PLACES: Record<StockRequest['type'], string> = {
  transfer: '/transfers',
  transfer_loss: '/transfers',
  stocktake: '/stocktakes',
  adjustment: '/adjustments',
};

export function StockSummary({ request, refId }: { request: StockRequest; refId: string }) {
  const { t } = useLingui();
  const signed = (qty: number) => (qty > 0 && request.type !== 'transfer' ? `+${qty}` : qty);
  return (
    <Section title={request.kind && t(ADJUSTMENT_NAMES[request.kind])}>
      {request.lines.map(({ name, qty, codes }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={codes.join(' ') || undefined}
          trailing={
            <Text bold color={qty < 0 ? 'danger' : 'text'}>
              {signed(qty)}
            </Text>
          }
        />
      ))}
      {request.value !== undefined && (
        <KeyValue bold label={t`At cost`} value={<Money bold fen={request.value} />} />
      )}
      <ListRow
        icon="clipboard-list"
        title={t`Open the whole document`}
        onPress={() => router.push(`${PLACES[request.type]}/${refId}`)}
      />
    </Section>
  );
}
