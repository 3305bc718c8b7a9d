import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { besideFields, till, useAccount, useApi } from '@/data';
import { Screen, Section, useAppForm } from '@/ui';
import { LanguageChoice } from '../LanguageChoice';
import { KeepCodesScreen, type SessionWithCode } from './RecoveryCode';

export function CreateCompanyScreen() {
  const { t } = useLingui();
  const { ready, profile } = useAccount();
  const server = useApi(api.getServerInfo, ready && !profile ? {} : null).data;
  const [session, setSession] = useState<SessionWithCode | null>(null);

  const form = useAppForm({
    schema: api.createCompany.input,
    defaultValues: {
      name: '',
      storeName: '',
      admin: { name: '', phone: '', password: '' },
      setupCode: '',
    },
    messages: { 'admin.phone': t`Enter a phone number` },
    async onSubmit(input) {
      const created = await till.account
        .createCompany(input)
        .catch(besideFields({ setup_code_required: 'setupCode' }));
      // The code is needed to sign in again, even if this page is closed before it is read.
      await till.account.rememberCompany(created.company.code);
      setSession(created);
    },
  });

  if (profile) return <Redirect href="/" />;
  if (session) return <KeepCodesScreen session={session} />;
  return (
    <Screen
      title={t`Create a company`}
      width="narrow"
      back={router.canGoBack()}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Create`} size="large" />
        </form.AppForm>
      }
    >
      <Section padded title={t`Company`}>
        <form.AppField name="name">
          {(field) => <field.Text label={t`Company name`} />}
        </form.AppField>
        <form.AppField name="storeName">
          {(field) => <field.Text label={t`First store`} />}
        </form.AppField>
        {server?.signup === 'needs_setup_code' && (
          <form.AppField name="setupCode">
            {(field) => (
              <field.Text
                label={t`Set-up code`}
                hint={t`The server prints it when it starts.`}
                autoCapitalize="characters"
              />
            )}
          </form.AppField>
        )}
      </Section>
      <Section padded title={t`Owner's account`}>
        <form.AppField name="admin.name">
          {(field) => <field.Text label={t`Full name`} />}
        </form.AppField>
        <form.AppField name="admin.phone">
          {(field) => (
            <field.Text label={t`Phone number`} inputMode="tel" autoComplete="username" />
          )}
        </form.AppField>
        <form.AppField name="admin.password">
          {(field) => (
            <field.Text
              label={t`Password`}
              hint={t`At least 8 characters`}
              secureTextEntry
              autoComplete="new-password"
              submitOnEnter
            />
          )}
        </form.AppField>
      </Section>
      <LanguageChoice />
    </Screen>
  );
}
