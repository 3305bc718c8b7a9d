import { useLingui } from '@lingui/react/macro';
import { api, type Invoice } from '@phone-retail/core';
import { Linking } from 'react-native';
import { command, useDateTime, useNames } from '@/data';
import { Banner, Button, KeyValue, ListRow, Money, Section, Stack, useAction } from '@/ui';
import { InvoiceBadge, useKindName } from './InvoiceBadge';

export function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const kindName = useKindName();
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  const { run } = useAction();
  const { id: invoiceId, status, buyer, number, pdfUrl, note, requestedBy } = invoice;
  const retry = {
    label: t`Retry`,
    onPress: () => run(() => command(api.retryInvoice, { invoiceId })),
  };
  const reason = invoice.outdatedBy === 'return' ? t`Goods were returned` : invoice.reason;
  // A red letter repeats its invoice's particulars, and a cancelled invoice's no longer matter.
  const stands = !invoice.reverses && !invoice.outdatedBy;

  return (
    <Stack gap="sm">
      {status === 'failed' && (
        <Banner
          tone="danger"
          title={t`Nuonuo did not issue it`}
          message={note || t`It gave no reason.`}
          action={retry}
        />
      )}
      {status === 'pending' && !!note && (
        <Banner tone="warning" title={t`Still asking Nuonuo`} message={note} />
      )}
      <Section>
        <ListRow
          title={buyer.name}
          subtitle={`${kindName(invoice)} · ${dateTime(invoice.issuedAt ?? invoice.createdAt)}`}
          trailing={
            <>
              <Money bold fen={invoice.amount} />
              <InvoiceBadge invoice={invoice} />
            </>
          }
        />
        {stands && !!buyer.taxNumber && <KeyValue label={t`Tax number`} value={buyer.taxNumber} />}
        {stands && <KeyValue label={t`Of which tax`} value={<Money fen={invoice.tax} />} />}
        {stands && buyer.sentTo.length > 0 && (
          <KeyValue label={t`Delivered to`} value={buyer.sentTo.join('\n')} />
        )}
        {stands && !!requestedBy && <KeyValue label={t`Asked by`} value={nameOf(requestedBy)} />}
        {!!reason && <KeyValue label={t`Why it is red-lettered`} value={reason} />}
        {!!number && (
          <ListRow
            title={t`Invoice number`}
            subtitle={number}
            action={
              pdfUrl && (
                <Button label={t`Open PDF`} onPress={() => run(() => Linking.openURL(pdfUrl))} />
              )
            }
          />
        )}
      </Section>
    </Stack>
  );
}
