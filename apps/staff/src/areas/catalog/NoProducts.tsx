import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useCan, useCollection, useIsLoaded, useOnline } from '@/data';
import { EmptyState, LoadingState } from '@/ui';

/** Why a list of products is empty, and what to do about it. */
export function NoProducts() {
  const { t } = useLingui();
  const canEdit = useCan('products.edit');
  const online = useOnline();
  const hasAny = useCollection('products').length > 0;

  if (!useIsLoaded('products')) {
    if (online) return <LoadingState />;
    return (
      <EmptyState icon="wifi-off" title={t`Catalogue incomplete. Connect to finish loading it.`} />
    );
  }
  if (hasAny) {
    return (
      <EmptyState
        icon="search"
        title={t`No such product`}
        message={t`Try part of the name, its pinyin initials or the SKU.`}
      />
    );
  }
  return (
    <EmptyState
      icon="smartphone"
      title={t`Add your first product`}
      message={canEdit ? undefined : t`Ask the owner to add products.`}
      action={
        canEdit
          ? { label: t`Add a product`, icon: 'plus', onPress: () => router.push('/products/new') }
          : undefined
      }
    />
  );
}
