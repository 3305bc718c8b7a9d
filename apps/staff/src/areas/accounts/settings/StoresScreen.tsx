import { useLingui } from '@lingui/react/macro';
import { api, StoreFields, type Store } from '@phone-retail/core';
import { useState } from 'react';
import { besideFields, command, useCollection } from '@/data';
import { Badge, Button, FormSheet, ListRow, Screen, Section, useAppForm } from '@/ui';

export function StoresScreen() {
  const { t } = useLingui();
  const stores = useCollection('stores');
  const [editing, setEditing] = useState<Store | 'new' | null>(null);

  return (
    <Screen
      title={t`Stores`}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Add a store`}
          onPress={() => setEditing('new')}
        />
      }
    >
      <Section>
        {stores.map((store) => (
          <ListRow
            key={store.id}
            icon="store"
            title={store.name}
            subtitle={store.address || undefined}
            trailing={store.active ? undefined : <Badge label={t`Closed`} />}
            onPress={() => setEditing(store)}
          />
        ))}
      </Section>
      {editing && (
        <StoreSheet
          store={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function StoreSheet({ store, onClose }: { store: Store | undefined; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: StoreFields,
    defaultValues: { name: '', address: '', phone: '', active: true, ...store },
    async onSubmit(fields) {
      const saving = store
        ? command(api.updateStore, { ...fields, storeId: store.id })
        : command(api.createStore, fields);
      await saving.catch(besideFields({ name_taken: 'name' }));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={store?.name ?? t`Add a store`} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label={t`Store name`} />}</form.AppField>
      <form.AppField name="address">
        {(field) => <field.Text label={t`Address`} hint={t`Printed on receipts`} />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.Text label={t`Telephone`} inputMode="tel" />}
      </form.AppField>
      {store && (
        <form.AppField name="active">
          {(field) => <field.Switch label={t`Open for business`} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
