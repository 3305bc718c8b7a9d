import { useLingui } from '@lingui/react/macro';
import { api, currentInvoice } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApi, useCan } from '@/data';
import { Button, ListRow, Loaded, Money, QrCode, Row, Screen, Section, Stack, Text } from '@/ui';
import { BuyerSheet } from './BuyerSheet';
import { InvoiceCard } from './InvoiceCard';
import { NotSetUp } from './NotSetUp';
import { RedLetterSheet } from './RedLetterSheet';
import { useBuyerLink, useInvoicing } from './useInvoicing';

export function OrderInvoicingScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useApi(api.getOrderInvoices, { orderId }, { fresh: true });
  const isSetUp = useInvoicing()?.isSetUp ?? true;
  const link = useBuyerLink(orderId);
  const mayReverse = useCan('invoices.reverse');
  const [isTyping, setIsTyping] = useState(false);
  const [cancellingId, setCancellingId] = useState<string | null>(null);
  const current = currentInvoice(query.data?.invoices ?? []);
  const openForm = () => setIsTyping(true);

  function keys() {
    if (!query.data?.amount) return undefined;
    if (current && current.status !== 'failed') {
      return (
        mayReverse && (
          <Row>
            <Button grow label={t`Red-letter only`} onPress={() => setCancellingId(current.id)} />
            {isSetUp && <Button grow label={t`Red-letter and reissue`} onPress={openForm} />}
          </Row>
        )
      );
    }
    const label = current ? t`Change the title and try again` : t`Fill in the title`;
    return isSetUp && <Button variant="primary" size="large" label={label} onPress={openForm} />;
  }

  return (
    <Screen title={t`E-invoices`} footer={keys()}>
      <Loaded query={query}>
        {({ orderNumber, amount, invoices }) => (
          <>
            <Section>
              <ListRow
                title={t`Amount to invoice`}
                subtitle={orderNumber}
                trailing={<Money bold variant="figure" fen={amount} />}
                onPress={() => router.navigate(`/orders/${orderId}`)}
              />
            </Section>
            {current && <InvoiceCard invoice={current} />}
            {invoices.map(
              (invoice) =>
                invoice !== current && <InvoiceCard key={invoice.id} invoice={invoice} />,
            )}
            {current?.status === 'failed' && mayReverse && (
              <Button label={t`Give up invoicing`} onPress={() => setCancellingId(current.id)} />
            )}
            {!isSetUp && !current && <NotSetUp />}
            {!!link && amount > 0 && (invoices.length === 0 || current?.status === 'issued') && (
              <Section padded>
                <Stack gap="md" align="center">
                  <QrCode value={link} label={t`The customer's invoice link`} size={180} />
                  <Text variant="secondary" muted align="center">
                    {current
                      ? t`The customer can scan this to get the invoice.`
                      : t`The customer can scan this and fill in the title on their own phone.`}
                  </Text>
                </Stack>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {isTyping && (
        <BuyerSheet orderId={orderId} former={current} onClose={() => setIsTyping(false)} />
      )}
      {!!cancellingId && (
        <RedLetterSheet invoiceId={cancellingId} onClose={() => setCancellingId(null)} />
      )}
    </Screen>
  );
}
