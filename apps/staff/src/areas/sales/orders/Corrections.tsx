import { useLingui } from '@lingui/react/macro';
import { api, type Correction } from '@phone-retail/core';
import { router } from 'expo-router';
import { useCustomerName } from '@/areas/customers';
import { useApi, useCan, useDateTime, useNames } from '@/data';
import { ListRow, Section } from '@/ui';

/** What has been put right in a paid order, and the way to correct more. */
export function Corrections({ orderId }: { orderId: string }) {
  const { t } = useLingui();
  const mayCorrect = useCan('sales.correct');
  const corrections = useApi(api.listCorrections, { orderId }).data?.items ?? [];
  if (corrections.length === 0 && !mayCorrect) return null;

  return (
    <Section title={t`Corrections`}>
      {corrections.map((correction) => (
        <CorrectionRow key={correction.id} correction={correction} />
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

function CorrectionRow({
  correction: { kind, before, after, reason, correctedBy, at },
}: {
  correction: Correction;
}) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const isCustomer = kind === 'customer';
  const customers = [
    useCustomerName(isCustomer ? before : null),
    useCustomerName(isCustomer ? after : null),
  ];
  const none = kind === 'payment' ? t`Cash` : '—';
  const title = (isCustomer ? customers : [before, after])
    .map((value) => value || none)
    .join(' → ');
  return (
    <ListRow title={title} subtitle={`${reason} · ${nameOf(correctedBy)} · ${dateTime(at)}`} />
  );
}
