import { useLingui } from '@lingui/react/macro';
import { api, can, DECIDED_WITH, isOverdue, sum, type Task } from '@phone-retail/core';
import { router } from 'expo-router';
import { useCan, useCollection, useWorkplace } from '@/data';
import { CountBadge, ListRow, Section, type IconName } from '@/ui';
import { useHomeApi } from './useHomeApi';

/** A badge counts no further. The menu asks for the same pages, so they are fetched once. */
const limit = 100;

interface Need {
  title: string;
  icon: IconName;
  href: string;
  count: number | undefined;
}

/** The most pressing first: a customer is waiting behind an approval, and money behind a refund. */
function useNeeds(today: string) {
  const { t } = useLingui();
  const { role, user } = useWorkplace();
  const approvals = useHomeApi(api.listApprovals, { status: 'pending', limit }).data?.items;
  const flags = useHomeApi(api.listFlags, useCan('flags.settle') ? { limit } : null).data?.items;
  const owed = useHomeApi(api.listRefunds, useCan('sales.view') ? { status: 'owed', limit } : null)
    .data?.items;
  const bills = useHomeApi(
    api.listBills,
    useCan('payments.reconcile') ? { only: 'open', limit } : null,
  ).data?.items;
  const unread = useHomeApi(
    api.listThreads,
    useCan('messages.reply') ? { show: 'unread', limit } : null,
  ).data?.items;

  const tasks = useCollection('tasks');
  const isMine = ({ assigneeId }: Task) => assigneeId === null || assigneeId === user.id;
  const overdue = tasks.filter(
    (task) => isOverdue(task, today) && (isMine(task) || can(role, 'tasks.assign')),
  );
  const open = tasks.filter(
    (task) => task.status !== 'done' && isMine(task) && !isOverdue(task, today),
  );

  const needs: Need[] = [
    {
      title: t`Requests to decide`,
      icon: 'stamp',
      href: '/approvals',
      count: approvals?.filter(({ type }) => can(role, DECIDED_WITH[type])).length,
    },
    { title: t`Refunds still owed`, icon: 'undo-2', href: '/refunds', count: owed?.length },
    { title: t`Flagged sales to settle`, icon: 'flag', href: '/flags', count: flags?.length },
    {
      title: t`Unmatched payments`,
      icon: 'list-checks',
      href: '/reconciliation',
      count: bills && sum(bills.map(({ openDifferences }) => openDifferences)),
    },
    {
      title: t`Customers awaiting a reply`,
      icon: 'message-square',
      href: '/messages',
      count: unread?.length,
    },
    { title: t`Overdue tasks`, icon: 'clock', href: '/tasks', count: overdue.length },
    { title: t`My open tasks`, icon: 'clipboard-list', href: '/tasks', count: open.length },
  ];
  return needs.filter(({ count }) => count);
}

/** Drawn only when something waits, so that it never claims all is well while offline. */
export function NeedsYou({ today }: { today: string }) {
  const { t } = useLingui();
  const needs = useNeeds(today);
  if (needs.length === 0) return null;

  return (
    <Section title={t`Needs you`}>
      {needs.map(({ title, icon, href, count = 0 }) => (
        <ListRow
          key={title}
          chevron
          icon={icon}
          title={title}
          trailing={<CountBadge count={count} />}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Section>
  );
}
