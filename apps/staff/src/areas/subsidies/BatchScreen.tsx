import { useLingui } from '@lingui/react/macro';
import {
  api,
  RETURNED_STATUSES,
  SUBSIDY_LIMITS,
  type ClaimStatus,
  type ClaimStep,
  type SubsidyBatch,
  type SubsidyClaim,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PATIENTLY, saveDownload, saveList } from '@/areas/imports';
import { till, useApi, useCan, useDateTime, useNames } from '@/data';
import {
  Button,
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
  toast,
  useAction,
} from '@/ui';
import { BatchBadge } from './BatchesScreen';
import { openClaim, useClaimList } from './claim-list';
import { useStepNames } from './names';
import { Steps, StepSheet, useSteps, type ChosenStep } from './Steps';

const { claimsPerArchive, claimsPerBatch } = SUBSIDY_LIMITS;

/** The claims that a step on the whole batch covers. Refused and returned ones are dealt with singly. */
const FOR_ALL: Record<ClaimStep, ClaimStatus[]> = {
  hold: ['submitted'],
  resubmit: ['held'],
  unfile: ['submitted', 'held'],
  pay: ['submitted'],
  undo: ['paid'],
  refuse: [],
  repay: [],
};

export function BatchScreen() {
  const { t } = useLingui();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useApi(api.getSubsidyBatch, { batchId });
  const claimsQuery = useApi(api.listSubsidyClaims, { batchId, limit: claimsPerBatch });
  const claims = claimsQuery.data?.items ?? [];
  const { row } = useClaimList();
  const stepNames = useStepNames();
  const [paying, setPaying] = useState<ChosenStep | null>(null);
  const steps = useSteps(claims, (step, { status }) => FOR_ALL[step].includes(status));
  const payment = steps.find(({ step }) => step === 'pay');

  return (
    <Screen
      title={t`Claim batch`}
      subtitle={query.data?.number}
      footer={
        payment && (
          <Button
            variant="primary"
            icon="banknote"
            label={stepNames.pay}
            onPress={() => setPaying(payment)}
          />
        )
      }
    >
      <Loaded query={query}>{(batch) => <Summary batch={batch} />}</Loaded>
      <Loaded query={claimsQuery}>
        {() => (
          <>
            <Files batchId={batchId} claims={claims} />
            <Steps steps={steps.filter((step) => step !== payment)} />
            <Section title={t`Subsidy claims`}>
              {claims.map((claim) => (
                <ListRow key={claim.id} {...row(claim)} onPress={() => openClaim(claim)} />
              ))}
            </Section>
          </>
        )}
      </Loaded>
      {paying && <StepSheet {...paying} onClose={() => setPaying(null)} />}
    </Screen>
  );
}

function Summary({ batch }: { batch: SubsidyBatch }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const storeName = useNames('stores');
  const count = batch.claims;
  return (
    <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
      <Text variant="secondary" muted>{t`Still awaited`}</Text>
      <Row wrap justify="space-between">
        <Money variant="display" color="accent" testID="awaited" fen={batch.awaited} />
        <BatchBadge batch={batch} />
      </Row>
      <KeyValue flush label={t`Claims: ${count}`} value={<Money fen={batch.amount} />} />
      <KeyValue flush label={t`Received from the office`} value={<Money fen={batch.received} />} />
      <Text variant="secondary" muted>
        {[batch.schemeName, storeName(batch.storeId), dateTime(batch.createdAt)].join(' · ')}
      </Text>
    </Chrome>
  );
}

/** What is uploaded to the office's own platform. Photos come in parts, which a phone can hold. */
function Files({ batchId, claims }: { batchId: string; claims: readonly SubsidyClaim[] }) {
  const { t } = useLingui();
  const { run } = useAction();
  const exports = useCan('data.export');
  const ids = claims
    .filter(({ status }) => !RETURNED_STATUSES.includes(status))
    .map(({ id }) => id);
  if (ids.length === 0) return null;

  const save = (file: () => Promise<void>) =>
    run(() => file().then(() => toast.success(t`Exported`)));
  const photosOf = (claimIds: string[]) =>
    till.account.call(api.exportSubsidyPhotos, { claimIds }, PATIENTLY).then(saveDownload);
  const parts = Array.from({ length: Math.ceil(ids.length / claimsPerArchive) }, (_, part) =>
    ids.slice(part * claimsPerArchive, (part + 1) * claimsPerArchive),
  );
  return (
    <Section title={t`For the office`}>
      {exports && (
        <ListRow
          icon="download"
          title={t`The list of claims, in Excel`}
          onPress={() => save(() => saveList('listFiledClaims', { batchId }))}
        />
      )}
      {parts.map((claimIds, index) => (
        <ListRow
          key={index}
          icon="image"
          title={t`The photos, as a zip`}
          subtitle={parts.length > 1 ? `${index + 1} / ${parts.length}` : undefined}
          onPress={() => save(() => photosOf(claimIds))}
        />
      ))}
    </Section>
  );
}
