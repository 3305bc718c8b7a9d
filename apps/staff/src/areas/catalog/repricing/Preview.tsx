import { useLingui } from '@lingui/react/macro';
import { api, CATALOG_LIMITS, priceByRule, type PriceRule, type Product } from '@phone-retail/core';
import { useMemo } from 'react';
import { command } from '@/data';
import { Banner, Button, confirm, EmptyState, goBack, Pane, toast, useAction } from '@/ui';
import { usePriceNames, usePriceText } from '../price-names';
import { TickList } from '../TickList';
import { useTicks } from '../useTicks';

export function Preview({ products, rule }: { products: readonly Product[]; rule: PriceRule }) {
  const { t } = useLingui();
  const { kind } = rule;
  const priceName = usePriceNames()[kind];
  const priceText = usePriceText();
  const ticks = useTicks(true);
  const { busy, run } = useAction();

  const changes = useMemo(
    () =>
      products.flatMap((product) => {
        const price = priceByRule(product, rule);
        return price === null || price === product[kind] ? [] : { id: product.id, product, price };
      }),
    [products, rule, kind],
  );
  const ticked = changes.filter(({ id }) => ticks.has(id));
  const count = ticked.length;
  const skipped = products.length - changes.length;

  function warningOn({ product, price }: (typeof changes)[number]) {
    const after: Product = { ...product, [kind]: price };
    const { floorPrice, cost, retailPrice } = after;
    const selling = kind === 'cost' || kind === 'floorPrice' ? retailPrice : price;
    if (selling < (cost ?? 0)) return t`Sells below cost`;
    return kind !== 'wholesalePrice' && selling < (floorPrice ?? 0)
      ? t`Sells below the floor price`
      : undefined;
  }
  const warned = ticked.filter(warningOn).length;

  async function apply() {
    const most = CATALOG_LIMITS.products;
    if (count === 0) return toast.error(t`Tick at least one product.`);
    if (count > most) return toast.error(t`At most ${most} at once. Choose a category or a brand.`);
    const sure = await confirm({
      title: t`Change ${priceName} for ${count} products?`,
      message: t`Every store gets the new prices at once.`,
      confirmLabel: t`Change the prices`,
    });
    if (!sure) return;
    await command(api.changePrices, {
      changes: ticked.map(({ product, price }) => ({
        productId: product.id,
        from: { [kind]: product[kind] },
        to: { [kind]: price },
      })),
    });
    toast.success(t`Prices changed`);
    goBack('/products');
  }

  if (changes.length === 0) {
    return (
      <EmptyState
        icon="tag"
        title={t`This would change no price`}
        message={t`Choose other products, or another figure.`}
      />
    );
  }
  return (
    <Pane
      scroll={false}
      header={
        skipped + warned > 0 && (
          <>
            {warned > 0 && (
              <Banner
                tone="warning"
                message={t`${warned} would sell below cost or the floor price.`}
              />
            )}
            {skipped > 0 && (
              <Banner
                message={t`${skipped} are left out: they lack that price, or it would not change or fall to nothing.`}
              />
            )}
          </>
        )
      }
      footer={
        <Button
          variant="primary"
          label={t`Change prices (${count})`}
          dimmed={count === 0}
          loading={busy}
          onPress={() => run(apply)}
        />
      }
    >
      <TickList
        items={changes}
        ticks={ticks}
        row={(change) => ({
          label: change.product.name,
          hint: [
            `${priceText(change.product[kind])} → ${priceText(change.price)}`,
            warningOn(change),
          ]
            .filter(Boolean)
            .join(' · '),
        })}
      />
    </Pane>
  );
}
