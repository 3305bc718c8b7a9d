import { useLingui } from '@lingui/react/macro';
import { api, campaignFault, mallPath, MallSettings, type MallLook } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { PageCode, useOutsideAddress } from '@/areas/accounts';
import { QuickRepliesSheet } from '@/areas/messages';
import { command, useApi, useToday, useWorkplace } from '@/data';
import {
  asOptions,
  FormSheet,
  ListRow,
  Loaded,
  Screen,
  Section,
  SwitchRow,
  useAction,
  useAppForm,
} from '@/ui';
import { WechatAccounts } from './WechatAccounts';

export function MallSettingsScreen() {
  const { t } = useLingui();
  const path = mallPath(useWorkplace().company.code);
  const link = useOutsideAddress() + path;
  const query = useApi(api.getMallSettings, {});
  const count = useApi(api.getPublished, {}).data?.productIds.length ?? 0;
  const replies = useApi(api.getQuickReplies, {}).data?.replies;
  const [sheet, setSheet] = useState<'look' | 'replies' | null>(null);
  const close = () => setSheet(null);
  const { run } = useAction();

  return (
    <Screen title={t`Mall and WeChat`}>
      <Loaded query={query}>
        {(settings) => (
          <>
            <Section>
              <SwitchRow
                label={t`The mall is open`}
                hint={t`Customers sign up, browse, reserve and write to you there.`}
                value={settings.open}
                onChange={(open) => run(() => command(api.saveMallSettings, { ...settings, open }))}
              />
              <ListRow
                icon="pencil"
                title={t`Look and terms`}
                subtitle={settings.title}
                onPress={() => setSheet('look')}
              />
              <ListRow
                icon="smartphone"
                title={t`Products in the mall`}
                subtitle={t`${count} shown`}
                onPress={() => router.push('/settings/mall-products')}
              />
              <ListRow
                icon="message-square"
                title={t`Quick replies`}
                onPress={() => setSheet('replies')}
              />
            </Section>
            {settings.open && (
              <Section padded>
                <PageCode path={path} label={t`Mall`} hint={link} />
              </Section>
            )}
            <WechatAccounts />
            {sheet === 'look' && <LookSheet settings={settings} onClose={close} />}
            {sheet === 'replies' && replies && (
              <QuickRepliesSheet replies={replies} onClose={close} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function LookSheet({ settings, onClose }: { settings: MallSettings; onClose: () => void }) {
  const { t } = useLingui();
  const today = useToday();
  const campaigns = (useApi(api.listCampaigns, { limit: 200 }).data?.items ?? []).filter(
    (campaign) => campaign.id === settings.welcomeCampaignId || !campaignFault(campaign, today),
  );
  const looks: { value: MallLook; label: string }[] = [
    { value: 'ink', label: t`Ink black` },
    { value: 'red', label: t`Red` },
    { value: 'blue', label: t`Blue` },
    { value: 'green', label: t`Green` },
  ];
  const form = useAppForm({
    schema: MallSettings,
    defaultValues: settings,
    onSubmit: (fields) => command(api.saveMallSettings, fields).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Look and terms`} onClose={onClose}>
      <form.AppField name="title">
        {(field) => <field.Text label={t`The mall's name`} maxLength={30} />}
      </form.AppField>
      <form.AppField name="notice">
        {(field) => <field.Text label={t`Notice on its front page`} maxLength={120} />}
      </form.AppField>
      <form.AppField name="look">
        {(field) => <field.Select label={t`Main colour`} options={looks} />}
      </form.AppField>
      <form.AppField name="holdHours">
        {(field) => <field.Number label={t`Hours that an order keeps its goods`} />}
      </form.AppField>
      <form.AppField name="welcomeCampaignId">
        {(field) => (
          <field.Select
            label={t`Welcome coupon`}
            options={[{ value: null, label: t`No welcome coupon` }, ...asOptions(campaigns)]}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
