import { useLingui } from '@lingui/react/macro';
import {
  api,
  groupByProduct,
  isImei,
  piecesIn,
  piecesOf,
  stillInTransit,
  transferExcess,
  PickedItem,
  type Transfer,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePickedGoods, useShelf, type PickedGoods } from '@/areas/picking';
import { ScanField } from '@/areas/scanning';
import { command, describeProblem, useApi, useDemo, useStock } from '@/data';
import {
  Banner,
  Button,
  confirm,
  EmptyState,
  goBack,
  Loaded,
  Screen,
  toast,
  useAction,
} from '@/ui';
import { AwaitedProduct } from './AwaitedProduct';
import { useJourney } from './useJourney';

const ROUTES = {
  dispatch: api.dispatchTransfer,
  receive: api.receiveTransfer,
  recall: api.recallTransfer,
};
type Step = keyof typeof ROUTES;

/** Scanning a transfer's goods: out of the sender, into the receiver, or back into the sender. */
export function TransferStepScreen() {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ transferId: string; step: string }>();
  const step = params.step === 'dispatch' || params.step === 'recall' ? params.step : 'receive';
  const query = useApi(api.getTransfer, { transferId: params.transferId }, { fresh: true });
  const title = {
    dispatch: t`Scan and dispatch`,
    receive: t`Scan and receive`,
    recall: t`Take back`,
  }[step];

  const expected = query.data ? expectedOf(query.data, step) : [];
  if (query.data && expected.length > 0)
    return <Scanning title={title} transfer={query.data} step={step} expected={expected} />;
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="truck"
            title={t`Nothing to scan`}
            message={describeProblem('transfer_moved_on')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function expectedOf({ status, lines, steps }: Transfer, step: Step): PickedItem[] {
  if (step === 'dispatch') return status === 'approved' ? lines : [];
  // Without their cost, since what is scanned is saved on the device.
  return stillInTransit(steps).map((item) => PickedItem.parse(item));
}

interface ScanningProps {
  title: string;
  transfer: Transfer;
  step: Step;
  expected: PickedItem[];
}

function Scanning({ title, transfer, step, expected }: ScanningProps) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);
  const journeyOf = useJourney();
  const isDispatch = step === 'dispatch';
  const shelf = useShelf(transfer.fromStoreId, 'in_stock');
  const goods = usePickedGoods(`${step} ${transfer.id}`, {
    excess: (productId, items) => transferExcess(productId, items, expected),
    unitFault: isDispatch ? shelf.rules.unitFault : () => 'transfer_lacks_goods',
    awaited: isDispatch ? [] : expected,
    booked: transfer.steps,
  });
  const samples = useNextCodeSample(expected, goods);
  const count = piecesIn(goods.items);
  const total = piecesIn(expected);
  const wasScannedBefore =
    isDispatch && expected.every((item) => item.unitId ?? !item.serialTracked);

  const submitLabels = {
    dispatch: t`Dispatch ${count} of ${total}`,
    receive: t`Take in ${count} of ${total}`,
    recall: t`Take back ${count} of ${total}`,
  };

  function confirmShort() {
    const missing = total - count;
    return confirm({
      title: t`${missing} not scanned`,
      message: isDispatch
        ? t`Only what was scanned is sent. The rest needs a new transfer.`
        : t`What was scanned can be sold at once. The rest stays in transit.`,
      confirmLabel: t`Go on with ${count}`,
      cancelLabel: t`Keep scanning`,
    });
  }
  async function submit() {
    setRefusal(count === 0 ? t`Scan the goods first.` : null);
    if (count === 0 || (count < total && !(await confirmShort()))) return;
    const { isWhole } = await goods.submit(
      ({ id, lines }) => command(ROUTES[step], { transferId: transfer.id, id, lines }),
      ({ steps }, id) => steps.find((each) => each.id === id)?.items ?? [],
    );
    if (!isWhole) return;
    toast.success(isDispatch ? t`Dispatched ${count}` : t`Received ${count} into stock`);
    goBack();
  }
  function scan(code: string) {
    setText('');
    setRefusal(null);
    void goods.scan(code);
  }

  return (
    <Screen
      title={title}
      subtitle={journeyOf(transfer)}
      header={
        <ScanField
          continuous
          label={t`Scan an IMEI or barcode`}
          placeholder={t`Scan an IMEI or barcode`}
          disabled={goods.isLoading}
          value={text}
          onChangeText={setText}
          onScan={scan}
          prefer={isImei}
          samples={samples}
          status={<Banner icon="scan-barcode" message={t`${count} of ${total} scanned`} />}
        />
      }
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <Button
            variant="primary"
            size="large"
            label={submitLabels[step]}
            dimmed={count === 0}
            loading={busy}
            onPress={() => run(submit)}
          />
        </>
      }
    >
      {wasScannedBefore && count === 0 && (
        <Button
          icon="list-checks"
          label={t`Fill in as requested`}
          onPress={() => goods.setItems(expected)}
        />
      )}
      {/* Scans that a colleague has received meanwhile stay listed, so that they can be taken off. */}
      {groupByProduct([...expected, ...goods.items]).map((product) => (
        <AwaitedProduct
          key={product.productId}
          product={product}
          limit={piecesOf(product.productId, expected)}
          units={
            isDispatch ? [] : expected.filter(({ productId }) => productId === product.productId)
          }
          goods={goods}
        />
      ))}
    </Screen>
  );
}

/** In the demo: the IMEI of a phone that is still to be scanned. */
function useNextCodeSample(expected: readonly PickedItem[], { items }: PickedGoods) {
  const { t } = useLingui();
  const stock = useStock();
  if (!useDemo()) return undefined;
  const scanned = new Set(items.flatMap(({ codes }) => codes));
  const code = expected
    .filter(({ productId }) => piecesOf(productId, items) < piecesOf(productId, expected))
    .flatMap(
      ({ productId, codes }) =>
        codes[0] ?? stock.unitsOf(productId).flatMap(({ imei }) => imei ?? []),
    )
    .find((each) => !scanned.has(each));
  return code ? [{ label: t`IMEI`, code }] : [];
}
