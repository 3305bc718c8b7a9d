import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, piecesIn, sum } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PickingScreen } from '@/areas/picking';
import { useApi, useIsLoaded } from '@/data';
import { Button, Row, Stack, Text } from '@/ui';
import { DraftGoods } from './DraftGoods';
import { PasteSheet } from './PasteSheet';
import { useWholesaleDraft } from './useWholesaleDraft';

export function NewOrderScreen() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const account = useApi(api.getTradeAccount, { customerId }).data;
  const draft = useWholesaleDraft(customerId);
  const knowsUnits = useIsLoaded('units');
  const [isPasting, setPasting] = useState(false);
  const { goods } = draft;
  const count = piecesIn(goods.items);
  const total = formatMoney(
    sum(goods.items.map(({ productId, qty }) => draft.priceOf(productId) * qty)),
  );
  const free = account && formatMoney(Math.max(0, account.creditLimit - account.owed));

  async function submit() {
    const { id } = await draft.submit();
    router.replace(`/wholesale/orders/${id}`);
  }

  return (
    <PickingScreen
      title={t`Wholesale order`}
      subtitle={account?.name ?? ''}
      purpose={
        <Row>
          <Stack grow>
            {free !== undefined && <Text muted>{t`${free} of credit is free`}</Text>}
          </Stack>
          <Button
            icon="clipboard-list"
            label={t`Paste IMEIs`}
            disabled={goods.isLoading || !knowsUnits}
            onPress={() => setPasting(true)}
          />
          {isPasting && <PasteSheet draft={draft} onClose={() => setPasting(false)} />}
        </Row>
      }
      goods={goods}
      list={<DraftGoods draft={draft} />}
      available={draft.available}
      phones="choose"
      submitLabel={t`Order ${count} for ${total}`}
      onSubmit={submit}
    />
  );
}
