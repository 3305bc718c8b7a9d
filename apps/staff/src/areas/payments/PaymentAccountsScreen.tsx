import { useLingui } from '@lingui/react/macro';
import { api, type PaymentAccount } from '@phone-retail/core';
import { useState } from 'react';
import { command, useApi, useNames } from '@/data';
import {
  Banner,
  Button,
  confirm,
  IconButton,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  useAction,
} from '@/ui';
import { AlipaySheet, TerminalSheet, WechatSheet } from './AccountSheets';
import { useMethodNames } from './names';

const PROVIDERS = ['wechat', 'alipay', 'card'] as const;

export function PaymentAccountsScreen() {
  const { t } = useLingui();
  const names = useMethodNames();
  const accounts = useApi(api.listPaymentAccounts, {});
  const [adding, setAdding] = useState<PaymentAccount['provider'] | null>(null);
  const close = () => setAdding(null);

  return (
    <Screen title={t`Payment providers`}>
      <Loaded query={accounts}>
        {({ items }) =>
          PROVIDERS.map((provider) => {
            const own = items.filter((account) => account.provider === provider);
            const name = names[provider];
            return (
              <Section key={provider} title={name}>
                {own.map((account) => (
                  <AccountRow key={account.id} account={account} />
                ))}
                <ListRow
                  icon="plus"
                  title={
                    own.length > 0
                      ? t`Replace keys, or add a store's own ${name} account`
                      : t`Set up ${name}`
                  }
                  onPress={() => setAdding(provider)}
                />
              </Section>
            );
          })
        }
      </Loaded>
      {adding === 'alipay' && <AlipaySheet onClose={close} />}
      {adding === 'card' && <TerminalSheet onClose={close} />}
      {adding === 'wechat' && <WechatSheet onClose={close} />}
    </Screen>
  );
}

function AccountRow({
  account: { id: accountId, storeId, merchantId },
}: {
  account: PaymentAccount;
}) {
  const { t } = useLingui();
  const storeName = useNames('stores');
  const [works, setWorks] = useState<boolean | null>(null);
  const { busy, run } = useAction();

  async function test() {
    setWorks(null);
    setWorks((await command(api.testPaymentAccount, { accountId }, { deadlineMs: 20_000 })).works);
  }
  async function retire() {
    const question = {
      title: t`Stop using this account?`,
      message: t`Its payments can still be refunded.`,
      confirmLabel: t`Stop using it`,
      danger: true,
    };
    if (await confirm(question)) await command(api.retirePaymentAccount, { accountId });
  }

  const actions = (
    <Row gap="none">
      <Button label={t`Test connection`} loading={busy} onPress={() => run(test)} />
      <IconButton icon="trash" label={t`Stop using it`} onPress={() => run(retire)} />
    </Row>
  );
  return (
    <>
      <ListRow
        title={storeId ? storeName(storeId) : t`All stores`}
        subtitle={merchantId}
        action={actions}
      />
      {works === true && <Banner tone="success" message={t`The provider accepts these keys.`} />}
      {works === false && (
        <Banner
          tone="danger"
          message={t`The provider gave no valid answer. Check the IDs, the keys and the server's network.`}
        />
      )}
    </>
  );
}
