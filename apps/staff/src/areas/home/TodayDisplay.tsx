import { useLingui } from '@lingui/react/macro';
import { api, formatMoney } from '@phone-retail/core';
import { openReport } from '@/areas/reports';
import { useWorkplace } from '@/data';
import { Chrome, Money, Row, sizes, space, Stack, Text, Touchable } from '@/ui';
import { useHomeApi } from './useHomeApi';

export function TodayDisplay({ today }: { today: string }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const { data, error } = useHomeApi(api.getTakings, { storeId, day: today });

  return (
    <Chrome style={{ borderRadius: sizes.radius, overflow: 'hidden' }}>
      <Touchable
        onPress={() => openReport({ from: today, to: today, storeId, by: 'product' })}
        style={{ padding: space.lg, gap: space.sm }}
      >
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
      </Touchable>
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
