import { useLingui } from '@lingui/react/macro';
import { api, DifferenceSettlement, type BillDifference } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { command, useApiPages, useCan, useDateTime, useNames } from '@/data';
import {
  Badge,
  Banner,
  Button,
  confirmDiscard,
  Failure,
  FormSheet,
  KeyValue,
  ListRow,
  Money,
  Section,
  Sheet,
  Stack,
  Text,
  useAppForm,
  useHasUnsavedChanges,
} from '@/ui';
import { useDifferenceWording } from './names';

export function Differences({ billId }: { billId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listBillDifferences, { billId });
  const [openId, setOpenId] = useState<string | null>(null);
  const wordingOf = useDifferenceWording();
  const dateTime = useDateTime();

  if (pages.items.length === 0)
    return pages.error ? <Failure error={pages.error} onRetry={pages.retry} /> : null;

  const opened = pages.items.find(({ id }) => id === openId);
  const Opened = opened?.settledAt ? SettledSheet : SettleSheet;
  return (
    <>
      <Section title={t`Where the bill and the books differ`}>
        {pages.items.map((difference) => (
          <ListRow
            key={difference.id}
            title={wordingOf(difference).title}
            subtitle={[dateTime(difference.at).slice(5), difference.orderNumber, difference.note]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <>
                <Money bold fen={difference.billed || difference.booked} />
                {difference.settledAt ? (
                  <Badge tone="success" label={t`Explained`} />
                ) : (
                  <Badge tone="danger" label={t`To check`} />
                )}
              </>
            }
            onPress={() => setOpenId(difference.id)}
          />
        ))}
      </Section>
      {pages.hasMore && (
        <Button label={t`Show more`} loading={pages.loading} onPress={pages.loadMore} />
      )}
      {opened && <Opened difference={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

interface DifferenceProps {
  difference: BillDifference;
  onClose: () => void;
}

function SettleSheet({ difference, onClose }: DifferenceProps) {
  const { t } = useLingui();
  const { title, advice } = useDifferenceWording()(difference);
  const form = useAppForm({
    schema: DifferenceSettlement,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await command(api.settleBillDifference, { differenceId: difference.id, note });
      onClose();
    },
  });
  const hasNote = useHasUnsavedChanges(form);
  return (
    <FormSheet form={form} title={title} submitLabel={t`Mark as explained`} onClose={onClose}>
      <Banner tone="warning" message={advice} />
      <Facts difference={difference} hasNote={hasNote} onClose={onClose} />
      <form.AppField name="note">
        {(field) => (
          <field.Text label={t`Explanation`} hint={t`This only records why. No money moves.`} />
        )}
      </form.AppField>
    </FormSheet>
  );
}

function SettledSheet({ difference, onClose }: DifferenceProps) {
  const { title } = useDifferenceWording()(difference);
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { settledBy, settledAt, note } = difference;
  return (
    <Sheet open title={title} onClose={onClose}>
      {settledAt && note && (
        <Banner
          tone="success"
          title={`${nameOf(settledBy)} · ${dateTime(settledAt)}`}
          message={note}
        />
      )}
      <Facts difference={difference} onClose={onClose} />
    </Sheet>
  );
}

function Facts({ difference, hasNote, onClose }: DifferenceProps & { hasNote?: boolean }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const seesSales = useCan('sales.view');
  const { billed, booked, tradeNo, providerRef, orderId, orderNumber, refundId } = difference;
  const amount = (fen: number) => (fen === 0 ? '—' : <Money bold fen={fen} />);

  async function openPaper() {
    if (hasNote && !(await confirmDiscard())) return;
    onClose();
    router.push(refundId ? `/refunds/${refundId}` : `/orders/${orderId}`);
  }
  return (
    <Stack gap="sm">
      <KeyValue flush label={t`On the bill`} value={amount(billed)} />
      <KeyValue flush label={t`Booked here`} value={amount(booked)} />
      <KeyValue flush label={t`Time`} value={dateTime(difference.at)} />
      <Reference label={t`Merchant's trade number`} value={tradeNo} />
      {providerRef && <Reference label={t`Provider's trade number`} value={providerRef} />}
      {orderNumber && seesSales && (
        <Button
          icon="receipt-text"
          label={refundId ? t`Open the refund of ${orderNumber}` : t`Open order ${orderNumber}`}
          onPress={() => void openPaper()}
        />
      )}
    </Stack>
  );
}

/** These numbers are too long to stand beside their label on a phone. */
function Reference({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="xs">
      <Text muted>{label}</Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
