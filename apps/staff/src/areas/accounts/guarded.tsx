import { useLingui } from '@lingui/react/macro';
import type { Permission } from '@phone-retail/core';
import type { ComponentType } from 'react';
import { useCan } from '@/data';
import { EmptyState, Screen } from '@/ui';

/** A screen that says "Not allowed" to anyone who reaches it by a link without the permission. */
export function guarded(permission: Permission, Content: ComponentType) {
  return function GuardedScreen() {
    const { t } = useLingui();
    if (useCan(permission)) return <Content />;
    return (
      <Screen title={t`Not allowed`}>
        <EmptyState
          icon="lock"
          title={t`Not allowed`}
          message={t`Ask your manager for the permission.`}
        />
      </Screen>
    );
  };
}
