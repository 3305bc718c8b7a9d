import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type CustomerCard, type TradeAccount } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { CustomerPicker } from '@/areas/customers';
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
import { useAccountName } from '../names';
import { TermsSheet } from './TermsSheet';

const open = ({ id }: { id: string }) => router.push(`/wholesale/${id}`);

export function AccountsScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [only, setOnly] = useState<'owing' | 'overdue' | undefined>(undefined);
  const [isPicking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<CustomerCard | null>(null);
  const input = { q: useDeferredValue(query), only };
  const pages = useApiPages(api.listTradeAccounts, input);
  const nameOf = useAccountName();

  const filters: { value: typeof only; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'owing', label: t`In debt` },
    { value: 'overdue', label: t`Overdue` },
  ];
  function standing({ active, owed, overdue, creditLimit }: TradeAccount) {
    if (overdue > 0) return <Badge tone="danger" label={t`Overdue`} />;
    if (owed > creditLimit) return <Badge tone="warning" label={t`Over the credit limit`} />;
    if (owed < 0) return <Badge tone="success" label={t`Their advance`} />;
    return !active && <Badge label={t`Account closed`} />;
  }
  function termsOf({ creditLimit, termDays }: TradeAccount) {
    const limit = formatMoney(creditLimit);
    return t`Limit ${limit} · ${termDays} days`;
  }
  const amount = (fen: number) => <Money bold={fen !== 0} muted={fen === 0} fen={fen} />;
  const columns: Column<TradeAccount>[] = [
    { title: t`Customer`, flex: 2, cell: nameOf },
    { title: t`Status`, width: 120, cell: standing },
    {
      title: t`Time to pay`,
      width: 90,
      align: 'right',
      cell: ({ termDays }) => t`${termDays} days`,
    },
    {
      title: t`Credit limit`,
      width: 150,
      align: 'right',
      cell: (account) => <Money fen={account.creditLimit} />,
    },
    { title: t`Overdue`, width: 150, align: 'right', cell: ({ overdue }) => amount(overdue) },
    { title: t`They owe`, width: 150, align: 'right', cell: ({ owed }) => amount(owed) },
  ];

  return (
    <Screen
      title={t`Wholesale`}
      scroll={false}
      actions={<ExportButton list="listTradeAccounts" input={input} />}
      header={
        <>
          <SearchField
            label={t`Search customers`}
            maxLength={60}
            value={query}
            onChange={setQuery}
          />
          <Chips label={t`Status`} options={filters} value={only} onChange={setOnly} />
        </>
      }
      footer={
        useCan('deals.configure') && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Add a trade customer`}
            onPress={() => setPicking(true)}
          />
        )
      }
    >
      <PagedList
        label={t`Trade customers`}
        pages={pages}
        columns={columns}
        row={(account) => ({
          title: nameOf(account),
          subtitle: termsOf(account),
          trailing: (
            <>
              {amount(account.owed)}
              {standing(account)}
            </>
          ),
        })}
        onPress={open}
        empty={
          <EmptyState
            icon="truck"
            title={t`No trade customers found`}
            message={t`Once the owner gives a customer a credit limit, you can sell to them here.`}
          />
        }
      />
      {isPicking && (
        <CustomerPicker
          title={t`Add a trade customer`}
          onPick={setChosen}
          onClose={() => setPicking(false)}
        />
      )}
      {chosen && <TermsSheet customer={chosen} onSaved={open} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
