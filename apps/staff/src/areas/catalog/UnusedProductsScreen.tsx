import { useLingui } from '@lingui/react/macro';
import { api, LIMITS, UNUSED_AFTER_DAYS } from '@phone-retail/core';
import { command, useApiPages, useDateTime } from '@/data';
import {
  Button,
  confirm,
  EmptyState,
  Failure,
  LoadingState,
  Screen,
  Text,
  toast,
  useAction,
} from '@/ui';
import { TickList } from './TickList';
import { useTicks } from './useTicks';

export function UnusedProductsScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listUnusedProducts, { limit: LIMITS.pageSize });
  const ticks = useTicks(false);
  const dateTime = useDateTime();
  const { busy, run } = useAction();
  const productIds = pages.items.map(({ id }) => id).filter(ticks.has);
  const count = productIds.length;

  async function archive() {
    if (count === 0) return toast.error(t`Tick at least one product.`);
    const sure = await confirm({
      title: t`Archive ${count} products?`,
      message: t`They go off sale and out of every search. Their history stays, and Products can put them back on sale.`,
      confirmLabel: t`Archive`,
    });
    if (!sure) return;
    await command(api.archiveProducts, { productIds });
    ticks.setAll(false);
    toast.success(t`Archived`);
  }

  function lastUse(lastMovedAt: string | null) {
    const day = lastMovedAt && dateTime(lastMovedAt).slice(0, 10);
    return day ? t`Last moved ${day}` : t`Never stocked`;
  }

  function content() {
    if (pages.items.length > 0) {
      return (
        <TickList
          items={pages.items}
          ticks={ticks}
          onEndReached={pages.loadMore}
          row={({ name, sku, lastMovedAt }) => ({
            label: name,
            hint: `${sku} · ${lastUse(lastMovedAt)}`,
          })}
        />
      );
    }
    if (pages.error) return <Failure error={pages.error} onRetry={pages.retry} />;
    if (pages.loading) return <LoadingState />;
    return <EmptyState icon="circle-check" title={t`Every product is in use`} />;
  }

  return (
    <Screen
      title={t`Unused products`}
      scroll={false}
      header={
        <Text
          variant="secondary"
          muted
        >{t`No store holds these, and they have not moved for ${UNUSED_AFTER_DAYS} days.`}</Text>
      }
      footer={
        <Button
          variant="primary"
          label={t`Archive (${count})`}
          dimmed={count === 0}
          loading={busy}
          onPress={() => run(archive)}
        />
      }
    >
      {content()}
    </Screen>
  );
}
