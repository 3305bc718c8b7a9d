import { useLingui } from '@lingui/react/macro';
import { formatMoney, overLimitBy, type CreditRequest } from '@phone-retail/core';
import { CustomerLink } from '@/areas/customers';
import { Chrome, KeyValue, Money, Section, sizes, Text } from '@/ui';

export function CreditSummary({ request }: { request: CreditRequest }) {
  const { t } = useLingui();
  const { amount, owed, overdue, creditLimit } = request;
  const excess = formatMoney(overLimitBy(request, amount));
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`To go on account`}</Text>
        <Money variant="display" color="accent" fen={amount} />
        <Text variant="secondary" muted>{t`${excess} over the credit limit`}</Text>
      </Chrome>
      <Section>
        <CustomerLink customerId={request.customerId} />
        <KeyValue label={t`Credit limit`} value={<Money fen={creditLimit} />} />
        <KeyValue label={t`Owed so far`} value={<Money fen={owed} />} />
        {overdue > 0 && (
          <KeyValue label={t`Overdue`} value={<Money color="danger" fen={overdue} />} />
        )}
      </Section>
      <Section>
        {request.lines.map(({ name, qty }, index) => (
          <KeyValue key={index} label={name} value={`× ${qty}`} />
        ))}
      </Section>
    </>
  );
}
