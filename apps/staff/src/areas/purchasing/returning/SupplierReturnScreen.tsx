import { useLingui } from '@lingui/react/macro';
import { isImei, readLabel, sum, unitCodesOn } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCodeLookup } from '@/areas/catalog';
import { ScanField } from '@/areas/scanning';
import { useProductSearch, useWorkplace } from '@/data';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  IconButton,
  KeyValue,
  Money,
  MoneyField,
  Pane,
  Row,
  Screen,
  Section,
  SplitView,
  Stack,
  Stepper,
  SwitchRow,
  Text,
  TextField,
  toast,
  useAction,
  useLayout,
} from '@/ui';
import { GoodsList } from '../GoodsList';
import { SupplierChoice } from '../suppliers/SupplierChoice';
import { creditFor, useReturnDraft, type ReturnDraft, type ReturnLine } from './useReturnDraft';

export function SupplierReturnScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const isPhone = useLayout() === 'phone';
  const draft = useReturnDraft();
  const lookUp = useCodeLookup();
  const [query, setQuery] = useState('');
  const products = useProductSearch(query).filter(
    (product) => !product.service && !product.serialTracked,
  );
  const isChoosing = query !== '' && products.length > 0;

  async function scan(text: string) {
    setQuery('');
    const imei = unitCodesOn(readLabel(text)).find(({ code }) => isImei(code));
    const match = await lookUp(imei?.code ?? text);
    if (match) draft.add(match);
  }
  const catalogue = (
    <GoodsList
      products={products}
      onPick={(product) => {
        setQuery('');
        draft.add({ product, unit: null });
      }}
    />
  );
  return (
    <Screen
      title={t`Return to supplier`}
      subtitle={store.name}
      scroll={false}
      header={
        <ScanField
          continuous
          label={t`Search or scan`}
          placeholder={t`IMEI, or an accessory's name`}
          value={query}
          onChangeText={setQuery}
          onScan={(text) => void scan(text)}
          prefer={isImei}
        />
      }
    >
      <SplitView
        list={catalogue}
        detail={!(isPhone && isChoosing) && <ReturnPane draft={draft} />}
      />
    </Screen>
  );
}

function ReturnPane({ draft }: { draft: ReturnDraft }) {
  const { t } = useLingui();
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);
  const { lines, supplier } = draft;
  const count = sum(lines.map(({ qty }) => qty));
  const credit = creditFor(lines);

  async function submit() {
    const unpriced = lines.find((line) => line.unitCost === null)?.name;
    if (!supplier) return setRefusal(t`Choose the supplier that the goods go back to.`);
    if (unpriced) return setRefusal(t`Enter the cost of ${unpriced}.`);
    setRefusal(null);
    const { receipt, isWhole } = await draft.submit(supplier.id);
    if (!isWhole) {
      const { qty, number } = receipt;
      return setRefusal(
        t`${qty} went back on ${number} before your last changes. Take them off this list, or reverse that return.`,
      );
    }
    toast.success(t`The goods have left stock`);
    router.replace(`/receipts/${receipt.id}`);
  }
  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      {count > 0 && (
        <KeyValue flush label={t`Off the debt`} value={<Money variant="title" fen={credit} />} />
      )}
      <Button
        variant="primary"
        size="large"
        label={t`Send ${count} back`}
        disabled={count === 0}
        loading={busy}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Pane footer={footer}>
      <Section>
        <SupplierChoice value={supplier} onChange={(chosen) => draft.edit({ supplier: chosen })} />
      </Section>
      {lines.map((line) => (
        <ReturnLineCard key={line.key} line={line} draft={draft} />
      ))}
      {count > 0 ? (
        <TextField
          label={t`Note`}
          maxLength={200}
          value={draft.note}
          onChange={(note) => draft.edit({ note })}
        />
      ) : (
        <EmptyState
          icon="undo-2"
          title={t`Scan what goes back`}
          message={t`Faulty goods can go back as well as those on sale.`}
        />
      )}
    </Pane>
  );
}

function ReturnLineCard({ line, draft }: { line: ReturnLine; draft: ReturnDraft }) {
  const { t } = useLingui();
  const { name, imei } = line;
  const change = (changes: Partial<ReturnLine>) => draft.replace({ ...line, ...changes });
  return (
    <Section padded>
      <Row>
        <Stack grow gap="none">
          <Text bold>{name}</Text>
          {imei && (
            <Text variant="secondary" muted>
              {imei}
            </Text>
          )}
        </Stack>
        {imei && line.faulty && <Badge tone="danger" label={t`Faulty stock`} />}
        <IconButton icon="trash" label={t`Remove ${name}`} onPress={() => draft.remove(line)} />
      </Row>
      <Row align="flex-end">
        <Stack grow>
          <MoneyField
            label={t`Credit each`}
            value={line.unitCost}
            onChange={(unitCost) => change({ unitCost })}
          />
        </Stack>
        {!imei && (
          <Stepper label={t`Quantity`} value={line.qty} onChange={(qty) => change({ qty })} />
        )}
      </Row>
      {!imei && (
        <SwitchRow
          flush
          label={t`From the faulty goods`}
          value={line.faulty}
          onChange={(faulty) => change({ faulty })}
        />
      )}
    </Section>
  );
}
