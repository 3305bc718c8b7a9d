import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { api, Deal } from '@phone-retail/core';
import { command, useApi } from '@/data';
import { Loaded, Screen, Section, SwitchRow, Text, useAction } from '@/ui';

const DEALS: Record<Deal, { name: MessageDescriptor; purpose: MessageDescriptor }> = {
  subsidy: {
    name: msg`Government subsidy`,
    purpose: msg`Take it off at the till, and claim it back.`,
  },
  trade_in: {
    name: msg`Trade-in`,
    purpose: msg`Take in used phones, toward an order or for money.`,
  },
  wholesale: { name: msg`Wholesale`, purpose: msg`Sell to trade customers on account.` },
  carrier: {
    name: msg`Carrier business`,
    purpose: msg`Plans, SIM cards and top-ups, and the commission on them.`,
  },
  deposit: { name: msg`Deposits`, purpose: msg`Take money for a phone that is not in stock yet.` },
  price_protection: {
    name: msg`Price protection`,
    purpose: msg`Claim a supplier's price cut on unsold phones.`,
  },
};

export function DealsScreen() {
  const { t } = useLingui();
  const deals = useApi(api.getDeals, {});
  const { run } = useAction();
  return (
    <Screen title={t`Kinds of deal`}>
      <Text
        muted
      >{t`Each adds its own screen to the menu. Switching one off loses nothing that is owed.`}</Text>
      <Loaded query={deals}>
        {({ on }) => (
          <Section>
            {Deal.options.map((deal) => (
              <SwitchRow
                key={deal}
                label={t(DEALS[deal].name)}
                hint={t(DEALS[deal].purpose)}
                value={on.includes(deal)}
                onChange={(value) => run(() => command(api.switchDeal, { deal, on: value }))}
              />
            ))}
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
