import { useLingui } from '@lingui/react/macro';
import { api, type Correction } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApi, useCan, useDateTime, useNames } from '@/data';
import { ListRow, Section } from '@/ui';

/** What has been put right in a paid order, and the way to correct more. */
export function Corrections({ orderId }: { orderId: string }) {
  const { t } = useLingui();
  const mayCorrect = useCan('sales.correct');
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const corrections = useApi(api.listCorrections, { orderId }).data?.items ?? [];
  if (corrections.length === 0 && !mayCorrect) return null;

  const describe = ({ kind, before, after }: Correction) =>
    [before, after].map((value) => value || (kind === 'payment' ? t`Cash` : '—')).join(' → ');
  return (
    <Section title={t`Corrections`}>
      {corrections.map((correction) => (
        <ListRow
          key={correction.id}
          title={describe(correction)}
          subtitle={`${correction.reason} · ${nameOf(correction.correctedBy)} · ${dateTime(correction.at)}`}
        />
      ))}
      {mayCorrect && (
        <ListRow
          icon="pencil"
          title={t`Correct the order`}
          onPress={() => router.push(`/correct/${orderId}`)}
        />
      )}
    </Section>
  );
}
