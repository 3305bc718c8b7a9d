import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { besideFields, command, useWorkplace } from '@/data';
import { asOptions, FormSheet, Select, Text, useAppForm, useBinding } from '@/ui';

const KEY_FIELD = { multiline: true, autoCapitalize: 'none', autoComplete: 'off' } as const;

export function AlipaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.saveAlipayAccount.input,
    defaultValues: {
      storeId: null as string | null,
      appId: '',
      privateKey: '',
      alipayPublicKey: '',
    },
    onSubmit: (account) => command(api.saveAlipayAccount, account).then(onClose, besideFields({})),
  });
  return (
    <FormSheet form={form} title={t`Alipay`} onClose={onClose}>
      <form.AppField name="storeId">{() => <StoreChoice />}</form.AppField>
      <form.AppField name="appId">
        {(field) => <field.Text label="App ID" inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="privateKey">
        {(field) => <field.Text label={t`App private key`} {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="alipayPublicKey">
        {(field) => (
          <field.Text
            label={t`Alipay public key`}
            hint={t`Alipay's own key, not the app's public key.`}
            {...KEY_FIELD}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function WechatSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.saveWechatAccount.input,
    defaultValues: {
      storeId: null as string | null,
      appId: '',
      mchId: '',
      apiKey: '',
      certificate: '',
      privateKey: '',
    },
    onSubmit: (account) => command(api.saveWechatAccount, account).then(onClose, besideFields({})),
  });
  return (
    <FormSheet form={form} title={t`WeChat Pay`} onClose={onClose}>
      <form.AppField name="storeId">{() => <StoreChoice />}</form.AppField>
      <form.AppField name="appId">
        {(field) => <field.Text label="App ID" autoCapitalize="none" />}
      </form.AppField>
      <form.AppField name="mchId">
        {(field) => <field.Text label={t`Merchant number`} inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="apiKey">
        {(field) => <field.Text label={t`APIv2 key`} autoCapitalize="none" autoComplete="off" />}
      </form.AppField>
      <form.AppField name="certificate">
        {(field) => (
          <field.Text label={t`Merchant certificate`} hint="apiclient_cert.pem" {...KEY_FIELD} />
        )}
      </form.AppField>
      <form.AppField name="privateKey">
        {(field) => (
          <field.Text label={t`Certificate key`} hint="apiclient_key.pem" {...KEY_FIELD} />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function TerminalSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const form = useAppForm({
    schema: api.saveTerminalAccount.input,
    defaultValues: {
      storeId,
      appId: '',
      brandCode: '',
      storeSn: '',
      workstationSn: '0',
      privateKey: '',
      providerPublicKey: '',
    },
    onSubmit: (account) =>
      command(api.saveTerminalAccount, account).then(onClose, besideFields({})),
  });
  return (
    <FormSheet form={form} title={t`Shouqianba card terminal`} onClose={onClose}>
      <form.AppField name="storeId">{() => <StoreChoice />}</form.AppField>
      <form.AppField name="appId">
        {(field) => <field.Text label="App ID" autoCapitalize="none" />}
      </form.AppField>
      <form.AppField name="brandCode">
        {(field) => <field.Text label={t`Brand number`} inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="storeSn">
        {(field) => <field.Text label={t`Store number`} autoCapitalize="none" />}
      </form.AppField>
      <form.AppField name="workstationSn">
        {(field) => <field.Text label={t`Till number`} hint={t`0 if the store has none.`} />}
      </form.AppField>
      <form.AppField name="privateKey">
        {(field) => <field.Text label={t`App private key`} {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="providerPublicKey">
        {(field) => <field.Text label={t`Shouqianba public key`} {...KEY_FIELD} />}
      </form.AppField>
    </FormSheet>
  );
}

function StoreChoice() {
  const { t } = useLingui();
  const { stores } = useWorkplace();
  return (
    <>
      <Text
        variant="secondary"
        muted
      >{t`Keys are stored encrypted and are never shown again.`}</Text>
      <Select
        label={t`Used by`}
        options={[{ value: null, label: t`All stores` }, ...asOptions(stores)]}
        {...useBinding<string | null>()}
      />
    </>
  );
}
