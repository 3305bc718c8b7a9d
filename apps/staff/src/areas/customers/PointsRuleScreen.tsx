import { useLingui } from '@lingui/react/macro';
import { api, PointsRule } from '@phone-retail/core';
import { command, useApi } from '@/data';
import { goBack, Loaded, Pane, Screen, Section, useAppForm, useFormLeaveGuard } from '@/ui';

export function PointsRuleScreen() {
  const { t } = useLingui();
  const query = useApi(api.getPointsRule, {});
  return (
    <Screen title={t`Points`} scroll={false}>
      <Loaded query={query}>{(rule) => <RuleForm rule={rule} />}</Loaded>
    </Screen>
  );
}

function RuleForm({ rule }: { rule: PointsRule }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: PointsRule,
    defaultValues: rule,
    onSubmit: (fields) => command(api.savePointsRule, fields).then(() => goBack('/settings')),
  });
  useFormLeaveGuard(form);
  return (
    <Pane
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Save`} />
        </form.AppForm>
      }
    >
      <Section
        padded
        hint={t`A change applies to sales from now on. A refund takes back the points that it earned.`}
      >
        <form.AppField name="earnEvery">
          {(field) => (
            <field.Money
              label={t`One point for each`}
              hint={t`Leave it empty to give no points.`}
            />
          )}
        </form.AppField>
        <form.AppField name="pointValue">
          {(field) => <field.Money label={t`One point takes off`} />}
        </form.AppField>
      </Section>
    </Pane>
  );
}
