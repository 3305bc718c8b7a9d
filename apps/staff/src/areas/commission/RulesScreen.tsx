import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, RATE_PER_PERCENT, type CommissionRule } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { besideFields, command, useApiPages, useToday, useWorkplace } from '@/data';
import {
  Badge,
  Button,
  confirm,
  EmptyState,
  FormSheet,
  PagedList,
  Screen,
  Text,
  useAction,
  useAppForm,
  type Column,
} from '@/ui';
import { useScopeNames } from './names';

function useRuleWording() {
  const { t } = useLingui();
  const { cache } = useWorkplace();
  return {
    subjectOf: ({ appliesTo, subject }: CommissionRule) =>
      appliesTo === 'product' ? (cache.of('products').get(subject)?.name ?? '—') : subject,
    rateOf: ({ basis, rate }: CommissionRule) => {
      const [amount, percent] = [formatMoney(rate), rate / RATE_PER_PERCENT];
      return {
        each: t`${amount} a piece`,
        sales: t`${percent}% of sales`,
        profit: t`${percent}% of profit`,
      }[basis];
    },
    daysOf: ({ validFrom, validTo }: CommissionRule) =>
      validTo ? `${validFrom} – ${validTo}` : t`From ${validFrom} on`,
  };
}

export function RulesScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listCommissionRules, {});
  const [chosen, setChosen] = useState<CommissionRule | null>(null);
  const { subjectOf, rateOf, daysOf } = useRuleWording();
  const scopes = useScopeNames();
  const today = useToday();

  function badgeOf({ validFrom, validTo }: CommissionRule) {
    if (validFrom > today) return <Badge tone="warning" label={t`Not in force yet`} />;
    return (validTo ?? today) < today ? (
      <Badge label={t`No longer in force`} />
    ) : (
      <Badge tone="success" label={t`In force`} />
    );
  }
  const columns: Column<CommissionRule>[] = [
    { title: t`Applies to`, width: 80, cell: ({ appliesTo }) => scopes[appliesTo] },
    { title: t`Goods covered`, flex: 2, cell: subjectOf },
    { title: t`Commission`, cell: rateOf },
    { title: t`Days in force`, width: 210, cell: daysOf },
    { title: t`Status`, width: 90, cell: badgeOf },
  ];
  return (
    <Screen
      title={t`Commission rules`}
      scroll={false}
      actions={<ExportButton list="listCommissionRules" input={{}} />}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`New rule`}
          onPress={() => router.push('/commission/new-rule')}
        />
      }
    >
      <PagedList
        label={t`Commission rules`}
        pages={pages}
        columns={columns}
        row={(rule) => ({
          title: `${scopes[rule.appliesTo]} · ${subjectOf(rule)}`,
          subtitle: daysOf(rule),
          trailing: (
            <>
              <Text bold>{rateOf(rule)}</Text>
              {badgeOf(rule)}
            </>
          ),
        })}
        onPress={setChosen}
        empty={
          <EmptyState
            icon="percent"
            title={t`No rules yet`}
            message={t`Pay by the piece, or a percent of sales or of profit, on a product, a brand or a category.`}
          />
        }
      />
      {chosen && <RuleSheet rule={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

function RuleSheet({ rule, onClose }: { rule: CommissionRule; onClose: () => void }) {
  const { t } = useLingui();
  const { subjectOf, rateOf, daysOf } = useRuleWording();
  const today = useToday();
  const { busy, run } = useAction();
  const ruleId = rule.id;
  const form = useAppForm({
    schema: api.endCommissionRule.input,
    defaultValues: { validTo: rule.validTo ?? (today < rule.validFrom ? rule.validFrom : today) },
    async onSubmit({ validTo }) {
      await command(api.endCommissionRule, { ruleId, validTo }).catch(
        besideFields({ month_closed: 'validTo' }),
      );
      onClose();
    },
  });

  async function remove() {
    const message = t`What it has earned in open months is taken off their statements.`;
    if (
      await confirm({ title: t`Delete this rule?`, message, confirmLabel: t`Delete`, danger: true })
    ) {
      await command(api.deleteCommissionRule, { ruleId });
      onClose();
    }
  }
  return (
    <FormSheet
      form={form}
      title={subjectOf(rule)}
      submitLabel={t`End it on this day`}
      onClose={onClose}
    >
      <Text>{`${rateOf(rule)} · ${daysOf(rule)}`}</Text>
      <form.AppField name="validTo">
        {(field) => (
          <field.Day
            label={t`Last day`}
            hint={t`To change the rate, add a new rule from the day on which it changes.`}
          />
        )}
      </form.AppField>
      <Button
        variant="danger"
        icon="trash"
        label={t`Delete the rule`}
        loading={busy}
        onPress={() => run(remove)}
      />
    </FormSheet>
  );
}
