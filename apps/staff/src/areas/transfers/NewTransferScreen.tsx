import { useLingui } from '@lingui/react/macro';
import { api, piecesIn, type Store } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { PickingScreen, usePickedGoods, useShelf } from '@/areas/picking';
import {
  command,
  useCan,
  useCollection,
  useIsLoaded,
  useSavedWork,
  useWorkplace,
  type SavedWork,
} from '@/data';
import { EmptyState, ListRow, LoadingState, Screen, Section, Select } from '@/ui';

type Direction = 'in' | 'out';

/** The other store of each direction's draft. */
const PARTNERS: SavedWork<Partial<Record<Direction, string>>> = {
  name: 'transfer-partners-1',
  initial: {},
};

export function NewTransferScreen() {
  const { t } = useLingui();
  const direction: Direction = useLocalSearchParams().direction === 'in' ? 'in' : 'out';
  const { storeId } = useWorkplace();
  const partners = useSavedWork(PARTNERS);
  const isLoaded = useIsLoaded('stores') && partners.value !== null;
  const others = useCollection('stores').filter(({ id, active }) => active && id !== storeId);
  const partner =
    others.length === 1 ? others[0] : others.find(({ id }) => id === partners.value?.[direction]);
  const choose = (id: string | undefined) =>
    partners.update((chosen) => ({ ...chosen, [direction]: id }));

  const title = direction === 'in' ? t`Ask for goods` : t`Send goods`;
  const question = direction === 'in' ? t`From which store` : t`To which store`;
  if (partner) {
    const form = { title, question, direction, partner, others, onChoose: choose };
    return <TransferForm {...form} />;
  }
  return (
    <Screen title={title}>
      {!isLoaded && <LoadingState />}
      {isLoaded && others.length === 0 && (
        <EmptyState
          icon="store"
          title={t`There is no other store`}
          message={t`The owner adds stores in Settings.`}
        />
      )}
      {isLoaded && others.length > 0 && (
        <Section title={question}>
          {others.map(({ id, name, address }) => (
            <ListRow
              key={id}
              icon="store"
              title={name}
              subtitle={address || undefined}
              onPress={() => void choose(id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

interface TransferFormProps {
  title: string;
  question: string;
  direction: Direction;
  partner: Store;
  others: readonly Store[];
  onChoose: (storeId: string | undefined) => Promise<unknown>;
}

function TransferForm({
  title,
  question,
  direction,
  partner,
  others,
  onChoose,
}: TransferFormProps) {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const isSending = direction === 'out';
  const [from, to] = isSending ? [store, partner] : [partner, store];
  const { available, rules } = useShelf(from.id, 'in_stock');
  // Which of its phones to send is for the sending store to say.
  const goods = usePickedGoods(
    `transfer ${direction}`,
    isSending ? rules : { excess: rules.excess },
  );
  const leavesNow = useCan('stock.approve') && isSending;
  const count = piecesIn(goods.items);

  async function submit() {
    const trip = { fromStoreId: from.id, toStoreId: to.id, dispatch: leavesNow };
    const { reply } = await goods.submit(
      (draft) => command(api.createTransfer, { ...draft, ...trip }),
      ({ lines }) => lines,
    );
    router.replace(`/transfers/${reply.id}`);
    // So that the next transfer cannot go to this store by oversight.
    await onChoose(undefined);
  }

  return (
    <PickingScreen
      title={title}
      subtitle={store.name}
      purpose={
        <Select
          label={question}
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
          value={partner.id}
          onChange={(id) => void onChoose(id)}
        />
      }
      goods={goods}
      available={available}
      phones={isSending ? 'choose' : 'count'}
      submitLabel={leavesNow ? t`Dispatch ${count}` : t`Request a transfer of ${count}`}
      onSubmit={submit}
    />
  );
}
