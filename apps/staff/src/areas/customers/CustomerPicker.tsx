import { useLingui } from '@lingui/react/macro';
import type { CustomerCard } from '@phone-retail/core';
import { useState } from 'react';
import { CacheAgeNotice } from '@/areas/sync';
import {
  Badge,
  Button,
  DataList,
  EmptyState,
  Pane,
  SearchField,
  Sheet,
  type ListRowProps,
} from '@/ui';
import { CustomerSheet } from './CustomerSheet';
import { useCustomerSearch } from './useCustomerSearch';

/** Anyone can sign up under a customer's name and number, so staff must see which is which. */
export function useNumberText() {
  const { t } = useLingui();
  return ({ maskedPhone, phoneVerified }: Pick<CustomerCard, 'maskedPhone' | 'phoneVerified'>) =>
    maskedPhone && !phoneVerified ? t`${maskedPhone} (unchecked)` : maskedPhone;
}

export function useCustomerRow() {
  const { t } = useLingui();
  const numberOf = useNumberText();
  return ({ name, maskedPhone, phoneVerified, member, points }: CustomerCard): ListRowProps => ({
    title: name,
    subtitle:
      [numberOf({ maskedPhone, phoneVerified }), points !== 0 && t`${points} points`]
        .filter(Boolean)
        .join(' · ') || undefined,
    trailing: member && <Badge tone="warning" label={t`Member`} />,
  });
}

export function CustomerSearchField(props: { value: string; onChange: (typed: string) => void }) {
  const { t } = useLingui();
  return (
    <SearchField
      label={t`Search customers`}
      placeholder={t`Name, pinyin, phone or last four digits`}
      {...props}
    />
  );
}

interface CustomerPickerProps {
  title: string;
  onPick: (customer: CustomerCard) => void;
  onClose: () => void;
}

/** Finds a customer, or adds one, with or without a connection. Mounted while it is open. */
export function CustomerPicker({ title, onPick, onClose }: CustomerPickerProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const customers = useCustomerSearch(typed);
  const row = useCustomerRow();
  function pick(customer: CustomerCard) {
    onClose();
    onPick(customer);
  }

  if (isAdding)
    return <CustomerSheet typed={typed} onSaved={pick} onClose={() => setAdding(false)} />;
  const header = (
    <>
      <CustomerSearchField value={typed} onChange={setTyped} />
      <CacheAgeNotice />
    </>
  );
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      scroll={false}
      padded={false}
      footer={<Button icon="user-plus" label={t`New customer`} onPress={() => setAdding(true)} />}
    >
      <Pane scroll={false} header={header}>
        <DataList
          label={title}
          items={customers}
          keyOf={({ id }) => id}
          row={row}
          onPress={pick}
          empty={<EmptyState icon="users" title={t`No such customer`} />}
        />
      </Pane>
    </Sheet>
  );
}
