import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApi, useCan } from '@/data';
import { IconButton, ListRow, Section } from '@/ui';
import { CustomerPicker } from './CustomerPicker';

/** Empty while it loads, and for someone who may not see customers. */
export function useCustomerName(customerId: string | null): string {
  const { t } = useLingui();
  const customer = useApi(
    api.getCustomer,
    useCan('customers.view') && customerId ? { customerId } : null,
  ).data;
  return customer?.erased ? t`Erased` : (customer?.name ?? '');
}

export function CustomerLink({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const name = useCustomerName(customerId);
  return (
    name !== '' && (
      <ListRow
        icon="user"
        title={name}
        subtitle={t`Customer`}
        onPress={() => router.push(`/customers/${customerId}`)}
      />
    )
  );
}

interface CustomerChoiceProps {
  customerId: string | null;
  onChange: (customerId: string | null) => void;
}

export function CustomerChoice({ customerId, onChange }: CustomerChoiceProps) {
  const { t } = useLingui();
  const name = useCustomerName(customerId);
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Section>
        <ListRow
          icon="users"
          title={name || t`Choose a customer`}
          action={
            customerId && (
              <IconButton
                icon="x"
                label={t`Take the customer off`}
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={() => setPicking(true)}
        />
      </Section>
      {isPicking && (
        <CustomerPicker
          title={t`Choose a customer`}
          onPick={({ id }) => onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
