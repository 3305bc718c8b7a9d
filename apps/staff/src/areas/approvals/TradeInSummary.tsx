import { useLingui } from '@lingui/react/macro';
import { formatMoney, type TradeInRequest } from '@phone-retail/core';
import { router } from 'expo-router';
import { Chrome, KeyValue, ListRow, Money, Section, sizes, Text } from '@/ui';

export function TradeInSummary({ request, refId }: { request: TradeInRequest; refId: string }) {
  const { t } = useLingui();
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`Buying price`}</Text>
        <Money variant="display" color="accent" fen={request.amount} />
        <Text>{request.lines[0]?.name}</Text>
      </Chrome>
      <Section>
        <KeyValue label={t`Resale price`} value={formatMoney(request.resalePrice)} />
        <ListRow
          icon="image"
          title={t`Photos and seller`}
          onPress={() => router.push(`/trade-ins/${refId}`)}
        />
      </Section>
    </>
  );
}
