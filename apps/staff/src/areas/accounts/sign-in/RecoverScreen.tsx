import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { till, useAccount } from '@/data';
import { Banner, goBack, Screen, Section, useAppForm } from '@/ui';
import { KeepCodesScreen, type SessionWithCode } from './RecoveryCode';

export function RecoverScreen() {
  const { t } = useLingui();
  const { profile, companyCode } = useAccount();
  const [session, setSession] = useState<SessionWithCode | null>(null);
  const form = useAppForm({
    schema: api.recoverOwner.input,
    defaultValues: { companyCode, login: '', recoveryCode: '', password: '' },
    onSubmit: async (input) => setSession(await till.account.recover(input)),
  });

  if (profile) return <Redirect href="/" />;
  if (session) return <KeepCodesScreen session={session} />;
  return (
    <Screen
      title={t`Forgot password`}
      width="narrow"
      back={() => goBack('/sign-in')}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Reset password`} />
        </form.AppForm>
      }
    >
      <Banner
        message={t`Staff: ask your manager or the owner to reset it. The owner uses the recovery code below.`}
      />
      <Section padded>
        <form.AppField name="companyCode">
          {(field) => <field.Text label={t`Company code`} autoCapitalize="characters" />}
        </form.AppField>
        <form.AppField name="login">
          {(field) => <field.Text label={t`Phone number or user ID`} inputMode="tel" />}
        </form.AppField>
        <form.AppField name="recoveryCode">
          {(field) => <field.Text label={t`Recovery code`} autoCapitalize="characters" />}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.Text
              label={t`New password`}
              hint={t`At least 8 characters`}
              secureTextEntry
              autoComplete="new-password"
            />
          )}
        </form.AppField>
      </Section>
    </Screen>
  );
}
