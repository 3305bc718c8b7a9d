import { useLingui } from '@lingui/react/macro';
import { api, UserFields, type Role, type User } from '@phone-retail/core';
import { besideFields, command, useWorkplace } from '@/data';
import { asOptions, Button, FormSheet, toast, useAppForm } from '@/ui';

interface UserSheetProps {
  /** Absent for a new member of staff. */
  user?: User;
  roles: readonly Role[];
  onClose: () => void;
  onResetPassword?: () => void;
}

export function UserSheet({ user, roles, onClose, onResetPassword }: UserSheetProps) {
  const { t } = useLingui();
  const { stores, storeId, userId } = useWorkplace();
  const assistant = roles.find(({ key }) => key === 'assistant');
  const form = useAppForm({
    schema: user ? UserFields : api.createUser.input,
    defaultValues: {
      name: '',
      phone: '',
      password: '',
      roleId: assistant?.id ?? '',
      storeIds: [storeId],
      active: true,
      ...user,
    },
    messages: { phone: t`Enter a phone number` },
    async onSubmit(fields) {
      const saving = user
        ? command(api.updateUser, { ...fields, userId: user.id })
        : command(api.createUser, api.createUser.input.parse(fields));
      await saving.catch(besideFields({ phone_taken: 'phone' }));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={user?.name ?? t`Add staff`} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label={t`Full name`} />}</form.AppField>
      <form.AppField name="phone">
        {(field) => <field.Text label={t`Phone number`} inputMode="tel" />}
      </form.AppField>
      {!user && (
        <form.AppField name="password">
          {(field) => (
            <field.Text
              label={t`First password`}
              hint={t`At least 8 characters`}
              autoCapitalize="none"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="roleId">
        {(field) => <field.Select label={t`Role`} options={asOptions(roles)} />}
      </form.AppField>
      <form.AppField name="storeIds">
        {(field) => <field.MultiSelect label={t`Stores`} options={asOptions(stores)} />}
      </form.AppField>
      {user && (
        <form.AppField name="active">
          {(field) => (
            <field.Switch label={t`Enabled`} hint={t`Turning this off signs them out at once.`} />
          )}
        </form.AppField>
      )}
      {onResetPassword && user?.id !== userId && (
        <Button icon="key-round" label={t`Reset password`} onPress={onResetPassword} />
      )}
    </FormSheet>
  );
}

export function ResetPasswordSheet({
  user: { id, name },
  onClose,
}: {
  user: User;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.resetPassword.input,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await command(api.resetPassword, { userId: id, password });
      toast.success(t`Saved`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Reset the password of ${name}`} onClose={onClose}>
      <form.AppField name="password">
        {(field) => (
          <field.Text
            label={t`New password`}
            hint={t`At least 8 characters`}
            autoCapitalize="none"
            submitOnEnter
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
