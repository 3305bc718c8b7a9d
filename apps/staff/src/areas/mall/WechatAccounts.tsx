import { useLingui } from '@lingui/react/macro';
import { api, WechatAppKind, wechatPushPath } from '@phone-retail/core';
import { useState } from 'react';
import { useOutsideAddress } from '@/areas/accounts';
import { command, useApi, useWorkplace } from '@/data';
import { Button, FormSheet, ListRow, Section, Text, toast, useAction, useAppForm } from '@/ui';

const KEY_FIELD = { autoCapitalize: 'none', autoComplete: 'off' } as const;

export function WechatAccounts() {
  const { t } = useLingui();
  const apps = useApi(api.listWechatApps, {}).data?.items ?? [];
  const [editing, setEditing] = useState<WechatAppKind | null>(null);
  const close = () => setEditing(null);
  const { busy, run } = useAction();
  const names = { official: t`Official account`, mini: t`Mini-program` };

  async function test(kind: WechatAppKind) {
    const { works } = await command(api.testWechatApp, { kind }, { deadlineMs: 20_000 });
    if (works) toast.success(t`The provider accepts these keys.`);
    else
      toast.error(
        t`WeChat gave no token. Check the keys, and that this server's IP address is allowed.`,
      );
  }
  return (
    <>
      <Section hint={t`Keys are stored encrypted and are never shown again.`}>
        {WechatAppKind.options.map((kind) => {
          const appId = apps.find((app) => app.kind === kind)?.appId;
          return (
            <ListRow
              key={kind}
              title={names[kind]}
              subtitle={appId ?? t`No account yet`}
              action={
                appId && (
                  <Button
                    label={t`Test connection`}
                    disabled={busy}
                    onPress={() => run(() => test(kind))}
                  />
                )
              }
              onPress={() => setEditing(kind)}
            />
          );
        })}
      </Section>
      {editing === 'official' && <OfficialSheet onClose={close} />}
      {editing === 'mini' && <MiniSheet onClose={close} />}
    </>
  );
}

function OfficialSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const address = useOutsideAddress() + wechatPushPath(useWorkplace().company.id);
  const form = useAppForm({
    schema: api.saveOfficialAccount.input,
    defaultValues: { appId: '', secret: '', token: '', aesKey: '' },
    onSubmit: (keys) => command(api.saveOfficialAccount, keys).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Official account`} onClose={onClose}>
      <form.AppField name="appId">
        {(field) => <field.Text label="AppID" {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="secret">
        {(field) => <field.Text label="AppSecret" {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="token">
        {(field) => <field.Text label="Token" {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="aesKey">
        {(field) => <field.Text label="EncodingAESKey" {...KEY_FIELD} />}
      </form.AppField>
      <Text
        variant="secondary"
        muted
        selectable
      >{t`After saving, give WeChat this address, in safe mode: ${address}`}</Text>
    </FormSheet>
  );
}

function MiniSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.saveMiniProgram.input,
    defaultValues: { appId: '', secret: '' },
    onSubmit: (keys) => command(api.saveMiniProgram, keys).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Mini-program`} onClose={onClose}>
      <form.AppField name="appId">
        {(field) => <field.Text label="AppID" {...KEY_FIELD} />}
      </form.AppField>
      <form.AppField name="secret">
        {(field) => <field.Text label="AppSecret" {...KEY_FIELD} />}
      </form.AppField>
    </FormSheet>
  );
}
