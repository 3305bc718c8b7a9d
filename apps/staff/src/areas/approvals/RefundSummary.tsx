import { useLingui } from '@lingui/react/macro';
import type { RefundRequest } from '@phone-retail/core';
import { Badge, Chrome, ListRow, Money, Section, sizes, Text } from '@/ui';

export function RefundSummary({ request }: { request: Omit<RefundRequest, 'type'> }) {
  const { t } = useLingui();
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`Refund`}</Text>
        <Money variant="display" color="accent" fen={request.amount} />
        {!!request.reason && (
          <Text variant="secondary" muted>
            {request.reason}
          </Text>
        )}
      </Chrome>
      <Section>
        {request.lines.length === 0 && <ListRow title={t`Part payment given back`} />}
        {request.lines.map(({ name, qty, imei, faulty, amount }, index) => (
          <ListRow
            key={index}
            title={`${name} × ${qty}`}
            subtitle={imei ?? undefined}
            trailing={
              <>
                <Money bold fen={amount} />
                {faulty && <Badge tone="danger" label={t`Faulty goods`} />}
              </>
            }
          />
        ))}
      </Section>
    </>
  );
}
