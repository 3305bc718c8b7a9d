import { useLingui } from '@lingui/react/macro';
import { actionFor, api, type Flag } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { command, describeProblem, useDateTime, useNames } from '@/data';
import { Banner, Button, KeyValue, ListRow, Money, Pane, Section, toast, useAction } from '@/ui';
import { UnitChoice } from '../orders/UnitChoice';
import { FLAG_WORDING } from './flag-wording';

export function FlagDetail({ flag, onSettled }: { flag: Flag; onSettled: () => void }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  const [imei, setImei] = useState('');
  const { busy, run } = useAction();
  const { line, settledAt } = flag;
  const wording = FLAG_WORDING[flag.kind];
  const action = actionFor(flag.kind);

  async function settle() {
    if (action === 'rebind' && !imei.trim()) return toast.error(describeProblem('unit_required'));
    await command(api.settleFlag, { flagId: flag.id, action, imei: imei.trim() || undefined });
    toast.success(t`Settled`);
    onSettled();
  }

  return (
    <Pane
      footer={
        !settledAt && (
          <Button
            variant="primary"
            size="large"
            label={t(wording.action)}
            loading={busy}
            onPress={() => run(settle)}
          />
        )
      }
    >
      <Banner
        tone={settledAt ? 'success' : 'warning'}
        icon="flag"
        title={t(wording.title)}
        message={
          settledAt ? `${nameOf(flag.settledBy)} · ${dateTime(settledAt)}` : t(wording.advice)
        }
      />
      <Section>
        <ListRow
          icon="receipt-text"
          title={flag.orderNumber}
          subtitle={`${storeName(flag.storeId)} · ${nameOf(flag.staffId)}`}
          onPress={() => router.push(`/orders/${flag.orderId}`)}
        />
        {flag.amount !== null && (
          <KeyValue label={t`Amount`} value={<Money bold fen={flag.amount} />} />
        )}
        {line && <KeyValue label={line.name} value={line.imei ?? `× ${line.qty}`} />}
        {line && flag.currentPrice !== null && (
          <KeyValue label={t`Price on the receipt`} value={<Money fen={line.listPrice} />} />
        )}
        {flag.currentPrice !== null && (
          <KeyValue label={t`Price on the list`} value={<Money fen={flag.currentPrice} />} />
        )}
      </Section>
      {line && action === 'rebind' && !settledAt && (
        <UnitChoice
          productId={line.productId}
          storeId={flag.storeId}
          imei={imei}
          onChange={setImei}
        />
      )}
    </Pane>
  );
}
