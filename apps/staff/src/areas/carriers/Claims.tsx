import { useLingui } from '@lingui/react/macro';
import {
  api,
  CarrierClaimStatus,
  formatMoney,
  LIMITS,
  type CarrierClaim,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { uploadChosenFile } from '@/areas/imports';
import { useApiPages, useCan, useDateTime, useWorkplace } from '@/data';
import {
  Badge,
  Button,
  Chips,
  EmptyState,
  Money,
  PagedList,
  Pane,
  Row,
  SearchField,
  useAction,
  type Column,
} from '@/ui';
import { AcceptanceSheet, ClaimSheet } from './ClaimSheets';
import { useClaimStatuses, useEntryNames } from './names';

/** What the carrier should pay, against what its statements say. */
export function Claims({ carrierId }: { carrierId: string }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<CarrierClaimStatus | undefined>(undefined);
  const pages = useApiPages(api.listCarrierClaims, {
    carrierId,
    status,
    q: useDeferredValue(query),
  });
  const [opened, setOpened] = useState<CarrierClaim | null>(null);
  const [accepting, setAccepting] = useState<CarrierClaim[] | null>(null);
  const mayImport = useCan('data.import');
  const { busy, run } = useAction();
  const statuses = useClaimStatuses();
  const kindNames = useEntryNames();
  const dateTime = useDateTime();

  async function upload() {
    const draft = await uploadChosenFile('carrier_statement', storeId, carrierId);
    if (draft) router.push(`/imports/${draft.id}`);
  }
  const differing = status && status !== 'matched' ? pages.items.slice(0, LIMITS.lines) : [];
  const count = differing.length;
  const filters = [
    { value: undefined, label: t`All` },
    ...CarrierClaimStatus.options.map((value) => ({ value, label: statuses[value].label })),
  ];
  const badgeOf = (claim: CarrierClaim) => <Badge {...statuses[claim.status]} />;
  const nameOf = ({ kind, name }: CarrierClaim) =>
    kind === 'subsidy' ? `${kindNames.subsidy} ${name}` : name || kindNames.commission;
  const columns: Column<CarrierClaim>[] = [
    { title: t`Time`, width: 120, cell: ({ at }) => dateTime(at).slice(0, 10) },
    { title: t`Mobile number`, width: 140, cell: ({ mobile }) => mobile ?? '—' },
    { title: t`Service's name`, cell: nameOf },
    {
      title: t`It should pay`,
      width: 120,
      align: 'right',
      cell: ({ expected }) => <Money fen={expected} />,
    },
    {
      title: t`It has stated`,
      width: 120,
      align: 'right',
      cell: ({ stated }) => <Money fen={stated} />,
    },
    { title: t`Status`, width: 110, cell: badgeOf },
  ];
  function rowOf(claim: CarrierClaim) {
    const [expected, stated] = [claim.expected, claim.stated].map(formatMoney);
    return {
      title: [claim.mobile, nameOf(claim)].filter(Boolean).join(' '),
      subtitle: t`Expected ${expected} · stated ${stated}`,
      trailing: badgeOf(claim),
    };
  }

  const header = (
    <>
      <SearchField
        label={t`Mobile number or order number`}
        maxLength={40}
        value={query}
        onChange={setQuery}
      />
      <Chips label={t`Status`} options={filters} value={status} onChange={setStatus} />
    </>
  );
  const footer = (mayImport || count > 0) && (
    <Row>
      {count > 0 && (
        <Button grow label={t`Accept these ${count}`} onPress={() => setAccepting(differing)} />
      )}
      {mayImport && (
        <Button
          grow
          variant="primary"
          icon="upload"
          label={t`Import a statement`}
          loading={busy}
          onPress={() => run(upload)}
        />
      )}
    </Row>
  );
  return (
    <Pane scroll={false} header={header} footer={footer}>
      <PagedList
        label={t`Matching`}
        pages={pages}
        columns={columns}
        row={rowOf}
        onPress={setOpened}
        empty={
          <EmptyState
            icon="list-checks"
            title={t`No such business`}
            message={t`Services sold at the till will be listed here.`}
          />
        }
      />
      {opened && (
        <ClaimSheet
          carrierId={carrierId}
          claim={opened}
          title={nameOf(opened)}
          onAccept={() => setAccepting([opened])}
          onClose={() => setOpened(null)}
        />
      )}
      {accepting && (
        <AcceptanceSheet
          carrierId={carrierId}
          claims={accepting}
          onClose={() => setAccepting(null)}
        />
      )}
    </Pane>
  );
}
