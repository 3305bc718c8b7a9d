import { useLingui } from '@lingui/react/macro';
import { api, EvidenceKind, SchemeFields, type SubsidyScheme } from '@phone-retail/core';
import { command, useCollection, useToday } from '@/data';
import { Banner, FormSheet, Row, Stack, useAppForm } from '@/ui';
import { useEvidenceNames } from './names';

export function SchemeSheet({ scheme, onClose }: { scheme: SubsidyScheme; onClose: () => void }) {
  const { t } = useLingui();
  const today = useToday();
  const evidenceNames = useEvidenceNames();
  const inCatalogue = useCollection('products').map(({ category }) => category);
  const form = useAppForm({
    schema: SchemeFields,
    defaultValues: scheme,
    messages: { validTo: t`Enter a day on or after the first day.` },
    async onSubmit(terms) {
      await command(api.saveSubsidyScheme, { ...terms, schemeId: scheme.id });
      onClose();
    },
  });
  const categories = [...new Set([...scheme.categories, ...inCatalogue])]
    .filter((category) => category !== '')
    .map((value) => ({
      value,
      label: value,
      hint: inCatalogue.includes(value) ? undefined : t`No product has this category`,
    }));
  const evidence = EvidenceKind.options.map((value) => ({ value, label: evidenceNames[value] }));

  return (
    <FormSheet form={form} title={t`Subsidy scheme`} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label={t`Scheme name`} />}</form.AppField>
      <form.AppField name="validFrom">
        {(field) => <field.Day label={t`First day`} />}
      </form.AppField>
      <form.AppField name="validTo">{(field) => <field.Day label={t`Last day`} />}</form.AppField>
      <form.Subscribe selector={({ values }) => values.validTo < today}>
        {(isOver) =>
          isOver && (
            <Banner
              tone="warning"
              message={t`These dates have passed, so it gives no subsidy today.`}
            />
          )
        }
      </form.Subscribe>
      <form.AppField name="categories">
        {(field) => <field.MultiSelect label={t`Categories covered`} options={categories} />}
      </form.AppField>
      <Row align="flex-start" gap="md">
        <Stack grow>
          <form.AppField name="percent">
            {(field) => <field.Number label={t`Subsidy rate`} decimals={2} suffix="%" />}
          </form.AppField>
        </Stack>
        <Stack grow>
          <form.AppField name="cap">
            {(field) => <field.Money label={t`Cap for one piece`} />}
          </form.AppField>
        </Stack>
      </Row>
      <form.AppField name="priceCeiling">
        {(field) => (
          <field.Money
            label={t`Price ceiling`}
            hint={t`After every discount. Dearer goods get nothing.`}
          />
        )}
      </form.AppField>
      <form.AppField name="evidence">
        {(field) => (
          <field.MultiSelect label={t`Evidence that the office wants`} options={evidence} />
        )}
      </form.AppField>
      <form.AppField name="onePerBuyer">
        {(field) => <field.Switch label={t`One for each buyer and category`} />}
      </form.AppField>
      <form.AppField name="active">
        {(field) => (
          <field.Switch
            label={t`Offer it at the till`}
            hint={t`Switch it off when the funds run out.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
