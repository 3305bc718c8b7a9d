import { useLingui } from '@lingui/react/macro';
import { formatMoney, groupByProduct } from '@phone-retail/core';
import { useState } from 'react';
import {
  Button,
  DataList,
  IconButton,
  ListRow,
  Money,
  MoneyField,
  Pane,
  Row,
  Section,
  Sheet,
  Stepper,
} from '@/ui';
import type { WholesaleDraft } from './useWholesaleDraft';

type Group = ReturnType<typeof groupByProduct>[number];

/** A row for each product, since an order may hold hundreds of one phone. */
export function DraftGoods({ draft }: { draft: WholesaleDraft }) {
  const [openId, setOpenId] = useState<string | null>(null);
  const groups = groupByProduct(draft.goods.items);
  const opened = groups.find(({ productId }) => productId === openId);
  // Its last piece has been taken off. A new scan must not open it again.
  if (openId && !opened) setOpenId(null);
  return (
    <>
      <Section>
        {groups.map(({ productId, name, qty }) => (
          <ListRow
            key={productId}
            title={name}
            subtitle={`${formatMoney(draft.priceOf(productId))} × ${qty}`}
            trailing={<Money bold fen={draft.priceOf(productId) * qty} />}
            chevron
            onPress={() => setOpenId(productId)}
          />
        ))}
      </Section>
      {opened && <GroupSheet draft={draft} group={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

interface GroupSheetProps {
  draft: WholesaleDraft;
  group: Group;
  onClose: () => void;
}

function GroupSheet({
  draft,
  group: { productId, name, serialTracked, items },
  onClose,
}: GroupSheetProps) {
  const { t } = useLingui();
  const { goods } = draft;
  const [price, setPrice] = useState<number | null>(draft.priceOf(productId));
  const listed = formatMoney(draft.listPriceOf(productId));
  const removeAll = () =>
    goods.setItems(goods.items.filter((item) => item.productId !== productId));
  function close() {
    draft.setPrice(productId, price);
    onClose();
  }

  const priceField = (
    <MoneyField
      label={t`Agreed price`}
      hint={t`The wholesale price is ${listed}.`}
      value={price}
      onChange={setPrice}
    />
  );
  const footer = (
    <Row>
      <Button variant="danger" label={t`Remove all`} onPress={removeAll} />
      <Button grow variant="primary" label={t`OK`} onPress={close} />
    </Row>
  );
  const [pieces] = items;
  if (!serialTracked && pieces) {
    return (
      <Sheet open title={name} onClose={close} footer={footer}>
        {priceField}
        <Stepper
          label={t`Quantity of ${name}`}
          value={pieces.qty}
          onChange={(qty) => goods.setQty(pieces, qty)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet open title={name} onClose={close} footer={footer} scroll={false} padded={false}>
      <Pane scroll={false} header={priceField}>
        <DataList
          label={name}
          items={items}
          keyOf={({ unitId }) => unitId ?? ''}
          row={(item) => {
            const [code = ''] = item.codes;
            const remove = () => goods.setQty(item, 0);
            return {
              title: code,
              action: <IconButton icon="x" label={t`Remove ${code}`} onPress={remove} />,
            };
          }}
          empty={null}
        />
      </Pane>
    </Sheet>
  );
}
