import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ListRow, Screen, Section } from '@/ui';
import { usePlaces, type Place } from './menu';

const COMPANY = msg`Company`;
const COUNTER = msg`At the counter`;
const PERSONAL = msg`Personal`;

const PAGES: Place[] = [
  {
    label: msg`Stores`,
    icon: 'store',
    href: '/settings/stores',
    permission: 'stores.manage',
    group: COMPANY,
  },
  {
    label: msg`Staff`,
    icon: 'users',
    href: '/settings/staff',
    permission: 'staff.passwords',
    group: COMPANY,
  },
  {
    label: msg`Roles and permissions`,
    icon: 'shield-check',
    href: '/settings/roles',
    permission: 'roles.manage',
    group: COMPANY,
  },
  { label: msg`Sign in a staff phone`, icon: 'qr-code', href: '/settings/phone', group: COMPANY },
  {
    label: msg`Devices`,
    icon: 'smartphone',
    href: '/settings/devices',
    permission: 'devices.manage',
    group: COMPANY,
  },
  {
    label: msg`Group robots`,
    icon: 'message-square',
    href: '/settings/robots',
    permission: 'stores.manage',
    group: COMPANY,
  },
  { label: msg`Audit log`, icon: 'eye', href: '/audit', permission: 'audit.view', group: COMPANY },
  {
    label: msg`Download all data`,
    icon: 'database',
    href: '/settings/download',
    permission: 'audit.view',
    group: COMPANY,
  },
  {
    label: msg`Import from Excel`,
    icon: 'upload',
    href: '/imports',
    permission: 'data.import',
    group: COMPANY,
  },
  {
    label: msg`Export to Excel`,
    icon: 'download',
    href: '/exports',
    permission: 'data.export',
    group: COMPANY,
  },
  {
    label: msg`Backups`,
    icon: 'database',
    href: '/settings/backups',
    permission: 'backups.manage',
    group: COMPANY,
  },
  {
    label: msg`Kinds of deal`,
    icon: 'layout-grid',
    href: '/settings/deals',
    permission: 'deals.configure',
    group: COUNTER,
  },
  {
    label: msg`Payment providers`,
    icon: 'wallet',
    href: '/settings/payments',
    permission: 'payments.configure',
    group: COUNTER,
  },
  {
    label: msg`E-invoices`,
    icon: 'file-text',
    href: '/settings/invoices',
    permission: 'invoices.configure',
    group: COUNTER,
  },
  {
    label: msg`Receipt templates`,
    icon: 'file-text',
    href: '/settings/templates',
    permission: 'templates.edit',
    group: COUNTER,
  },
  {
    label: msg`Printers`,
    icon: 'printer',
    href: '/settings/printers',
    permission: 'printers.manage',
    group: COUNTER,
  },
  {
    label: msg`Points`,
    icon: 'gift',
    href: '/settings/points',
    permission: 'marketing.configure',
    group: COUNTER,
  },
  {
    label: msg`Mall and WeChat`,
    icon: 'shopping-cart',
    href: '/settings/mall',
    permission: 'marketing.configure',
    group: COUNTER,
  },
  { label: msg`My account`, icon: 'user', href: '/account', group: PERSONAL },
];

export function SettingsScreen() {
  const { t } = useLingui();
  const pages = usePlaces(PAGES);
  const groups = [...new Set(pages.map((page) => page.group))];

  return (
    <Screen title={t`Settings`}>
      {groups.map((group) => (
        <Section key={group} title={group}>
          {pages
            .filter((page) => page.group === group)
            .map(({ href, label, icon }) => (
              <ListRow key={href} icon={icon} title={label} onPress={() => router.push(href)} />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
