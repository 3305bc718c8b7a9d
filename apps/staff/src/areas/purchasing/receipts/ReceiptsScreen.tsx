import { useLingui } from '@lingui/react/macro';
import { api, type ReceiptKind, type StockReceipt } from '@phone-retail/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { ScanField } from '@/areas/scanning';
import { useApiPages, useCan, useDateTime, useNames, useWorkplace } from '@/data';
import { Button, Chips, EmptyState, Money, PagedList, Row, Screen, type Column } from '@/ui';
import { ReceiptBadge } from './ReceiptBadge';

export function ReceiptsScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ReceiptKind | undefined>(undefined);
  const code = useDeferredValue(query).trim().slice(0, 64) || undefined;
  // A phone may have come in at another of the user's stores.
  const asked = { storeId: code ? undefined : store.id, kind, code };
  const pages = useApiPages(api.listStockReceipts, asked);
  const seesCost = useCan('cost.view');
  const mayReturn = useCan('purchasing.manage');
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const kinds: { value: typeof kind; label: string }[] = [
    { value: undefined, label: t`All` },
    { value: 'purchase', label: t`Purchase` },
    { value: 'return', label: t`Return to supplier` },
    { value: 'opening', label: t`Opening stock` },
  ];
  const supplierOf = ({ supplierName }: StockReceipt) => supplierName ?? t`No supplier`;
  const piecesOf = ({ qty }: StockReceipt) => t`${qty} in all`;
  const costOf = ({ totalCost, reversedAt }: StockReceipt) =>
    totalCost !== undefined && <Money bold fen={totalCost} struck={reversedAt !== null} />;
  const columns: Column<StockReceipt>[] = [
    { title: t`Time`, width: 170, cell: (receipt) => dateTime(receipt.createdAt) },
    { title: t`Receipt number`, width: 130, cell: (receipt) => receipt.number },
    { title: t`Supplier`, cell: supplierOf },
    { title: t`Handled by`, width: 100, cell: (receipt) => nameOf(receipt.receivedBy) },
    { title: t`Status`, width: 110, cell: (receipt) => <ReceiptBadge receipt={receipt} /> },
    { title: t`Quantity`, width: 80, align: 'right', cell: (receipt) => String(receipt.qty) },
    ...(seesCost ? [{ title: t`Amount`, width: 140, align: 'right' as const, cell: costOf }] : []),
  ];

  return (
    <Screen
      title={t`Past receipts`}
      subtitle={store.name}
      scroll={false}
      actions={<ExportButton list="listStockReceipts" input={asked} />}
      header={
        <>
          <ScanField
            label={t`Receipt number or IMEI`}
            value={query}
            onChangeText={setQuery}
            onScan={setQuery}
          />
          <Chips label={t`Status`} options={kinds} value={kind} onChange={setKind} />
        </>
      }
      footer={
        <Row>
          {mayReturn && (
            <Button
              icon="undo-2"
              label={t`Return goods`}
              onPress={() => router.push('/supplier-return')}
            />
          )}
          <Button
            grow
            variant="primary"
            icon="package-plus"
            label={t`Receive goods`}
            onPress={() => router.dismissTo('/receiving')}
          />
        </Row>
      }
    >
      <PagedList
        label={t`Past receipts`}
        pages={pages}
        columns={columns}
        row={(receipt) => ({
          title: supplierOf(receipt),
          subtitle: `${dateTime(receipt.createdAt).slice(5)} · ${piecesOf(receipt)}`,
          trailing: (
            <>
              {costOf(receipt)}
              <ReceiptBadge receipt={receipt} />
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/receipts/${id}`)}
        empty={
          <EmptyState
            icon="package-plus"
            title={t`No receipts found`}
            message={
              code
                ? t`Enter the whole number or IMEI.`
                : t`Each delivery that you receive is listed here.`
            }
          />
        }
      />
    </Screen>
  );
}
