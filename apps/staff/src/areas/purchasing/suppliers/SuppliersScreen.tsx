import { useLingui } from '@lingui/react/macro';
import { api, type Supplier } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCan } from '@/data';
import {
  Badge,
  Button,
  Chips,
  EmptyState,
  Money,
  PagedList,
  Screen,
  SearchField,
  type Column,
} from '@/ui';
import { SupplierSheet } from './SupplierSheet';

const open = ({ id }: Supplier) => router.push(`/suppliers/${id}`);

export function SuppliersScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [only, setOnly] = useState<'unsettled' | undefined>(undefined);
  const [isAdding, setAdding] = useState(false);
  const pages = useApiPages(api.listSuppliers, { q: useDeferredValue(query), only });

  const filters: { value: typeof only; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'unsettled', label: t`Not settled` },
  ];
  const standing = ({ active, payable = 0 }: Supplier) =>
    payable < 0 ? (
      <Badge label={t`Paid in advance`} tone="success" />
    ) : (
      !active && <Badge label={t`No longer used`} />
    );
  const amount = ({ payable = 0 }: Supplier) => (
    <Money bold={payable !== 0} muted={payable === 0} fen={payable} />
  );
  const columns: Column<Supplier>[] = [
    { title: t`Supplier`, flex: 2, cell: ({ name }) => name },
    { title: t`Contact person`, cell: ({ contact }) => contact },
    { title: t`Telephone`, width: 170, cell: ({ phone }) => phone },
    { title: t`Status`, width: 120, cell: standing },
    { title: t`Owed to them`, width: 160, align: 'right', cell: amount },
  ];

  return (
    <Screen
      title={t`Suppliers`}
      scroll={false}
      actions={<ExportButton list="listSuppliers" input={{ q: query, only }} />}
      header={
        <>
          <SearchField
            label={t`Search suppliers`}
            maxLength={60}
            value={query}
            onChange={setQuery}
          />
          <Chips label={t`Status`} options={filters} value={only} onChange={setOnly} />
        </>
      }
      footer={
        useCan('purchasing.manage') && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Add a supplier`}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <PagedList
        label={t`Suppliers`}
        pages={pages}
        columns={columns}
        row={(supplier) => ({
          title: supplier.name,
          subtitle: [supplier.contact, supplier.phone].join(' ').trim() || undefined,
          trailing: (
            <>
              {amount(supplier)}
              {standing(supplier)}
            </>
          ),
        })}
        onPress={open}
        empty={
          <EmptyState
            icon="truck"
            title={t`No suppliers found`}
            message={t`Name the supplier on each receipt, and what you owe them adds up here.`}
          />
        }
      />
      {isAdding && <SupplierSheet onSaved={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
