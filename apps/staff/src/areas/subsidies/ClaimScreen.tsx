import { useLingui } from '@lingui/react/macro';
import { afterStep, api, isAmendable, type SubsidyClaimDetail } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApi, useCan, useDateTime, useNames } from '@/data';
import {
  Banner,
  Chrome,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  sizes,
  Text,
} from '@/ui';
import { ClaimBadge } from './claim-list';
import { CorrectionSheet } from './CorrectionSheet';
import { Evidence } from './Evidence';
import { Steps, useSteps } from './Steps';

export function ClaimScreen() {
  const { t } = useLingui();
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  const query = useApi(api.getSubsidyClaim, { claimId });
  const steps = useSteps(
    query.data ? [query.data] : [],
    (step, claim) => afterStep(claim, step) !== null,
  );
  return (
    <Screen title={t`Subsidy claim`} subtitle={query.data?.schemeName}>
      <Loaded query={query}>
        {(claim) => (
          <>
            <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
              <Text variant="secondary" muted>
                {claim.productName}
              </Text>
              <Row wrap justify="space-between">
                <Money variant="display" color="accent" fen={claim.amount} />
                <ClaimBadge status={claim.status} />
              </Row>
            </Chrome>
            <Advice claim={claim} />
            {claim.batchId !== null && <Steps steps={steps} />}
            <Evidence claim={claim} />
            <Voucher claim={claim} />
            <Sale claim={claim} />
            {claim.batchId === null && <Steps steps={steps} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** What to do next, where the status alone does not say. */
function Advice({ claim: { status, isSold, batchId, note } }: { claim: SubsidyClaimDetail }) {
  const { t } = useLingui();
  if (status === 'held') return <Banner tone="danger" title={t`Why it is held`} message={note} />;
  if (status === 'refused') return <Banner title={t`Why it was refused`} message={note} />;
  if (status === 'to_repay')
    return (
      <Banner tone="danger" message={t`The goods came back. Pay the subsidy back to the office.`} />
    );
  if (status === 'withdrawn' && batchId)
    return (
      <Banner tone="warning" message={t`The goods came back after filing. Tell the office.`} />
    );
  if (status === 'incomplete' && !isSold)
    return <Banner tone="warning" message={t`The rest of the order has not been paid yet.`} />;
  return null;
}

function Voucher({ claim }: { claim: SubsidyClaimDetail }) {
  const { t } = useLingui();
  const [isCorrecting, setCorrecting] = useState(false);
  const files = useCan('subsidies.claim');
  const whole = useApi(api.getSubsidyVoucher, files ? { claimId: claim.id } : null).data;
  return (
    <>
      <Section title={t`The voucher`}>
        <KeyValue label={t`Voucher number`} value={claim.voucherNumber} />
        <KeyValue label={t`Buyer's real name`} value={claim.buyerName} />
        <KeyValue label={t`Buyer's ID number`} value={whole?.idNumber ?? claim.maskedIdNumber} />
        {whole && <KeyValue label={t`Buyer's phone`} value={whole.phone} />}
        {whole && isAmendable(claim.status) && (
          <ListRow
            icon="pencil"
            title={t`Correct the voucher`}
            onPress={() => setCorrecting(true)}
          />
        )}
      </Section>
      {isCorrecting && whole && (
        <CorrectionSheet claimId={claim.id} voucher={whole} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}

function Sale({ claim }: { claim: SubsidyClaimDetail }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const storeName = useNames('stores');
  const files = useCan('subsidies.claim');
  const { amount, computed, received, batchId, batchNumber } = claim;
  return (
    <Section title={t`Goods and price`}>
      <KeyValue label={t`Price after discounts`} value={<Money fen={claim.price} />} />
      {computed !== amount && (
        <KeyValue
          label={t`By the scheme's formula`}
          value={<Money color="danger" fen={computed} />}
        />
      )}
      {received > 0 && (
        <KeyValue label={t`Received from the office`} value={<Money fen={received} />} />
      )}
      {!!claim.imei && <KeyValue label={t`IMEI`} value={claim.imei} />}
      <ListRow
        icon="receipt-text"
        title={claim.orderNumber}
        subtitle={`${dateTime(claim.createdAt)} · ${storeName(claim.storeId)}`}
        onPress={() => router.push(`/orders/${claim.orderId}`)}
      />
      {files && !!batchNumber && (
        <ListRow
          icon="clipboard-list"
          title={batchNumber}
          subtitle={t`Claim batch`}
          onPress={() => router.push(`/subsidies/batches/${batchId}`)}
        />
      )}
    </Section>
  );
}
