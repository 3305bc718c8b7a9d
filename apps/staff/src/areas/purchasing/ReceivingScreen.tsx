import { useLingui } from '@lingui/react/macro';
import { sum } from '@phone-retail/core';
import { useState } from 'react';
import { NoProducts } from '@/areas/catalog';
import { ScanField, useNewImeiSamples } from '@/areas/scanning';
import { useProductSearch, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  DataList,
  EmptyState,
  Pane,
  Screen,
  SplitView,
  toast,
  useAction,
  useLayout,
} from '@/ui';
import { ReceiptLineCard } from './ReceiptLineCard';
import { useReceiptDraft } from './useReceiptDraft';

export function ReceivingScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const isPhone = useLayout() === 'phone';
  const draft = useReceiptDraft();
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);
  const products = useProductSearch(query).filter((product) => !product.service);
  const samples = useNewImeiSamples();

  const { lines = [] } = draft;
  const count = sum(lines.map((line) => line.qty));
  const takesImeis = lines[0]?.serialTracked ?? false;
  const isChoosing = lines.length === 0 || (query !== '' && products.length > 0);

  function scan(code: string) {
    setQuery('');
    void draft.scan(code);
  }
  async function submit() {
    const empty = lines.find((line) => line.qty === 0)?.name;
    setRefusal(empty ? t`Scan the IMEIs of ${empty}, or remove it.` : null);
    if (empty) return;
    await draft.submit();
    toast.success(t`Received ${count} into stock`);
  }

  const catalogue = (
    <DataList
      label={t`Products`}
      items={products}
      keyOf={({ id }) => id}
      row={({ name, sku }) => ({ title: name, subtitle: sku })}
      onPress={(product) => {
        setQuery('');
        draft.addProduct(product);
      }}
      empty={<NoProducts />}
    />
  );
  const receipt = (
    <Pane
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <Button
            variant="primary"
            size="large"
            label={t`Receive ${count}`}
            disabled={lines.length === 0}
            loading={busy}
            onPress={() => run(submit)}
          />
        </>
      }
    >
      {lines.length === 0 && (
        <EmptyState
          icon="package-plus"
          title={t`Scan or choose a product`}
          message={t`For phones, then scan each IMEI.`}
        />
      )}
      {lines.map((line, index) => (
        <ReceiptLineCard
          key={line.productId}
          line={line}
          isCurrent={index === 0}
          onChange={draft.replace}
          onRemove={() => draft.remove(line.productId)}
        />
      ))}
    </Pane>
  );

  return (
    <Screen
      title={t`Receiving`}
      subtitle={store.name}
      scroll={false}
      header={
        <ScanField
          continuous
          label={t`Search or scan`}
          placeholder={takesImeis ? t`Scan or paste IMEIs` : t`Name, pinyin or barcode`}
          value={query}
          onChangeText={setQuery}
          onScan={scan}
          samples={takesImeis ? samples : undefined}
          status={<Banner icon="package-plus" message={t`${count} scanned`} />}
        />
      }
    >
      <SplitView list={catalogue} detail={!(isPhone && isChoosing) && receipt} />
    </Screen>
  );
}
