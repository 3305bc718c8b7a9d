import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useCan, useCollection, useIsLoaded } from '@/data';
import { Badge, ListRow, Section } from '@/ui';
import { useHomeApi } from './useHomeApi';

/** Leads a new company's owner to the first sale, and is gone after it. */
export function FirstSteps() {
  const { t } = useLingui();
  const isForMe = useCan('products.edit');
  const canSell = useCan('sales.sell');
  const sales = useHomeApi(
    api.listOrders,
    isForMe && canSell ? { status: 'paid', limit: 1 } : null,
  ).data;
  const hasProducts = useCollection('products').length > 0;
  const hasStock = useCollection('stock').length > 0;
  if (!useIsLoaded('stock') || sales?.items.length !== 0) return null;

  const steps = [
    {
      title: t`Add your first product`,
      icon: 'smartphone',
      href: '/products/new',
      done: hasProducts,
    },
    { title: t`Receive it into stock`, icon: 'package-plus', href: '/receiving', done: hasStock },
    { title: t`Make the first sale`, icon: 'shopping-cart', href: '/sell', done: false },
  ] as const;
  return (
    <Section title={t`Three steps to open`}>
      {steps.map(({ title, icon, href, done }) => (
        <ListRow
          key={href}
          title={title}
          icon={icon}
          trailing={done ? <Badge tone="success" icon="check" label={t`Done`} /> : undefined}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Section>
  );
}
