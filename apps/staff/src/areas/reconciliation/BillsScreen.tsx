import { useLingui } from '@lingui/react/macro';
import {
  api,
  BILL_LIMITS,
  formatMoney,
  MINUTE,
  toBillUpload,
  type Bill,
  type InputOf,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useMethodNames } from '@/areas/payments';
import { command, useApiPages } from '@/data';
import { pickFile } from '@/device/files';
import {
  Banner,
  Button,
  Chips,
  EmptyState,
  Money,
  PagedList,
  Row,
  Screen,
  Stack,
  toast,
  useAction,
  type Column,
} from '@/ui';
import { BillBadge } from './BillBadge';
import { useAccountName } from './names';

const FILTERS = {
  all: {},
  open: { only: 'open' },
  wechat: { provider: 'wechat' },
  alipay: { provider: 'alipay' },
} satisfies Record<string, InputOf<typeof api.listBills>>;

const openBill = ({ id }: Bill) => router.push(`/reconciliation/${id}`);

export function BillsScreen() {
  const { t } = useLingui();
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const [refusal, setRefusal] = useState<string | null>(null);
  const pages = useApiPages(api.listBills, FILTERS[filter]);
  const uploading = useAction(setRefusal);
  const collecting = useAction();
  const methods = useMethodNames();
  const accountName = useAccountName();

  async function upload() {
    setRefusal(null);
    const file = await pickFile({ maxBytes: BILL_LIMITS.fileBytes });
    if (!file) return;
    const { items } = await command(api.uploadBill, toBillUpload(file.bytes), {
      deadlineMs: 2 * MINUTE,
    });
    if (items.every(({ status }) => status === 'fetched'))
      toast.info(t`This bill has already come from the provider, and that copy is kept.`);
    else toast.success(t`Bill uploaded`);
    if (items[0] && items.length === 1) openBill(items[0]);
  }

  async function collect() {
    await command(api.collectBills, {});
    toast.info(t`Asking for the bills that are due. Yesterday's is ready after 10:00.`);
  }

  const filters: { value: typeof filter; label: string }[] = [
    { value: 'all', label: t`All` },
    { value: 'open', label: t`To check` },
    { value: 'wechat', label: methods.wechat },
    { value: 'alipay', label: methods.alipay },
  ];
  const total = (title: string, name: 'gross' | 'refunds' | 'fees' | 'net'): Column<Bill> => ({
    title,
    width: 125,
    align: 'right',
    cell: (bill) =>
      bill.status === 'awaited' ? '—' : <Money bold={name === 'net'} fen={bill[name]} />,
  });
  const columns: Column<Bill>[] = [
    { title: t`Bill date`, width: 125, cell: (bill) => bill.day },
    { title: t`Merchant account`, cell: accountName },
    { title: t`Status`, width: 120, cell: (bill) => <BillBadge bill={bill} /> },
    total(t`Gross`, 'gross'),
    total(t`Paid back`, 'refunds'),
    total(t`Fees`, 'fees'),
    total(t`Net`, 'net'),
  ];

  function summaryOf(bill: Bill) {
    const fees = formatMoney(bill.fees);
    return bill.lineCount > 0 ? t`Fees ${fees}` : undefined;
  }

  return (
    <Screen
      title={t`Reconciliation`}
      scroll={false}
      actions={<ExportButton list="listBills" input={FILTERS[filter]} />}
      header={
        <Stack gap="sm">
          <Chips label={t`Status`} options={filters} value={filter} onChange={setFilter} />
          {refusal && <Banner tone="danger" title={t`The bill was not read`} message={refusal} />}
        </Stack>
      }
      footer={
        <Row>
          <Button
            icon="upload"
            label={t`Upload a bill`}
            loading={uploading.busy}
            onPress={() => uploading.run(upload)}
          />
          <Button
            grow
            variant="primary"
            icon="download"
            label={t`Fetch bills now`}
            loading={collecting.busy}
            onPress={() => collecting.run(collect)}
          />
        </Row>
      }
    >
      <PagedList
        label={t`Reconciliation`}
        pages={pages}
        columns={columns}
        row={(bill) => ({
          title: `${bill.day.slice(5)} ${accountName(bill)}`,
          subtitle: summaryOf(bill),
          trailing: (
            <>
              {bill.lineCount > 0 && <Money bold fen={bill.net} />}
              <BillBadge bill={bill} />
            </>
          ),
        })}
        onPress={openBill}
        empty={
          filter === 'open' ? (
            <EmptyState icon="circle-check" tone="success" title={t`Every bill is reconciled`} />
          ) : (
            <EmptyState
              icon="list-checks"
              title={t`No bills yet`}
              message={t`Once WeChat Pay or Alipay is set up, each day's bill is fetched after 10:00 the next morning.`}
            />
          )
        }
      />
    </Screen>
  );
}
