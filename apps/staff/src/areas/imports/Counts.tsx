import { useLingui } from '@lingui/react/macro';
import type { ImportCounts } from '@phone-retail/core';
import { KeyValue, Money, Row, Section, Stack, Text } from '@/ui';

/** What becomes of the rows, and the totals to hold against the old system's. */
export function Counts({ counts }: { counts: ImportCounts }) {
  const { t } = useLingui();
  const figures = [
    { label: t`New rows`, rows: counts.created },
    { label: t`Changed rows`, rows: counts.updated },
    { label: t`Unchanged rows`, rows: counts.unchanged },
    ...(counts.refused > 0 ? [{ label: t`Wrong rows`, rows: counts.refused, isBad: true }] : []),
  ];
  return (
    <Section>
      <Row padding="lg">
        {figures.map(({ label, rows, ...look }) => (
          <Stack key={label} grow gap="none" align="center">
            <Text variant="title" color={'isBad' in look ? 'danger' : 'text'}>
              {rows}
            </Text>
            <Text variant="secondary" muted>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      {counts.qty > 0 && <KeyValue label={t`Pieces into stock`} value={String(counts.qty)} />}
      {counts.qty > 0 && counts.totalCost !== undefined && (
        <KeyValue label={t`Their cost`} value={<Money fen={counts.totalCost} />} />
      )}
    </Section>
  );
}
