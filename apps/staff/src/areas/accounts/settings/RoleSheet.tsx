import { useLingui } from '@lingui/react/macro';
import {
  api,
  BUILT_IN_ROLES,
  PERMISSIONS,
  RoleFields,
  withNeeded,
  without,
  type Permission,
  type Role,
} from '@phone-retail/core';
import { besideFields, command } from '@/data';
import {
  Button,
  CheckboxRow,
  confirm,
  FormSheet,
  Stack,
  useAction,
  useAppForm,
  useBinding,
} from '@/ui';
import { PERMISSION_NAMES } from './permission-names';

export function RoleSheet({ role, onClose }: { role: Role | undefined; onClose: () => void }) {
  const { t } = useLingui();
  const { run } = useAction();
  const { permissions, maxDiscountPct } = role ?? BUILT_IN_ROLES.assistant;
  const form = useAppForm({
    schema: RoleFields,
    defaultValues: { name: role?.name ?? '', permissions, maxDiscountPct },
    async onSubmit(fields) {
      const saving = role
        ? command(api.updateRole, { ...fields, roleId: role.id })
        : command(api.createRole, fields);
      await saving.catch(besideFields({ name_taken: 'name' }));
      onClose();
    },
  });

  async function remove(roleId: string) {
    if (!(await confirm({ title: t`Delete this role?`, confirmLabel: t`Delete`, danger: true })))
      return;
    await command(api.deleteRole, { roleId });
    onClose();
  }

  return (
    <FormSheet form={form} title={role?.name ?? t`Add a role`} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label={t`Role name`} />}</form.AppField>
      <form.AppField name="maxDiscountPct">
        {(field) => (
          <field.Number
            label={t`Discount limit`}
            suffix="%"
            decimals={2}
            hint={t`A deeper discount needs approval.`}
          />
        )}
      </form.AppField>
      <form.AppField name="permissions">{() => <PermissionChecks />}</form.AppField>
      {role?.key === null && (
        <Button
          variant="danger"
          icon="trash"
          label={t`Delete`}
          onPress={() => run(() => remove(role.id))}
        />
      )}
    </FormSheet>
  );
}

function PermissionChecks() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<Permission[]>();
  return (
    <Stack gap="none">
      {PERMISSIONS.map((permission) => (
        <CheckboxRow
          key={permission}
          flush
          label={t(PERMISSION_NAMES[permission])}
          value={value.includes(permission)}
          onChange={(isOn) =>
            onChange(isOn ? withNeeded([...value, permission]) : without(value, permission))
          }
        />
      ))}
    </Stack>
  );
}
