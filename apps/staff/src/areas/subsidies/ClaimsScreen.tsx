import { useLingui } from '@lingui/react/macro';
import { api, ClaimStatus, isRunning, sum } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApi, useApiPages, useCan, useToday } from '@/data';
import {
  Banner,
  Button,
  Chips,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  type Option,
} from '@/ui';
import { openClaim, useClaimList } from './claim-list';
import { useClaimBadges } from './names';

const openSchemes = () => router.push('/subsidies/schemes');

/** Each status with the number of claims that wait in it. */
function useFilters(): Option<ClaimStatus | undefined>[] {
  const { t } = useLingui();
  const badges = useClaimBadges();
  const tallies = useApi(api.tallySubsidyClaims, {}).data?.items ?? [];
  const filters = ClaimStatus.options.map((value) => {
    const count = sum(tallies.filter(({ status }) => status === value).map(({ claims }) => claims));
    return { value, label: count > 0 ? `${badges[value].label} ${count}` : badges[value].label };
  });
  return [{ value: undefined, label: t`All` }, ...filters];
}

export function ClaimsScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ClaimStatus | undefined>(undefined);
  const input = { q: useDeferredValue(query), status };
  const pages = useApiPages(api.listSubsidyClaims, input);
  const configures = useCan('deals.configure');
  const today = useToday();
  const schemes = useApi(api.listSubsidySchemes, {}).data?.items;
  const isIdle = schemes?.every((scheme) => !isRunning(scheme, today));

  const actions = (
    <>
      <ExportButton list="listSubsidyClaims" input={input} />
      {configures && (
        <IconButton icon="settings" label={t`Subsidy schemes`} onPress={openSchemes} />
      )}
    </>
  );
  const header = (
    <>
      {isIdle && (
        <Banner
          tone="warning"
          message={t`No subsidy scheme is running today. The owner sets their dates.`}
          action={configures ? { label: t`Set up a scheme`, onPress: openSchemes } : undefined}
        />
      )}
      <SearchField
        label={t`Search claims`}
        placeholder={t`Order number, IMEI or voucher number`}
        maxLength={64}
        value={query}
        onChange={setQuery}
      />
      <Chips label={t`Status`} options={useFilters()} value={status} onChange={setStatus} />
    </>
  );
  const footer = useCan('subsidies.claim') && (
    <Button
      variant="primary"
      icon="clipboard-list"
      label={t`Claim batches`}
      onPress={() => router.push('/subsidies/batches')}
    />
  );
  return (
    <Screen
      title={t`Subsidy claims`}
      scroll={false}
      actions={actions}
      header={header}
      footer={footer}
    >
      <PagedList
        label={t`Subsidy claims`}
        pages={pages}
        {...useClaimList()}
        onPress={openClaim}
        empty={
          <EmptyState
            icon="percent"
            title={t`No claims found`}
            message={t`Choose Government subsidy when taking payment, and its claim appears here.`}
          />
        }
      />
    </Screen>
  );
}
