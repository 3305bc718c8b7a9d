import { useLingui } from '@lingui/react/macro';
import { api, isSettlement, type StatementEntry, type Supplier } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { command, useApi, useApiPages, useCan, useDateTime, useNames } from '@/data';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  KeyValue,
  Loaded,
  Money,
  PagedList,
  Pane,
  Row,
  Screen,
  Stack,
  Text,
  type Column,
} from '@/ui';
import { ReasonSheet } from '../ReasonSheet';
import { useEntryNames, usePayMethodNames } from './names';
import { SettlementSheet } from './SettlementSheet';
import { SupplierSheet } from './SupplierSheet';

export function SupplierScreen() {
  const { t } = useLingui();
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  const query = useApi(api.getSupplier, { supplierId });
  const [isEditing, setEditing] = useState(false);
  const seesCost = useCan('cost.view');
  const edit = useCan('purchasing.manage') && (
    <IconButton icon="pencil" label={t`Edit the supplier`} onPress={() => setEditing(true)} />
  );
  return (
    <Screen
      title={query.data?.name ?? t`Supplier`}
      scroll={false}
      actions={
        <>
          {seesCost && <ExportButton list="getStatement" input={{ supplierId }} />}
          {edit}
        </>
      }
    >
      <Loaded query={query}>{(supplier) => <Account supplier={supplier} />}</Loaded>
      {isEditing && query.data && (
        <SupplierSheet supplier={query.data} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

function Account({ supplier }: { supplier: Supplier }) {
  const { t } = useLingui();
  const [isSettling, setSettling] = useState(false);
  const mayPay = useCan('purchasing.pay');
  const { payable = 0, contact, phone, note } = supplier;
  const details = [contact, phone, note].filter(Boolean).join(' · ');

  const header = (
    <Stack gap="none">
      <Text variant="secondary" muted>
        {payable < 0 ? t`Paid in advance` : t`Owed to them`}
      </Text>
      <Money variant="figure" testID="payable" fen={Math.abs(payable)} />
      {details !== '' && (
        <Text variant="secondary" muted selectable>
          {details}
        </Text>
      )}
    </Stack>
  );
  const footer = mayPay && (
    <Row>
      <Button
        grow
        variant="primary"
        icon="banknote"
        label={t`Record a payment`}
        onPress={() => setSettling(true)}
      />
    </Row>
  );
  return (
    <Pane scroll={false} header={header} footer={footer}>
      <Statement supplierId={supplier.id} />
      {isSettling && <SettlementSheet supplier={supplier} onClose={() => setSettling(false)} />}
    </Pane>
  );
}

function Statement({ supplierId }: { supplierId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.getStatement, { supplierId });
  const [reversing, setReversing] = useState<StatementEntry | null>(null);
  const mayPay = useCan('purchasing.pay');
  const seesReceipts = useCan('stock.receive');
  const kindNames = useEntryNames();
  const methodNames = usePayMethodNames();
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const detailsOf = ({ receiptNumber, method, note }: StatementEntry) =>
    [receiptNumber, method && methodNames[method], note].filter(Boolean).join(' · ');
  const amountOf = ({ amount, reversed }: StatementEntry) => (
    <>
      <Money bold fen={amount} struck={reversed} />
      {reversed && <Badge label={t`Reversed`} />}
    </>
  );
  const columns: Column<StatementEntry>[] = [
    { title: t`Time`, width: 170, cell: (entry) => dateTime(entry.happenedAt) },
    { title: t`Entry`, width: 150, cell: (entry) => kindNames[entry.kind] },
    { title: t`Note`, cell: detailsOf },
    { title: t`Handled by`, width: 110, cell: (entry) => nameOf(entry.recordedBy) },
    { title: t`Change in debt`, width: 160, align: 'right', cell: amountOf },
  ];
  function open(entry: StatementEntry) {
    if (entry.receiptId && seesReceipts) router.push(`/receipts/${entry.receiptId}`);
    else if (mayPay && isSettlement(entry) && !entry.reversed) setReversing(entry);
  }

  return (
    <>
      <PagedList
        label={t`Supplier's account`}
        pages={pages}
        columns={columns}
        row={(entry) => ({
          title: kindNames[entry.kind],
          subtitle: `${dateTime(entry.happenedAt).slice(5)} ${detailsOf(entry)}`,
          trailing: amountOf(entry),
        })}
        onPress={open}
        empty={
          <EmptyState
            icon="file-text"
            title={t`No dealings yet`}
            message={t`Receipts, returns and payments will be listed here.`}
          />
        }
      />
      {reversing && (
        <ReasonSheet
          title={t`Reverse this entry`}
          submitLabel={t`Reverse it`}
          onSubmit={(reason) =>
            command(api.reverseSettlement, { supplierId, entryId: reversing.id, reason })
          }
          onClose={() => setReversing(null)}
        >
          <KeyValue
            flush
            label={kindNames[reversing.kind]}
            value={<Money bold fen={Math.abs(reversing.amount)} />}
          />
        </ReasonSheet>
      )}
    </>
  );
}
