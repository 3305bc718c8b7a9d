import { useLingui } from '@lingui/react/macro';
import type { Order } from '@phone-retail/core';
import { router } from 'expo-router';
import { useCan } from '@/data';
import { Button, ListRow, Section } from '@/ui';
import { InvoiceBadge } from './InvoiceBadge';

const SHOWN_AS = {
  none: 'withdrawn',
  requested: 'pending',
  issued: 'issued',
  failed: 'failed',
} as const;

const open = ({ id }: Order) => router.push(`/invoices/${id}`);

export function InvoiceButton({ order }: { order: Order }) {
  const { t } = useLingui();
  if (!useCan('invoices.issue')) return null;
  return (
    <Button size="large" icon="file-text" label={t`Issue invoice`} onPress={() => open(order)} />
  );
}

export function OrderInvoices({ order }: { order: Order }) {
  const { t } = useLingui();
  const mayIssue = useCan('invoices.issue');
  return (
    <Section>
      <ListRow
        icon="file-text"
        title={t`E-invoices`}
        trailing={
          <InvoiceBadge invoice={{ status: SHOWN_AS[order.invoiceStatus], outdatedBy: null }} />
        }
        chevron={mayIssue}
        onPress={mayIssue ? () => open(order) : undefined}
      />
    </Section>
  );
}
