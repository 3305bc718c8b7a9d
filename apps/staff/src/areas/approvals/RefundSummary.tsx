import { useLingui } from '@lingui/react/macro';
import type { Fen, RefundRequest } from '@phone-retail/core';
import { Badge, Chrome, KeyValue, ListRow, Money, Section, sizes, Text } from '@/ui';
import { PricedLines } from './PricedLines';

function useDifferenceName(fen: Fen): string {
  const { t } = useLingui();
  if (fen === 0) return t`Nothing to pay`;
  return fen > 0 ? t`The customer pays` : t`The customer gets back`;
}

/** What an exchange leaves to settle. Above zero, the customer pays it. */
export function Difference({ fen }: { fen: Fen }) {
  return (
    <KeyValue
      flush
      bold
      label={useDifferenceName(fen)}
      value={<Money variant="title" fen={Math.abs(fen)} />}
    />
  );
}

export function RefundSummary({ request }: { request: Omit<RefundRequest, 'type'> }) {
  const { t } = useLingui();
  const { replacement, lines, reason } = request;
  const difference = (replacement?.total ?? 0) - request.amount;
  const differenceName = useDifferenceName(difference);
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>
          {replacement ? `${t`Exchange`} · ${differenceName}` : t`Refund`}
        </Text>
        <Money variant="display" color="accent" fen={Math.abs(difference)} />
        {!!reason && (
          <Text variant="secondary" muted>
            {reason}
          </Text>
        )}
      </Chrome>
      <Section title={replacement ? t`Coming back` : undefined}>
        {lines.length === 0 && <ListRow title={t`Part payment given back`} />}
        {lines.map(({ name, qty, imei, faulty, amount }, index) => (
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
      {replacement && (
        <Section title={t`Taken instead`}>
          <PricedLines lines={replacement.lines} />
        </Section>
      )}
    </>
  );
}
