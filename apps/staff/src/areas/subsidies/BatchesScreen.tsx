import { useLingui } from '@lingui/react/macro';
import {
  api,
  formatMoney,
  sum,
  type ClaimStatus,
  type ClaimTally,
  type SubsidyBatch,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { ExportButton } from '@/areas/imports';
import { command, useApi, useApiPages, useDateTime, useNames } from '@/data';
import {
  Badge,
  Button,
  Chrome,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  PagedSection,
  Screen,
  Section,
  sizes,
  Text,
  useAction,
} from '@/ui';
import { useClaimBadges } from './names';

const open = ({ id }: SubsidyBatch) => router.push(`/subsidies/batches/${id}`);

const OWED: ClaimStatus[] = ['incomplete', 'ready', 'submitted', 'held'];

export function BatchesScreen() {
  const { t } = useLingui();
  const tallies = useApi(api.tallySubsidyClaims, {});
  const pages = useApiPages(api.listSubsidyBatches, {});
  const dateTime = useDateTime();
  const storeName = useNames('stores');
  return (
    <Screen
      title={t`Claim batches`}
      actions={<ExportButton list="listSubsidyBatches" input={{}} />}
    >
      <Loaded query={tallies}>
        {({ items }) => (
          <>
            <Advanced tallies={items} />
            <ReadyToFile tallies={items.filter(({ status }) => status === 'ready')} />
          </>
        )}
      </Loaded>
      <PagedSection title={t`Filed`} pages={pages} empty={t`Nothing has been filed yet.`}>
        {(batch) => (
          <ListRow
            title={`${batch.number} · ${storeName(batch.storeId)}`}
            subtitle={`${dateTime(batch.createdAt).slice(0, 10)} · ${batch.schemeName}`}
            trailing={
              <>
                <Money bold fen={batch.amount} />
                <BatchBadge batch={batch} />
              </>
            }
            onPress={() => open(batch)}
          />
        )}
      </PagedSection>
    </Screen>
  );
}

export function BatchBadge({ batch: { held, awaited } }: { batch: SubsidyBatch }) {
  const { t } = useLingui();
  const badges = useClaimBadges();
  if (held > 0) return <Badge {...badges.held} />;
  return awaited > 0 ? (
    <Badge {...badges.submitted} />
  ) : (
    <Badge tone="success" label={t`Batch settled`} />
  );
}

function Advanced({ tallies }: { tallies: readonly ClaimTally[] }) {
  const { t } = useLingui();
  const badges = useClaimBadges();
  const amountIn = (statuses: ClaimStatus[]) =>
    sum(tallies.filter(({ status }) => statuses.includes(status)).map(({ amount }) => amount));
  return (
    <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
      <Text variant="secondary" muted>{t`Advanced and not yet back`}</Text>
      <Money variant="display" color="accent" testID="advanced" fen={amountIn(OWED)} />
      {[...OWED, 'to_repay' as const]
        .filter((status) => amountIn([status]) > 0)
        .map((status) => (
          <KeyValue
            key={status}
            flush
            label={badges[status].label}
            value={<Money fen={amountIn([status])} />}
          />
        ))}
    </Chrome>
  );
}

function ReadyToFile({ tallies }: { tallies: readonly ClaimTally[] }) {
  const { t } = useLingui();
  const schemes = useApi(api.listSubsidySchemes, {}).data?.items;
  const storeName = useNames('stores');
  const { busy, run } = useAction();
  const file = ({ storeId, schemeId }: ClaimTally) =>
    run(() => command(api.fileSubsidyBatch, { storeId, schemeId }).then(open));

  return (
    <Section title={t`Ready to file`}>
      {tallies.length === 0 && (
        <ListRow title={t`A claim is ready once its evidence is complete.`} />
      )}
      {tallies.map((tally) => {
        const { storeId, schemeId, claims: count } = tally;
        const schemeName = schemes?.find(({ id }) => id === schemeId)?.name ?? '';
        return (
          <ListRow
            key={storeId + schemeId}
            title={`${storeName(storeId)} · ${formatMoney(tally.amount)}`}
            subtitle={`${t`Claims: ${count}`} · ${schemeName}`}
            action={<Button label={t`Make a batch`} disabled={busy} onPress={() => file(tally)} />}
          />
        );
      })}
    </Section>
  );
}
