import { useLingui } from '@lingui/react/macro';
import {
  api,
  CarrierSettlement,
  CarrierSettlementKind,
  isCarrierSettlement,
  type CarrierEntry,
  type Fen,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ReasonSheet } from '@/areas/purchasing';
import { command, newId, useApiPages, useDateTime, useNames } from '@/data';
import {
  Badge,
  Button,
  EmptyState,
  FormSheet,
  KeyValue,
  Money,
  PagedList,
  Pane,
  toast,
  useAppForm,
  type Column,
} from '@/ui';
import { useEntryNames } from './names';

export function Entries({ carrierId }: { carrierId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listCarrierEntries, { carrierId });
  const [isSettling, setSettling] = useState(false);
  const [reversing, setReversing] = useState<CarrierEntry | null>(null);
  const kindNames = useEntryNames();
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const detailsOf = ({ orderNumber, note }: CarrierEntry) =>
    [orderNumber, note].filter(Boolean).join(' · ');
  const amountOf = ({ amount, reversed }: CarrierEntry) => (
    <>
      <Money bold fen={amount} struck={reversed} />
      {reversed && <Badge label={t`Reversed`} />}
    </>
  );
  const columns: Column<CarrierEntry>[] = [
    { title: t`Time`, width: 170, cell: (entry) => dateTime(entry.happenedAt) },
    { title: t`Entry`, width: 160, cell: (entry) => kindNames[entry.kind] },
    { title: t`Note`, cell: detailsOf },
    { title: t`Handled by`, width: 110, cell: (entry) => nameOf(entry.recordedBy) },
    { title: t`Change in what it owes`, width: 160, align: 'right', cell: amountOf },
  ];
  function open(entry: CarrierEntry) {
    if (entry.orderId) router.push(`/orders/${entry.orderId}`);
    else if (isCarrierSettlement(entry) && !entry.reversed) setReversing(entry);
  }

  return (
    <Pane
      scroll={false}
      footer={
        <Button
          variant="primary"
          icon="banknote"
          label={t`Record money either way`}
          onPress={() => setSettling(true)}
        />
      }
    >
      <PagedList
        label={t`Account entries`}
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
            message={t`Services sold at the till will be listed here.`}
          />
        }
      />
      {isSettling && <SettlementSheet carrierId={carrierId} onClose={() => setSettling(false)} />}
      {reversing && (
        <ReasonSheet
          title={t`Reverse this entry`}
          submitLabel={t`Reverse it`}
          onSubmit={(reason) =>
            command(api.reverseCarrierEntry, { carrierId, entryId: reversing.id, reason })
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
    </Pane>
  );
}

const EMPTY = { kind: 'received' as CarrierSettlementKind, amount: null as Fen | null, note: '' };

function SettlementSheet({ carrierId, onClose }: { carrierId: string; onClose: () => void }) {
  const { t } = useLingui();
  const kindNames = useEntryNames();
  const [id] = useState(newId);
  const form = useAppForm({
    schema: CarrierSettlement,
    defaultValues: EMPTY,
    async onSubmit(fields) {
      await command(api.settleWithCarrier, { ...fields, id, carrierId });
      toast.success(t`Entered in the account`);
      onClose();
    },
  });
  const kinds = CarrierSettlementKind.options.map((value) => ({ value, label: kindNames[value] }));
  return (
    <FormSheet form={form} title={t`Record money either way`} onClose={onClose}>
      <form.AppField name="kind">
        {(field) => <field.Select label={t`What to record`} options={kinds} />}
      </form.AppField>
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            label={t`Amount`}
            hint={t`Cash from a drawer is also taken out in its shift.`}
          />
        )}
      </form.AppField>
      <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
    </FormSheet>
  );
}
