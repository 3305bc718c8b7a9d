import { useLingui } from '@lingui/react/macro';
import { api, type Supplier } from '@phone-retail/core';
import { useDeferredValue, useState } from 'react';
import { useApiPages, useCan } from '@/data';
import { Button, EmptyState, ListRow, PagedList, Pane, Row, SearchField, Sheet } from '@/ui';
import { SupplierSheet } from './SupplierSheet';

export type ChosenSupplier = Pick<Supplier, 'id' | 'name'>;

interface SupplierChoiceProps {
  value: ChosenSupplier | null;
  onChange: (supplier: ChosenSupplier | null) => void;
  optional?: boolean;
}

/** A row that names the supplier, and opens the list of them. */
export function SupplierChoice({ value, onChange, optional }: SupplierChoiceProps) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  function pick(supplier: ChosenSupplier | null) {
    onChange(supplier && { id: supplier.id, name: supplier.name });
    setOpen(false);
  }
  return (
    <>
      <ListRow
        icon="truck"
        title={value?.name ?? t`Choose the supplier`}
        subtitle={!value && optional ? t`Without one, nothing is recorded as owed` : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SupplierPicker optional={optional} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

interface SupplierPickerProps {
  optional: boolean | undefined;
  onPick: (supplier: ChosenSupplier | null) => void;
  onClose: () => void;
}

function SupplierPicker({ optional, onPick, onClose }: SupplierPickerProps) {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const pages = useApiPages(api.listSuppliers, { q: useDeferredValue(query), only: 'active' });
  const mayAdd = useCan('purchasing.manage');

  const footer = (optional === true || mayAdd) && (
    <Row>
      {optional && <Button grow label={t`No supplier`} onPress={() => onPick(null)} />}
      {mayAdd && (
        <Button grow icon="plus" label={t`Add a supplier`} onPress={() => setAdding(true)} />
      )}
    </Row>
  );
  return (
    <Sheet
      open
      title={t`Choose the supplier`}
      onClose={onClose}
      scroll={false}
      padded={false}
      footer={footer}
    >
      <Pane
        scroll={false}
        header={
          <SearchField
            label={t`Search suppliers`}
            maxLength={60}
            value={query}
            onChange={setQuery}
          />
        }
      >
        <PagedList
          label={t`Suppliers`}
          pages={pages}
          row={({ name, contact }) => ({ title: name, subtitle: contact || undefined })}
          onPress={onPick}
          empty={<EmptyState icon="truck" title={t`No suppliers found`} />}
        />
      </Pane>
      {isAdding && <SupplierSheet name={query} onSaved={onPick} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}
