import { useLingui } from '@lingui/react/macro';
import {
  api,
  formatMoney,
  isInHand,
  type InHandMethod,
  type Order,
  type OrderChange,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CustomerChoice, useCustomerName } from '@/areas/customers';
import { useMethodNames } from '@/areas/payments';
import { command, useApi, useCollection, useNames } from '@/data';
import {
  asOptions,
  Banner,
  Button,
  goBack,
  Loaded,
  Pane,
  RadioRow,
  Screen,
  Section,
  Segmented,
  Select,
  TextField,
  toast,
  useAction,
} from '@/ui';
import { UnitChoice } from './UnitChoice';

export function CorrectionScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useApi(api.getOrder, { orderId });
  return (
    <Screen title={t`Correct the order`} subtitle={query.data?.number} scroll={false}>
      <Loaded query={query}>{(order) => <CorrectionForm order={order} />}</Loaded>
    </Screen>
  );
}

/** What can be corrected in this order, each as the change that starts from how it stands. */
function useSubjects({ salespersonId, customerId, lines, payments }: Order) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const customerName = useCustomerName(customerId);
  const methodNames = useMethodNames();
  const subjects: { label: string; hint: string; change: OrderChange }[] = [
    {
      label: t`Salesperson`,
      hint: nameOf(salespersonId),
      change: { kind: 'salesperson', salespersonId },
    },
    { label: t`Customer`, hint: customerName || '—', change: { kind: 'customer', customerId } },
  ];
  for (const { id, name, imei } of lines) {
    if (imei)
      subjects.push({
        label: name,
        hint: imei,
        change: { kind: 'unit', orderLineId: id, imei: '' },
      });
  }
  for (const { id, method, amount, reference } of payments) {
    if (!isInHand(method)) continue;
    const change = {
      kind: 'payment',
      paymentId: id,
      method,
      reference: reference ?? undefined,
    } as const;
    subjects.push({ label: methodNames[method], hint: formatMoney(amount), change });
  }
  return subjects;
}

function CorrectionForm({ order }: { order: Order }) {
  const { t } = useLingui();
  const subjects = useSubjects(order);
  const [chosen, setChosen] = useState<{ index: number; change: OrderChange } | null>(null);
  const [reason, setReason] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);

  async function submit() {
    if (!chosen) return setRefusal(t`Choose what is wrong.`);
    const { index, change } = chosen;
    const lacksReference =
      change.kind === 'payment' && change.method === 'outside' && !change.reference;
    if (lacksReference || JSON.stringify(change) === JSON.stringify(subjects[index]?.change))
      return setRefusal(t`Enter what it should be.`);
    if (!reason.trim()) return setRefusal(t`Give a reason.`);
    await command(api.correctOrder, { orderId: order.id, change, reason });
    toast.success(t`Corrected`);
    goBack(`/orders/${order.id}`);
  }

  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      <Button
        variant="primary"
        size="large"
        label={t`Save the correction`}
        loading={busy}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Pane footer={footer}>
      <Section title={t`What is wrong?`}>
        {subjects.map(({ label, hint, change }, index) => (
          <RadioRow
            key={index}
            label={label}
            hint={hint}
            value={chosen?.index === index}
            onChange={() => setChosen({ index, change })}
          />
        ))}
      </Section>
      {chosen && (
        <>
          <ChangeFields
            order={order}
            change={chosen.change}
            onChange={(change) => setChosen({ ...chosen, change })}
          />
          <TextField label={t`Reason`} maxLength={200} value={reason} onChange={setReason} />
        </>
      )}
    </Pane>
  );
}

interface ChangeFieldsProps {
  order: Order;
  change: OrderChange;
  onChange: (change: OrderChange) => void;
}

function ChangeFields({ order: { storeId, lines }, change, onChange }: ChangeFieldsProps) {
  const { t } = useLingui();
  const names = useMethodNames();
  const colleagues = useCollection('colleagues').filter(
    (person) => person.active && person.storeIds.includes(storeId),
  );

  switch (change.kind) {
    case 'salesperson':
      return (
        <Select
          label={t`Really sold by`}
          options={asOptions(colleagues)}
          value={change.salespersonId}
          onChange={(salespersonId) => onChange({ ...change, salespersonId })}
        />
      );
    case 'customer':
      return (
        <CustomerChoice
          customerId={change.customerId}
          onChange={(customerId) => onChange({ ...change, customerId })}
        />
      );
    case 'unit': {
      const productId = lines.find(({ id }) => id === change.orderLineId)?.productId ?? '';
      return (
        <UnitChoice
          productId={productId}
          storeId={storeId}
          imei={change.imei}
          onChange={(imei) => onChange({ ...change, imei })}
        />
      );
    }
    case 'payment':
      return (
        <>
          <Segmented<InHandMethod>
            label={t`Really paid by`}
            options={[
              { value: 'cash', label: names.cash },
              { value: 'outside', label: names.outside },
            ]}
            value={change.method}
            onChange={(method) => onChange({ ...change, method })}
          />
          {change.method === 'outside' && (
            <TextField
              label={t`Reference`}
              maxLength={60}
              value={change.reference ?? ''}
              onChange={(text) => onChange({ ...change, reference: text || undefined })}
            />
          )}
        </>
      );
  }
}
