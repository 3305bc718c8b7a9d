import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type Fen, type TradeIn } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { ScanField } from '@/areas/scanning';
import { command, useApi, useApiPages, useCan, useDateTime, useWorkplace } from '@/data';
import {
  Button,
  EmptyState,
  FormSheet,
  IconButton,
  Money,
  PagedList,
  Screen,
  useAppForm,
  useSettled,
  type Column,
} from '@/ui';
import { TradeInBadge } from './names';

export function TradeInsScreen() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const [typed, setTyped] = useState('');
  const [isSettingLimit, setSettingLimit] = useState(false);
  const input = { storeId, q: useSettled(typed.trim().slice(0, 64), 150) };
  const pages = useApiPages(api.listTradeIns, input);
  const limit = useApi(api.getTradeInLimit, {}).data?.limit;
  const dateTime = useDateTime();

  const columns: Column<TradeIn>[] = [
    { title: t`Time`, width: 170, cell: ({ createdAt }) => dateTime(createdAt) },
    { title: t`Used phone`, cell: ({ model, grade }) => `${model} · ${grade}` },
    { title: t`IMEI`, width: 170, cell: ({ imei }) => imei },
    { title: t`Seller`, width: 110, cell: ({ customerName }) => customerName },
    { title: t`Status`, width: 120, cell: (tradeIn) => <TradeInBadge tradeIn={tradeIn} /> },
    {
      title: t`Buying price`,
      width: 120,
      align: 'right',
      cell: ({ price }) => <Money bold fen={price} />,
    },
  ];
  const actions = (
    <>
      {useCan('deals.configure') && (
        <IconButton
          icon="settings"
          label={t`Approval limit`}
          onPress={() => setSettingLimit(true)}
        />
      )}
      <ExportButton list="listTradeIns" input={input} />
    </>
  );
  const most = formatMoney(limit ?? 0);
  return (
    <Screen
      title={t`Trade-in`}
      subtitle={limit === undefined ? undefined : t`Approval above ${most}`}
      scroll={false}
      actions={actions}
      header={
        <ScanField
          label={t`Seller, IMEI or number`}
          value={typed}
          onChangeText={setTyped}
          onScan={setTyped}
        />
      }
      footer={
        useCan('sales.sell') && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Take in a used phone`}
            onPress={() => router.push('/trade-ins/new')}
          />
        )
      }
    >
      <PagedList
        label={t`Trade-in`}
        pages={pages}
        columns={columns}
        row={(tradeIn) => ({
          title: tradeIn.model,
          subtitle: `${tradeIn.customerName} · ${dateTime(tradeIn.createdAt).slice(5)}`,
          trailing: (
            <>
              <Money bold fen={tradeIn.price} />
              <TradeInBadge tradeIn={tradeIn} />
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/trade-ins/${id}`)}
        empty={
          <EmptyState
            icon="smartphone"
            title={t`No used phones found`}
            message={t`A used phone pays toward a new one, or is bought outright.`}
          />
        }
      />
      {isSettingLimit && limit !== undefined && (
        <LimitSheet limit={limit} onClose={() => setSettingLimit(false)} />
      )}
    </Screen>
  );
}

function LimitSheet({ limit, onClose }: { limit: Fen; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.setTradeInLimit.input,
    defaultValues: { limit },
    onSubmit: (input) => command(api.setTradeInLimit, input).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Approval limit`} onClose={onClose}>
      <form.AppField name="limit">
        {(field) => <field.Money label={t`A price above this needs a manager`} />}
      </form.AppField>
    </FormSheet>
  );
}
