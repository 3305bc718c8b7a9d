import { useLingui } from '@lingui/react/macro';
import { api, layOutTestPage, PrinterFields, type Printer } from '@phone-retail/core';
import { useState } from 'react';
import { command, newId, till, useCollection, useDateTime, useWorkplace } from '@/data';
import {
  Button,
  confirm,
  EmptyState,
  FormSheet,
  ListRow,
  Screen,
  Section,
  useAction,
  useAppForm,
} from '@/ui';
import { DemoPrinterLink } from './DemoPrinterLink';
import { RelaySection } from './RelaySection';
import { usePrinting } from './usePrinting';

const USUAL_PORT = 9100;

export function PrintersScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const printers = useCollection('printers');
  const widthMm = useCollection('printTemplates').find(({ isDefault }) => isDefault)?.widthMm ?? 58;
  const dateTime = useDateTime();
  const { print, busy, notice } = usePrinting();
  const [editing, setEditing] = useState<Printer | null>(null);

  const add = () =>
    setEditing({ id: newId(), storeId: store.id, name: '', ip: '', port: USUAL_PORT });
  const test = (printer: Printer) =>
    print(
      printer,
      layOutTestPage({ widthMm, storeName: store.name, printer, printedAt: dateTime(till.now()) }),
    );

  return (
    <Screen
      title={t`Printers`}
      subtitle={store.name}
      footer={<Button variant="primary" icon="plus" label={t`Add a printer`} onPress={add} />}
    >
      {notice}
      <Section>
        {printers.length === 0 && (
          <EmptyState
            icon="printer"
            title={t`No printers in this store`}
            message={t`A printer's self-test page shows its IP address.`}
          />
        )}
        {printers.map((printer) => (
          <ListRow
            key={printer.id}
            icon="printer"
            title={printer.name}
            subtitle={`${printer.ip}:${printer.port}`}
            action={<Button label={t`Test page`} disabled={busy} onPress={() => test(printer)} />}
            onPress={() => setEditing(printer)}
          />
        ))}
      </Section>
      <RelaySection />
      <DemoPrinterLink />
      {editing && <PrinterSheet printer={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function PrinterSheet({ printer, onClose }: { printer: Printer; onClose: () => void }) {
  const { t } = useLingui();
  const { run } = useAction();
  const printerId = printer.id;
  const form = useAppForm({
    schema: PrinterFields,
    defaultValues: printer,
    messages: { ip: t`Enter an address on the shop's network, such as 192.168.1.50` },
    onSubmit: (fields) => command(api.savePrinter, { ...fields, printerId }).then(onClose),
  });

  async function remove() {
    if (await confirm({ title: t`Delete this printer?`, confirmLabel: t`Delete`, danger: true }))
      await command(api.deletePrinter, { printerId }).then(onClose);
  }
  return (
    <FormSheet form={form} title={printer.name || t`Add a printer`} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label={t`Printer name`} />}</form.AppField>
      <form.AppField name="ip">
        {(field) => <field.Text label={t`IP address`} inputMode="decimal" />}
      </form.AppField>
      <form.AppField name="port">{(field) => <field.Number label={t`Port`} />}</form.AppField>
      {!!printer.name && (
        <Button variant="danger" icon="trash" label={t`Delete`} onPress={() => run(remove)} />
      )}
    </FormSheet>
  );
}
