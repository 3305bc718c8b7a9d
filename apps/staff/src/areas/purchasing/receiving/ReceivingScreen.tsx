import { useLingui } from '@lingui/react/macro';
import { isImei, sum } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ArrivalNotice } from '@/areas/deposits';
import { ScanField, useNewImeiSamples } from '@/areas/scanning';
import { useProductSearch, useWorkplace } from '@/data';
import { Banner, Button, Screen, SplitView, useLayout } from '@/ui';
import type { Booked } from '../book-once';
import { GoodsList } from '../GoodsList';
import { DraftPane } from './DraftPane';
import { PairingQuestion, RefusedCodes } from './ScanNotices';
import { useDeliveryScans } from './useDeliveryScans';
import { useReceiptDraft } from './useReceiptDraft';

export function ReceivingScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const isPhone = useLayout() === 'phone';
  const draft = useReceiptDraft();
  const scans = useDeliveryScans(draft);
  const [query, setQuery] = useState('');
  const [booked, setBooked] = useState<Booked | null>(null);
  const products = useProductSearch(query).filter((product) => !product.service);
  const samples = useNewImeiSamples();

  const { lines } = draft;
  const count = sum(lines.map((line) => line.qty));
  const takesImeis = lines[0]?.serialTracked ?? false;
  const isChoosing = lines.length === 0 || (query !== '' && products.length > 0);

  const header = (
    <>
      <ScanField
        continuous
        // A scan before then would take the saved receipt's place.
        disabled={!draft.isLoaded}
        label={t`Search or scan`}
        placeholder={takesImeis ? t`Scan or paste IMEIs` : t`Name, pinyin or barcode`}
        value={query}
        onChangeText={setQuery}
        onScan={(code) => {
          setQuery('');
          scans.scan(code);
        }}
        prefer={takesImeis ? isImei : undefined}
        samples={takesImeis ? samples : undefined}
        status={
          scans.undecided ? (
            <PairingQuestion scans={scans} />
          ) : (
            <Banner icon="package-plus" message={t`${count} scanned`} />
          )
        }
      />
      <PairingQuestion scans={scans} />
      <RefusedCodes scans={scans} />
      {booked && (lines.length === 0 || !booked.isWhole) && <BookedNotice {...booked} />}
      {booked && lines.length === 0 && <ArrivalNotice />}
    </>
  );
  const catalogue = (
    <GoodsList
      products={products}
      onPick={(product) => {
        setQuery('');
        scans.takeProduct(product);
      }}
    />
  );
  function onBooked(latest: Booked) {
    setBooked(latest);
    scans.clearRefusals();
  }
  return (
    <Screen
      title={t`Receiving`}
      subtitle={store.name}
      scroll={false}
      actions={<Button label={t`Past receipts`} onPress={() => router.push('/receipts')} />}
      header={header}
    >
      <SplitView
        list={catalogue}
        detail={
          !(isPhone && isChoosing) && <DraftPane draft={draft} scans={scans} onBooked={onBooked} />
        }
      />
    </Screen>
  );
}

function BookedNotice({ receipt, isWhole }: Booked) {
  const { t } = useLingui();
  const count = receipt.qty;
  return (
    <Banner
      tone={isWhole ? 'success' : 'warning'}
      message={
        isWhole
          ? t`Received ${count} into stock`
          : t`${count} were received before your last changes. Take them off this list, and correct their receipt if need be.`
      }
      action={{ label: t`Open the receipt`, onPress: () => router.push(`/receipts/${receipt.id}`) }}
    />
  );
}
