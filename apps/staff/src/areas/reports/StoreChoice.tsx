import { useLingui } from '@lingui/react/macro';
import { useCan, useWorkplace } from '@/data';
import { asOptions, Select, Stack } from '@/ui';
import { choose, useReportChoice } from './navigation';

/** The store that the report is narrowed to, if any, and a name for what it covers. */
export function useStoreScope() {
  const { t } = useLingui();
  const { stores, store, user } = useWorkplace();
  const { storeId } = useReportChoice();
  const seesStores = useCan('sales.takings');
  const chosen = stores.find(({ id }) => id === storeId);
  const place = chosen?.name ?? (stores.length > 1 ? t`All my stores` : store.name);
  return { storeId: chosen?.id, name: seesStores ? place : `${user.name} · ${place}` };
}

export function StoreChoice() {
  const { t } = useLingui();
  const { stores } = useWorkplace();
  const { storeId } = useStoreScope();
  if (stores.length < 2) return null;
  return (
    <Stack grow>
      <Select<string | undefined>
        label={t`Store`}
        options={[{ value: undefined, label: t`All my stores` }, ...asOptions(stores)]}
        value={storeId}
        onChange={(chosen) => choose({ storeId: chosen })}
      />
    </Stack>
  );
}
