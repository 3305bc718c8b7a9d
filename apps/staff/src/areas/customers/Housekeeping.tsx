import { useLingui } from '@lingui/react/macro';
import { api, type CustomerCard } from '@phone-retail/core';
import { useState } from 'react';
import { command } from '@/data';
import { confirm, goBack, ListRow, Section, toast, useAction } from '@/ui';
import { CustomerPicker } from './CustomerPicker';

/** Merging and erasing. Neither can be undone. */
export function Housekeeping({ customer: { id: customerId, name } }: { customer: CustomerCard }) {
  const { t } = useLingui();
  const [isPicking, setPicking] = useState(false);
  const { run } = useAction();

  async function merge(duplicate: CustomerCard) {
    if (duplicate.id === customerId)
      return toast.error(t`That is this customer. Choose the duplicate.`);
    const other = [duplicate.name, duplicate.maskedPhone].filter(Boolean).join(' ');
    const question = {
      title: t`Merge ${other} into ${name}?`,
      message: t`Their orders, points, tags and coupons move here. This cannot be undone.`,
      confirmLabel: t`Merge`,
    };
    if (await confirm(question))
      await command(api.mergeCustomer, { customerId, duplicateId: duplicate.id });
  }
  async function erase() {
    const question = {
      title: t`Erase ${name}?`,
      message: t`Their name, phone number, note and messages are removed for good. Their orders stay in the books.`,
      confirmLabel: t`Erase`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await command(api.eraseCustomer, { customerId });
    goBack('/customers');
  }

  return (
    <>
      <Section>
        <ListRow
          icon="users"
          title={t`Merge a duplicate into this one`}
          onPress={() => setPicking(true)}
        />
        <ListRow
          danger
          icon="trash"
          title={t`Erase personal data`}
          chevron={false}
          onPress={() => run(erase)}
        />
      </Section>
      {isPicking && (
        <CustomerPicker
          title={t`Which is the duplicate?`}
          onPick={(duplicate) => run(() => merge(duplicate))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
