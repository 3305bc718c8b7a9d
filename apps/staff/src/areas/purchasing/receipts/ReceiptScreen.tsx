import { useLingui } from '@lingui/react/macro';
import { api, type CorrectedReceipt } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApi } from '@/data';
import { Loaded, Pane, Screen, Segmented, SplitView, useLayout } from '@/ui';
import { ReceiptFacts } from './ReceiptFacts';
import { ReceiptLines } from './ReceiptLines';

export function ReceiptScreen() {
  const { t } = useLingui();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const query = useApi(api.getStockReceipt, { receiptId });
  const title = query.data?.kind === 'return' ? t`Return to supplier` : t`Stock receipt`;
  return (
    <Screen
      title={title}
      subtitle={query.data?.number}
      scroll={false}
      actions={<ExportButton list="listStockReceiptLines" input={{ receiptId }} />}
    >
      <Loaded query={query}>{(receipt) => <ReceiptDetail receipt={receipt} />}</Loaded>
    </Screen>
  );
}

function ReceiptDetail({ receipt }: { receipt: CorrectedReceipt }) {
  const { t } = useLingui();
  const isPhone = useLayout() === 'phone';
  const [showsFacts, setShowsFacts] = useState(false);
  const { qty } = receipt;
  const sides = [
    { value: false, label: t`Goods (${qty})` },
    { value: true, label: t`Receipt details` },
  ];
  return (
    <Pane
      scroll={false}
      header={
        isPhone && (
          <Segmented
            label={t`Stock receipt`}
            options={sides}
            value={showsFacts}
            onChange={setShowsFacts}
          />
        )
      }
    >
      <SplitView
        narrow="detail"
        list={<ReceiptLines receipt={receipt} />}
        detail={(showsFacts || !isPhone) && <ReceiptFacts receipt={receipt} />}
      />
    </Pane>
  );
}
