import { useLingui } from '@lingui/react/macro';
import { api, type User } from '@phone-retail/core';
import { useState } from 'react';
import { useApi, useApiPages, useCan, useNames } from '@/data';
import { Badge, Button, EmptyState, PagedList, Screen } from '@/ui';
import { ResetPasswordSheet, UserSheet } from './UserSheets';

type Open = { sheet: 'new' } | { sheet: 'edit' | 'password'; user: User };

export function StaffScreen() {
  const { t } = useLingui();
  const canManage = useCan('staff.manage');
  const pages = useApiPages(api.listUsers, {});
  const roles = useApi(api.listRoles, { limit: 200 }).data?.items ?? [];
  const storeName = useNames('stores');
  const [open, setOpen] = useState<Open | null>(null);
  const onClose = () => setOpen(null);

  const roleOf = (user: User) => roles.find(({ id }) => id === user.roleId)?.name ?? '';
  const storesOf = (user: User) => user.storeIds.map(storeName).join('、');
  const stateOf = (user: User) => (user.active ? undefined : <Badge label={t`Disabled`} />);

  return (
    <Screen
      title={t`Staff`}
      width="wide"
      scroll={false}
      footer={
        canManage && (
          <Button
            variant="primary"
            icon="user-plus"
            label={t`Add staff`}
            onPress={() => setOpen({ sheet: 'new' })}
          />
        )
      }
    >
      <PagedList
        label={t`Staff`}
        pages={pages}
        row={(user) => ({
          title: user.name,
          subtitle: `${user.staffNo} · ${roleOf(user)} · ${storesOf(user)}`,
          trailing: stateOf(user),
        })}
        columns={[
          { title: t`User ID`, width: 100, cell: (user) => user.staffNo },
          { title: t`Full name`, cell: (user) => user.name },
          { title: t`Phone number`, cell: (user) => user.phone },
          { title: t`Role`, cell: roleOf },
          { title: t`Stores`, flex: 2, cell: storesOf },
          { title: t`Status`, width: 100, cell: (user) => stateOf(user) ?? t`Enabled` },
        ]}
        onPress={(user) => setOpen({ sheet: canManage ? 'edit' : 'password', user })}
        empty={<EmptyState icon="users" title={t`No staff yet`} />}
      />
      {open?.sheet === 'new' && <UserSheet roles={roles} onClose={onClose} />}
      {open?.sheet === 'edit' && (
        <UserSheet
          user={open.user}
          roles={roles}
          onClose={onClose}
          onResetPassword={() => setOpen({ ...open, sheet: 'password' })}
        />
      )}
      {open?.sheet === 'password' && <ResetPasswordSheet user={open.user} onClose={onClose} />}
    </Screen>
  );
}
