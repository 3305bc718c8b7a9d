import { useLingui } from '@lingui/react/macro';
import {
  api,
  can,
  ClaimStep,
  ClaimStepFields,
  requiredText,
  STEP_TAKEN_WITH,
  STEPS_WITH_REASON,
  sum,
  type SubsidyClaim,
} from '@phone-retail/core';
import { useState } from 'react';
import { command, useWorkplace } from '@/data';
import { FormSheet, KeyValue, ListRow, Money, Section, toast, useAppForm } from '@/ui';
import { useStepNames } from './names';

export interface ChosenStep {
  step: ClaimStep;
  /** As they stood when the step was chosen, so that it never covers one that nobody saw. */
  claims: readonly SubsidyClaim[];
}

/** Pairs each step with those of the claims that it applies to, and keeps what the user may take. */
export function useSteps(
  claims: readonly SubsidyClaim[],
  applies: (step: ClaimStep, claim: SubsidyClaim) => boolean,
): ChosenStep[] {
  const { role } = useWorkplace();
  return ClaimStep.options
    .filter((step) => can(role, STEP_TAKEN_WITH[step]))
    .map((step) => ({ step, claims: claims.filter((claim) => applies(step, claim)) }))
    .filter((chosen) => chosen.claims.length > 0);
}

export function Steps({ steps }: { steps: readonly ChosenStep[] }) {
  const { t } = useLingui();
  const names = useStepNames();
  const [chosen, setChosen] = useState<ChosenStep | null>(null);
  return (
    <>
      {steps.length > 0 && (
        <Section title={t`Dealings with the office`}>
          {steps.map((each) => (
            <ListRow
              key={each.step}
              title={names[each.step]}
              danger={each.step === 'refuse'}
              onPress={() => setChosen(each)}
            />
          ))}
        </Section>
      )}
      {chosen && <StepSheet {...chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

export function StepSheet({ step, claims, onClose }: ChosenStep & { onClose: () => void }) {
  const { t } = useLingui();
  const count = claims.length;
  const amount = sum(claims.map((claim) => (claim.received > 0 ? claim.received : claim.amount)));
  const asksAmount = step === 'pay' && count === 1;
  const asksReason = STEPS_WITH_REASON.includes(step);
  const form = useAppForm({
    schema: asksReason ? ClaimStepFields.extend({ note: requiredText(200) }) : ClaimStepFields,
    defaultValues: { received: asksAmount ? amount : null, note: '' },
    async onSubmit(fields) {
      await command(api.stepSubsidyClaims, {
        ...fields,
        step,
        claimIds: claims.map(({ id }) => id),
      });
      toast.success(t`Saved`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={useStepNames()[step]} onClose={onClose}>
      <KeyValue flush label={t`Claims: ${count}`} value={<Money bold fen={amount} />} />
      {asksAmount && (
        <form.AppField name="received">
          {(field) => (
            <field.Money
              label={t`Received from the office`}
              hint={t`Any difference is written off.`}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="note">
        {(field) => <field.Text label={asksReason ? t`Reason` : t`Note`} />}
      </form.AppField>
    </FormSheet>
  );
}
