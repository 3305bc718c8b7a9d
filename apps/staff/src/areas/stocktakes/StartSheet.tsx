import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { command, newId, useCollection, useWorkplace } from '@/data';
import { Banner, Button, RadioRow, Sheet, useAction } from '@/ui';
import { useScopeName } from './labels';

export function StartSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const products = useCollection('products');
  const scopeName = useScopeName();
  const [id] = useState(newId);
  const [category, setCategory] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);

  const categories = useMemo(
    () => [...new Set(products.flatMap((each) => (each.service ? [] : each.category)))].sort(),
    [products],
  );

  async function start() {
    await command(api.openStocktake, { id, storeId, category });
    onClose();
    router.push(`/stocktakes/${id}`);
  }

  return (
    <Sheet
      open
      title={t`What to count`}
      padded={false}
      onClose={onClose}
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <Button
            variant="primary"
            size="large"
            label={t`Start counting`}
            loading={busy}
            onPress={() => run(start)}
          />
        </>
      }
    >
      {[null, ...categories].map((option, index) => (
        <RadioRow
          key={index}
          label={scopeName(option)}
          value={option === category}
          onChange={() => setCategory(option)}
        />
      ))}
    </Sheet>
  );
}
