import { useLingui } from '@lingui/react/macro';
import { ADJUSTMENT_MOVES, AdjustmentKind, api, piecesIn } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { PickingScreen, usePickedGoods, useShelf } from '@/areas/picking';
import { ADJUSTMENT_NAMES, command, useCan, useWorkplace } from '@/data';
import { Select } from '@/ui';
import { ADJUSTMENT_HINTS } from './hints';

export function NewAdjustmentScreen() {
  const { t } = useLingui();
  const { storeId, store } = useWorkplace();
  const kind = AdjustmentKind.catch('damage').parse(useLocalSearchParams().kind);
  const pile = ADJUSTMENT_MOVES[kind].from;
  const { available, rules } = useShelf(storeId, pile);
  // By pile, so that a change from damaged to lost keeps what has been scanned.
  const goods = usePickedGoods(`adjustment ${pile}`, rules);
  const actsAtOnce = useCan('stock.approve');
  const count = piecesIn(goods.items);

  async function submit() {
    const { reply } = await goods.submit(
      (draft) => command(api.createAdjustment, { ...draft, storeId, kind }),
      ({ lines }) => lines,
    );
    router.replace(`/adjustments/${reply.id}`);
  }

  return (
    <PickingScreen
      title={t`New adjustment`}
      subtitle={store.name}
      purpose={
        <Select
          label={t`Kind of adjustment`}
          options={AdjustmentKind.options.map((value) => ({
            value,
            label: t(ADJUSTMENT_NAMES[value]),
            hint: t(ADJUSTMENT_HINTS[value]),
          }))}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
        />
      }
      goods={goods}
      available={available}
      phones={pile === 'in_stock' ? 'choose' : 'scan'}
      submitLabel={actsAtOnce ? t`Adjust ${count}` : t`Ask to adjust ${count}`}
      onSubmit={submit}
    />
  );
}
