import { useLingui } from '@lingui/react/macro';
import { api, type Order } from '@phone-retail/core';
import { useApi } from '@/data';
import { Banner, ListRow, Section } from '@/ui';
import { openClaim, useClaimList } from './claim-list';

function useClaimsOf({ id: orderId, payments }: Order) {
  const isSubsidised = payments.some(({ method }) => method === 'subsidy');
  return useApi(api.listSubsidyClaims, isSubsidised ? { orderId } : null).data?.items ?? [];
}

export function OrderSubsidies({ order }: { order: Order }) {
  const { t } = useLingui();
  const { row } = useClaimList();
  const claims = useClaimsOf(order);
  if (claims.length === 0) return null;
  return (
    <Section title={t`Subsidy claims`}>
      {claims.map((claim) => (
        <ListRow key={claim.id} {...row(claim)} onPress={() => openClaim(claim)} />
      ))}
    </Section>
  );
}

/** The box and the screen can be photographed only while the customer is still at the counter. */
export function EvidenceReminder({ order }: { order: Order }) {
  const { t } = useLingui();
  const claim = useClaimsOf(order).find(({ status }) => status === 'incomplete');
  if (!claim) return null;
  return (
    <Banner
      tone="warning"
      icon="camera"
      message={t`The subsidy needs evidence before the customer leaves.`}
      action={{ label: t`Add evidence`, onPress: () => openClaim(claim) }}
    />
  );
}
