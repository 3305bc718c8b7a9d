import { useLingui } from '@lingui/react/macro';
import { api, MINUTE, type Bill } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { ExportButton } from '@/areas/imports';
import { command, useApi, useDateTime } from '@/data';
import { Banner, Button, KeyValue, Loaded, Money, Screen, Section, toast, useAction } from '@/ui';
import { BillBadge } from './BillBadge';
import { Differences } from './Differences';
import { useAccountName } from './names';

export function BillScreen() {
  const { t } = useLingui();
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const query = useApi(api.getBill, { billId });
  const accountName = useAccountName();
  const { busy, run } = useAction();

  async function fetchAgain() {
    const { outcome } = await command(api.fetchBill, { billId }, { deadlineMs: 2 * MINUTE });
    if (outcome === 'ready') toast.success(t`Bill fetched`);
    else if (outcome === 'none') toast.info(t`The provider has no bill for this day.`);
    else toast.error(t`The provider did not send the bill. Try later, or upload it.`);
  }

  return (
    <Screen
      title={query.data?.day ?? t`Reconciliation`}
      subtitle={query.data && accountName(query.data)}
      actions={<ExportButton list="listBillDifferences" input={{ billId }} />}
      footer={
        <Button
          variant={query.data?.status === 'awaited' ? 'primary' : 'secondary'}
          icon="refresh-cw"
          label={t`Fetch this bill again`}
          loading={busy}
          onPress={() => run(fetchAgain)}
        />
      }
    >
      <Loaded query={query}>{(bill) => <BillContents bill={bill} />}</Loaded>
    </Screen>
  );
}

function BillContents({ bill }: { bill: Bill }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const sources = {
    awaited: '—',
    empty: t`The provider has no bill for this day.`,
    fetched: t`Fetched from the provider`,
    uploaded: t`Uploaded file`,
  };
  return (
    <>
      {bill.status === 'awaited' ? (
        <Banner
          tone="warning"
          icon="clock"
          message={t`The provider has not sent this bill, and is asked again every hour. If it stays so, test the connection in the payment settings, or upload the bill.`}
        />
      ) : (
        <Totals bill={bill} />
      )}
      <Differences billId={bill.id} />
      <Section>
        <KeyValue label={t`Status`} value={<BillBadge bill={bill} />} />
        <KeyValue label={t`Merchant account`} value={bill.merchantId} />
        <KeyValue label={t`Bill source`} value={sources[bill.status]} />
        <KeyValue label={t`Lines on the bill`} value={String(bill.lineCount)} />
        {bill.askedAt && <KeyValue label={t`Last asked for`} value={dateTime(bill.askedAt)} />}
      </Section>
    </>
  );
}

function Totals({ bill: { gross, refunds, discounts, fees, net } }: { bill: Bill }) {
  const { t } = useLingui();
  return (
    <Section>
      <KeyValue label={t`Gross`} value={<Money fen={gross} />} />
      <KeyValue label={t`Paid back`} value={<Money fen={-refunds} />} />
      {discounts !== 0 && (
        <KeyValue label={t`Merchant vouchers`} value={<Money fen={-discounts} />} />
      )}
      <KeyValue label={t`Fees`} value={<Money fen={-fees} />} />
      <KeyValue bold label={t`Net`} value={<Money bold variant="figure" fen={net} />} />
    </Section>
  );
}
