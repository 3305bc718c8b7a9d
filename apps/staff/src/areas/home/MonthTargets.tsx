import { useLingui } from '@lingui/react/macro';
import { api, monthOf } from '@phone-retail/core';
import { openReport, Progress } from '@/areas/reports';
import { useWorkplace } from '@/data';
import { Section } from '@/ui';
import { useHomeApi } from './useHomeApi';

/** This store's target and the user's own, as far as they are set and may be seen. */
export function MonthTargets({ today }: { today: string }) {
  const { t } = useLingui();
  const { store, user } = useWorkplace();
  const storeId = store.id;
  const targets = useHomeApi(api.listTargets, {
    month: monthOf(today),
    storeId,
  }).data?.items.filter(({ userId }) => userId === null || userId === user.id);
  if (!targets?.length) return null;

  return (
    <Section title={t`This month's target`}>
      {targets.map((target) => (
        <Progress
          key={target.userId ?? storeId}
          label={target.userId ? t`My target` : store.name}
          target={target}
          onPress={() => openReport({ view: 'targets', storeId })}
        />
      ))}
    </Section>
  );
}
