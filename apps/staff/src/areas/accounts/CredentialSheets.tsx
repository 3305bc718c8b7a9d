import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useState } from 'react';
import { besideFields, command, useWorkplace } from '@/data';
import { FormSheet, Sheet, toast, useAppForm } from '@/ui';
import { RecoveryCode } from './sign-in/RecoveryCode';

interface SheetProps {
  onClose: () => void;
}

const wrongPassword = besideFields({ wrong_password: 'currentPassword' });

export function ChangePasswordSheet({ onClose }: SheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.changePassword.input,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(input) {
      await command(api.changePassword, input).catch(wrongPassword);
      toast.success(t`Password changed. Your other devices are signed out.`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Change password`} onClose={onClose}>
      <form.AppField name="currentPassword">
        {(field) => <field.Text label={t`Current password`} secureTextEntry />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.Text
            label={t`New password`}
            hint={t`At least 8 characters`}
            secureTextEntry
            autoComplete="new-password"
            submitOnEnter
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function SetPinSheet({ onClose }: SheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.setPin.input,
    defaultValues: { currentPassword: '', pin: '' },
    messages: { pin: t`Enter 6 digits` },
    async onSubmit(input) {
      await command(api.setPin, input).catch(wrongPassword);
      toast.success(t`Saved`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Set PIN`} onClose={onClose}>
      <form.AppField name="currentPassword">
        {(field) => <field.Text label={t`Current password`} secureTextEntry />}
      </form.AppField>
      <form.AppField name="pin">
        {(field) => (
          <field.Text
            label={t`New PIN (6 digits)`}
            secureTextEntry
            inputMode="numeric"
            maxLength={6}
            submitOnEnter
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function NewRecoveryCodeSheet({ onClose }: SheetProps) {
  const { t } = useLingui();
  const { company } = useWorkplace();
  const [code, setCode] = useState<string | null>(null);
  const form = useAppForm({
    schema: api.renewRecoveryCode.input,
    defaultValues: { currentPassword: '' },
    onSubmit: async (input) =>
      setCode((await command(api.renewRecoveryCode, input).catch(wrongPassword)).recoveryCode),
  });

  if (code) {
    return (
      <Sheet open title={t`New recovery code`} onClose={onClose}>
        <RecoveryCode companyCode={company.code} recoveryCode={code} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={t`New recovery code`}
      submitLabel={t`Replace the old code`}
      onClose={onClose}
    >
      <form.AppField name="currentPassword">
        {(field) => <field.Text label={t`Current password`} secureTextEntry submitOnEnter />}
      </form.AppField>
    </FormSheet>
  );
}
