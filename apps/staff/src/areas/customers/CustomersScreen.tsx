import { useLingui } from '@lingui/react/macro';
import { api, LIMITS, type Audience, type Customer } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ExportButton } from '@/areas/imports';
import { CacheAgeNotice } from '@/areas/sync';
import { useApiPages, useCan, useDateTime, useOnline } from '@/data';
import {
  Button,
  DataList,
  EmptyState,
  Icon,
  IconButton,
  PagedList,
  Row,
  Screen,
  type Column,
} from '@/ui';
import { CustomerSearchField, useCustomerRow, useNumberText } from './CustomerPicker';
import { CustomerSheet } from './CustomerSheet';
import { useSourceNames } from './names';
import { TaggingSheet } from './TaggingSheet';
import { AudienceField, TagBadges } from './TagParts';
import { useLocalCustomers } from './useCustomerSearch';

export function CustomersScreen() {
  const { t } = useLingui();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [audience, setAudience] = useState<Audience>({ tagIds: [], match: 'any' });
  /** Null unless customers are being chosen, to tag together. */
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [sheet, setSheet] = useState<'new' | 'tags' | null>(null);
  const q = typed.trim().slice(0, 40);
  const filter = { q, tags: audience.tagIds.join(), match: audience.match };
  const pages = useApiPages(api.listCustomers, filter);
  const mayExport = useCan('customers.export');
  const columns = useColumns(chosenIds);
  const rowOf = useCustomerRow();

  const chosen = pages.items.filter(({ id }) => chosenIds?.includes(id));
  const count = chosen.length;
  function press({ id }: Customer) {
    if (!chosenIds) router.push(`/customers/${id}`);
    else
      setChosenIds(
        chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
      );
  }

  const header = (
    <>
      <CustomerSearchField value={typed} onChange={setTyped} />
      {online ? (
        <AudienceField hideLabel value={audience} onChange={setAudience} />
      ) : (
        <CacheAgeNotice />
      )}
    </>
  );
  const footer = chosenIds ? (
    <Row>
      <Button label={t`Done`} onPress={() => setChosenIds(null)} />
      <Button
        label={t`Choose all`}
        onPress={() => setChosenIds(pages.items.slice(0, LIMITS.lines).map(({ id }) => id))}
      />
      <Button
        grow
        variant="primary"
        label={t`Tag ${count}`}
        disabled={count === 0}
        onPress={() => setSheet('tags')}
      />
    </Row>
  ) : (
    <Row>
      <Button label={t`Tag several`} disabled={!online} onPress={() => setChosenIds([])} />
      <Button
        grow
        variant="primary"
        icon="user-plus"
        label={t`New customer`}
        onPress={() => setSheet('new')}
      />
    </Row>
  );
  const empty =
    q || audience.tagIds.length > 0 ? (
      <EmptyState icon="search" title={t`No such customer`} />
    ) : (
      <EmptyState
        icon="users"
        title={t`No customers yet`}
        message={t`Add one here, or while you make a sale.`}
      />
    );

  return (
    <Screen
      title={t`Customers`}
      scroll={false}
      header={header}
      footer={footer}
      actions={
        <>
          {mayExport && <ExportButton list="exportCustomers" input={filter} />}
          <IconButton icon="tags" label={t`Manage tags`} onPress={() => router.push('/tags')} />
        </>
      }
    >
      {online ? (
        <PagedList
          label={t`Customers`}
          pages={pages}
          columns={columns}
          row={(customer) => ({
            ...rowOf(customer),
            ...(customer.tagIds.length > 0 && {
              trailing: <TagBadges tagIds={customer.tagIds.slice(0, 2)} />,
            }),
            ...(chosenIds?.includes(customer.id) && { icon: 'circle-check', selected: true }),
          })}
          onPress={press}
          empty={empty}
        />
      ) : (
        <LocalCustomers typed={q} empty={empty} />
      )}
      {sheet === 'new' && <CustomerSheet typed={typed} onClose={() => setSheet(null)} />}
      {sheet === 'tags' && <TaggingSheet customers={chosen} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function LocalCustomers({ typed, empty }: { typed: string; empty: ReactNode }) {
  const { t } = useLingui();
  return (
    <DataList
      label={t`Customers`}
      items={useLocalCustomers(typed)}
      keyOf={({ id }) => id}
      row={useCustomerRow()}
      empty={empty}
    />
  );
}

function useColumns(chosenIds: readonly string[] | null): Column<Customer>[] {
  const { t } = useLingui();
  const sources = useSourceNames();
  const numberOf = useNumberText();
  const dateTime = useDateTime();
  const tick: Column<Customer> = {
    title: t`Chosen`,
    width: 70,
    cell: ({ id }) => chosenIds?.includes(id) && <Icon name="circle-check" color="accentText" />,
  };
  return [
    ...(chosenIds ? [tick] : []),
    { title: t`Customer's name`, width: 150, cell: ({ name }) => name },
    { title: t`Mobile number`, width: 210, cell: (customer) => numberOf(customer) ?? '—' },
    { title: t`Tags`, cell: ({ tagIds }) => <TagBadges tagIds={tagIds} /> },
    { title: t`Came by`, width: 110, cell: ({ source }) => sources[source] },
    {
      title: t`Customer since`,
      width: 130,
      cell: ({ createdAt }) => dateTime(createdAt).slice(0, 10),
    },
    { title: t`Points`, width: 100, align: 'right', cell: ({ points }) => String(points) },
  ];
}
