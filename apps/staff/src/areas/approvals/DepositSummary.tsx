import { useLingui } from '@lingui/react/macro';
import type { DepositRefundRequest } from '@phone-retail/core';
import { Chrome, Money, sizes, Text } from '@/ui';

export function DepositSummary({ request }: { request: DepositRefundRequest }) {
  const { t } = useLingui();
  return (
    <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
      <Text variant="secondary" muted>{t`Refund the deposit`}</Text>
      <Money variant="display" color="accent" fen={request.amount} />
      <Text variant="secondary" muted>
        {request.lines[0]?.name}
      </Text>
    </Chrome>
  );
}
