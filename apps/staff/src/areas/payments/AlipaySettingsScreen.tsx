import { useLingui } from '@lingui/react/macro';
import { AlipayAccountFields, api } from '@phone-retail/core';
import { besideFields, command, useApi } from '@/data';
import { Banner, goBack, Screen, Section, toast, useAppForm, useFormLeaveGuard } from '@/ui';

export function AlipaySettingsScreen() {
  const { t } = useLingui();
  const accounts = useApi(api.listPaymentAccounts, {}).data?.items;
  const appId = accounts?.[0]?.merchantId;
  const form = useAppForm({
    schema: AlipayAccountFields,
    defaultValues: { appId: '', privateKey: '', alipayPublicKey: '' },
    async onSubmit(account) {
      await command(api.saveAlipayAccount, account).catch(besideFields({}));
      toast.success(t`Saved`);
      goBack('/settings');
    },
  });
  useFormLeaveGuard(form);
  const key = { multiline: true, autoCapitalize: 'none', autoComplete: 'off' } as const;

  return (
    <Screen
      title={t`Alipay`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Save`} />
        </form.AppForm>
      }
    >
      {appId && (
        <Banner
          tone="success"
          message={t`Set up with App ID ${appId}. Saving again replaces the keys.`}
        />
      )}
      {accounts && !appId && (
        <Banner
          message={t`Not set up. Sign up for face-to-face payment on Alipay's open platform, then copy these from your app there.`}
        />
      )}
      <Section padded hint={t`Keys are stored encrypted and are never shown again.`}>
        <form.AppField name="appId">
          {(field) => <field.Text label="App ID" inputMode="numeric" />}
        </form.AppField>
        <form.AppField name="privateKey">
          {(field) => <field.Text label={t`App private key`} {...key} />}
        </form.AppField>
        <form.AppField name="alipayPublicKey">
          {(field) => (
            <field.Text
              label={t`Alipay public key`}
              hint={t`Alipay's own key, not the app's public key.`}
              {...key}
            />
          )}
        </form.AppField>
      </Section>
    </Screen>
  );
}
