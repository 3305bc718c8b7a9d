import { useLingui } from '@lingui/react/macro';
import { api, type InvoiceAccount, type Taxation } from '@phone-retail/core';
import { useState } from 'react';
import { command, useApi } from '@/data';
import {
  Banner,
  Button,
  confirm,
  EmptyState,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  useAction,
} from '@/ui';
import { AccountSheet, CategorySheet, type CategoryTax } from './SettingsSheets';

export function InvoiceSettingsScreen() {
  const { t } = useLingui();
  const settings = useApi(api.getInvoiceSettings, {});
  const [editing, setEditing] = useState<'account' | CategoryTax | null>(null);
  const editAccount = () => setEditing('account');
  const close = () => setEditing(null);

  const taxRow = ({ taxRate, taxCode }: Taxation) => ({
    subtitle: taxCode || t`Code picked by Nuonuo`,
    trailing: <Text bold>{`${taxRate}%`}</Text>,
    chevron: true,
  });

  return (
    <Screen title={t`E-invoices`}>
      <Loaded query={settings}>
        {({ account, categories, isPublished }) =>
          account ? (
            <>
              <Account account={account} onEdit={editAccount} />
              {account.buyerLinks && !isPublished && (
                <Banner
                  tone="warning"
                  message={t`This server has no public address, so customers cannot open the receipt's invoice link from outside the shop. Set PUBLIC_URL, or turn the link off.`}
                />
              )}
              <Section
                title={t`Tax by category`}
                hint={t`A change applies to invoices asked for from now on.`}
              >
                <ListRow
                  title={t`Default rate and code`}
                  {...taxRow(account)}
                  onPress={editAccount}
                />
                {categories.map((entry) => (
                  <ListRow
                    key={entry.category}
                    title={entry.category}
                    {...taxRow(entry.taxation ?? account)}
                    onPress={() => setEditing(entry)}
                  />
                ))}
              </Section>
            </>
          ) : (
            <EmptyState
              icon="file-text"
              title={t`E-invoices are not set up`}
              message={t`You need Nuonuo's invoicing service, and the keys of an application on its open platform.`}
              action={{ label: t`Set up e-invoices`, onPress: editAccount }}
            />
          )
        }
      </Loaded>
      {editing === 'account' && (
        <AccountSheet account={settings.data?.account ?? null} onClose={close} />
      )}
      {editing && editing !== 'account' && <CategorySheet {...editing} onClose={close} />}
    </Screen>
  );
}

function Account({ account, onEdit }: { account: InvoiceAccount; onEdit: () => void }) {
  const { t } = useLingui();
  const [tested, setTested] = useState<{ works: boolean; note: string } | null>(null);
  const { busy, run } = useAction();

  async function test() {
    setTested(null);
    setTested(await command(api.testInvoiceAccount, {}, { deadlineMs: 35_000 }));
  }
  function edit() {
    setTested(null);
    onEdit();
  }
  async function retire() {
    const question = {
      title: t`Stop issuing invoices?`,
      message: t`Those already issued are still red-lettered on a refund.`,
      confirmLabel: t`Stop using it`,
      danger: true,
    };
    if (await confirm(question)) await command(api.retireInvoiceAccount, {});
  }

  return (
    <>
      <Section title={t`Nuonuo account`}>
        <ListRow title={account.sellerName} subtitle={account.sellerTaxNumber} onPress={edit} />
        <Row padding="md">
          <Button grow label={t`Test connection`} loading={busy} onPress={() => run(test)} />
          <Button label={t`Stop using it`} onPress={() => run(retire)} />
        </Row>
      </Section>
      {tested?.works === true && (
        <Banner tone="success" message={t`The provider accepts these keys.`} />
      )}
      {tested?.works === false && (
        <Banner
          tone="danger"
          title={tested.note}
          message={t`The provider gave no valid answer. Check the IDs, the keys and the server's network.`}
        />
      )}
    </>
  );
}
