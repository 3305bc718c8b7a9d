import { useLingui } from '@lingui/react/macro';
import { api, type Invoice } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useDateTime } from '@/data';
import {
  Button,
  Chips,
  EmptyState,
  Money,
  PagedList,
  Screen,
  SearchField,
  type Column,
} from '@/ui';
import { InvoiceBadge, useKindName } from './InvoiceBadge';
import { NotSetUp } from './NotSetUp';
import { useInvoicing } from './useInvoicing';

export function InvoicesScreen() {
  const { t } = useLingui();
  const [status, setStatus] = useState<'failed' | 'pending' | 'issued' | undefined>(undefined);
  const [typed, setTyped] = useState('');
  const q = typed.trim() || undefined;
  const pages = useApiPages(api.listInvoices, { status, q });
  const isSetUp = useInvoicing()?.isSetUp ?? true;
  const dateTime = useDateTime();
  const kindName = useKindName();

  const filters: { value: typeof status; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'failed', label: t`Invoice failed` },
    { value: 'pending', label: t`Being issued` },
    { value: 'issued', label: t`Invoice issued` },
  ];
  const columns: Column<Invoice>[] = [
    { title: t`Time`, width: 170, cell: (invoice) => dateTime(invoice.createdAt) },
    { title: t`Invoice title`, cell: (invoice) => invoice.buyer.name },
    { title: t`Kind of invoice`, width: 110, cell: kindName },
    { title: t`Invoice number`, width: 220, cell: (invoice) => invoice.number ?? '' },
    { title: t`Status`, width: 120, cell: (invoice) => <InvoiceBadge invoice={invoice} /> },
    {
      title: t`Total with tax`,
      width: 130,
      align: 'right',
      cell: (invoice) => <Money bold fen={invoice.amount} />,
    },
  ];
  const empty = (
    <EmptyState
      icon="file-text"
      title={q || status ? t`No such invoice` : t`No invoices yet`}
      message={
        q ? t`Enter the whole invoice number or order number.` : t`Open a paid order to invoice it.`
      }
    />
  );

  return (
    <Screen
      title={t`Invoices`}
      scroll={false}
      actions={<ExportButton list="listInvoices" input={{ status, q }} />}
      header={
        <>
          <SearchField
            label={t`Invoice number or order number`}
            value={typed}
            onChange={setTyped}
            maxLength={64}
          />
          <Chips label={t`Status`} options={filters} value={status} onChange={setStatus} />
        </>
      }
      footer={
        isSetUp && (
          <Button
            variant="primary"
            icon="search"
            label={t`Find the sale to invoice`}
            onPress={() => router.dismissTo('/orders')}
          />
        )
      }
    >
      <PagedList
        label={t`Invoices`}
        pages={pages}
        columns={columns}
        row={(invoice) => ({
          title: invoice.buyer.name,
          subtitle: `${dateTime(invoice.createdAt).slice(5)} · ${kindName(invoice)}`,
          trailing: (
            <>
              <Money bold fen={invoice.amount} />
              <InvoiceBadge invoice={invoice} />
            </>
          ),
        })}
        onPress={({ orderId }) => router.push(`/invoices/${orderId}`)}
        empty={isSetUp ? empty : <NotSetUp />}
      />
    </Screen>
  );
}
