import { useLingui } from '@lingui/react/macro';
import { api, holdsMoney, isOpen, type Order } from '@phone-retail/core';
import { router } from 'expo-router';
import { command, useCan, useWorkplace } from '@/data';
import { Button, confirm, goBack, Row, useAction } from '@/ui';

export function OrderActions({ order }: { order: Order }) {
  const { t } = useLingui();
  const { userId, storeId } = useWorkplace();
  const maySell = useCan('sales.sell');
  const { run } = useAction();
  const orderId = order.id;

  const openReturn = () => router.push(`/return/${orderId}`);
  async function remove() {
    if (!(await confirm({ title: t`Delete this draft?`, confirmLabel: t`Delete`, danger: true })))
      return;
    await command(api.deleteDraft, { orderId });
    goBack('/orders');
  }
  async function makeVoid() {
    if (await confirm({ title: t`Void this order?`, confirmLabel: t`Void`, danger: true }))
      await command(api.voidOrder, { orderId });
  }
  function wayOut() {
    if (holdsMoney(order.payments)) return { label: t`Void and refund`, onPress: openReturn };
    const isOwnDraft = order.status === 'draft' && order.staffId === userId;
    return isOwnDraft
      ? { label: t`Delete`, onPress: () => run(remove) }
      : { label: t`Void`, onPress: () => run(makeVoid) };
  }

  if (order.paidAt) {
    return (
      <Row>
        {maySell && order.status === 'paid' && (
          <Button icon="undo-2" label={t`Return or exchange`} onPress={openReturn} />
        )}
        <Button
          grow
          variant="primary"
          icon="printer"
          label={t`Print receipt`}
          onPress={() => router.push(`/receipt/${orderId}`)}
        />
      </Row>
    );
  }
  return (
    <Row>
      <Button variant="danger" disabled={!maySell} {...wayOut()} />
      {isOpen(order.status) && (
        <Button
          grow
          variant="primary"
          label={t`Continue this order`}
          disabled={!maySell || order.storeId !== storeId}
          onPress={() =>
            order.channel === 'wholesale'
              ? router.push(`/wholesale/orders/${orderId}`)
              : router.dismissTo(`/sell?orderId=${orderId}`)
          }
        />
      )}
    </Row>
  );
}
