import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, MINUTE } from '@phone-retail/core';
import { useEffect } from 'react';
import { useApi, useWorkplace } from '@/data';
import { Chrome, Money, Row, sizes, Stack, Text } from '@/ui';

export function TodayDisplay() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const { data, error, refetch } = useApi(api.getTakings, { storeId });

  // Midnight changes the figure with no sale to announce it.
  useEffect(() => {
    const timer = setInterval(() => void refetch(), 5 * MINUTE);
    return () => clearInterval(timer);
  }, [refetch]);

  return (
    <Chrome padding="lg" gap="sm" style={{ borderRadius: sizes.radius }}>
      <Text variant="secondary" muted>
        {data?.wholeStore === false ? t`My sales today` : t`Sales today`}
      </Text>
      {data ? (
        <Money fen={data.total} variant="display" color="accent" />
      ) : (
        <Text variant="display" muted>
          —
        </Text>
      )}
      {data ? (
        <Row gap="xl" wrap>
          <Figure label={t`Orders paid`} value={String(data.orders)} />
          {data.refunded > 0 && <Figure label={t`Refunds`} value={formatMoney(data.refunded)} />}
          <Figure label={t`Yesterday`} value={formatMoney(data.dayBefore.total)} />
        </Row>
      ) : (
        error && (
          <Text variant="secondary" muted>{t`The total shows when the connection is back.`}</Text>
        )
      )}
    </Chrome>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none">
      <Text variant="label" muted>
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Stack>
  );
}
