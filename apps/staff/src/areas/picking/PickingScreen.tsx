import { useLingui } from '@lingui/react/macro';
import { isImei, piecesIn, type Product } from '@phone-retail/core';
import { useState, type ReactNode } from 'react';
import { refuseScan } from '@/areas/catalog';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import { useProductSearch } from '@/data';
import {
  Banner,
  Button,
  DataList,
  EmptyState,
  Pane,
  Screen,
  SplitView,
  Text,
  TextField,
  useAction,
  useLayout,
} from '@/ui';
import { DraftList } from './PickedList';
import { UnitSheet } from './UnitSheet';
import type { PickedGoods } from './usePickedGoods';

interface PickingScreenProps {
  title: string;
  subtitle: string;
  /** What the goods are picked for, above the scan field. */
  purpose: ReactNode;
  goods: PickedGoods;
  /** In place of a row for each item. */
  list?: ReactNode;
  available: (productId: string) => number;
  /** What a tap on a phone in the catalogue does. */
  phones: 'count' | 'choose' | 'scan';
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
}

/** Puts goods on a new document, by scanning or from the catalogue beside it. */
export function PickingScreen({
  title,
  subtitle,
  purpose,
  goods,
  list = <DraftList goods={goods} />,
  available,
  phones,
  submitLabel,
  onSubmit,
}: PickingScreenProps) {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const [query, setQuery] = useState('');
  const [wantsMore, setWantsMore] = useState(false);
  const [choosing, setChoosing] = useState<Product | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);
  const samples = useGoodsSamples();
  const products = useProductSearch(query, { archived: true }).filter(
    ({ id, service }) => !service && available(id) > 0,
  );
  const count = piecesIn(goods.items);
  const isBrowsing = count === 0 || query !== '' || wantsMore;

  function showDraft() {
    setQuery('');
    setWantsMore(false);
  }
  function scan(code: string) {
    showDraft();
    void goods.scan(code);
  }
  function choose(product: Product) {
    showDraft();
    if (!product.serialTracked || phones === 'count') goods.pick(product);
    else if (phones === 'choose') setChoosing(product);
    else refuseScan(t`Scan or type the phone's IMEI.`);
  }
  function submit() {
    setRefusal(null);
    run(onSubmit);
  }

  const catalogue = (
    <DataList
      label={t`Products`}
      items={products}
      keyOf={({ id }) => id}
      row={({ id, name, sku }) => ({
        title: name,
        subtitle: sku,
        trailing: Number.isFinite(available(id)) && <Text bold>{available(id)}</Text>,
      })}
      onPress={choose}
      empty={
        <EmptyState
          icon="package"
          title={t`No such goods there`}
          message={t`Try another name, or scan the box.`}
        />
      }
    />
  );
  const draft = (
    <Pane
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <Button
            variant="primary"
            size="large"
            label={submitLabel}
            disabled={count === 0}
            loading={busy}
            onPress={submit}
          />
        </>
      }
    >
      {count === 0 ? (
        <EmptyState
          icon="scan-barcode"
          title={t`Scan or choose the goods`}
          message={t`The list is kept if you leave this screen.`}
        />
      ) : (
        <>
          {list}
          {isPhone && (
            <Button icon="plus" label={t`Choose more goods`} onPress={() => setWantsMore(true)} />
          )}
          <TextField label={t`Note`} maxLength={200} value={goods.note} onChange={goods.setNote} />
        </>
      )}
    </Pane>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      header={
        <>
          {purpose}
          <ScanField
            continuous
            label={t`Search or scan`}
            placeholder={t`Name, barcode or IMEI`}
            disabled={goods.isLoading}
            value={query}
            onChangeText={setQuery}
            onScan={scan}
            prefer={isImei}
            samples={samples}
            status={<Banner icon="scan-barcode" message={t`${count} scanned`} />}
          />
        </>
      }
    >
      <SplitView
        list={
          <Pane
            scroll={false}
            footer={
              isPhone &&
              count > 0 && <Button label={t`Back to the ${count} chosen`} onPress={showDraft} />
            }
          >
            {catalogue}
          </Pane>
        }
        detail={!(isPhone && isBrowsing) && draft}
      />
      {choosing && <UnitSheet product={choosing} goods={goods} onClose={() => setChoosing(null)} />}
    </Screen>
  );
}
