import { useLingui } from '@lingui/react/macro';
import { api, TagFields, TagRule, type Tag, type TagColor } from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { besideFields, command, useCollection } from '@/data';
import { Button, confirm, FormSheet, Row, Stack, SwitchRow, useAction, useAppForm } from '@/ui';
import { optionsOf, useSourceNames } from './names';
import { HeadCount } from './TagParts';

const Fields = TagFields.omit({ rule: true }).extend(TagRule.shape);

const filled = (values: object) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

export function TagSheet({ tag, onClose }: { tag: Tag | undefined; onClose: () => void }) {
  const { t } = useLingui();
  const [followsRule, setFollowsRule] = useState(Boolean(tag?.rule));
  const brands = [...new Set(useCollection('products').map(({ brand }) => brand))].filter(Boolean);
  const { run } = useAction();
  const any = { value: null, label: t`Any` };
  const sources = [any, ...optionsOf(useSourceNames())];
  const colors = optionsOf<TagColor>({
    grey: t`Grey`,
    amber: t`Amber`,
    green: t`Green`,
    red: t`Red`,
  });

  const rule = tag?.rule;
  const form = useAppForm({
    schema: Fields,
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? 'grey',
      brand: rule?.brand ?? null,
      minSpent: rule?.minSpent ?? null,
      idleDays: rule?.idleDays ?? null,
      source: rule?.source ?? null,
      phoneMonthsFrom: rule?.phoneMonthsFrom ?? null,
      phoneMonthsTo: rule?.phoneMonthsTo ?? null,
    },
    async onSubmit({ name, color, ...conditions }) {
      const fields = { name, color, rule: followsRule ? conditions : null };
      const saving = tag
        ? command(api.updateTag, { ...fields, tagId: tag.id })
        : command(api.createTag, fields);
      await saving.catch(besideFields({ name_taken: 'name' }));
      onClose();
    },
  });
  const typedRule = TagRule.safeParse(filled(useSelector(form.store, ({ values }) => values))).data;

  async function remove({ id: tagId, name }: Tag) {
    if (
      !(await confirm({ title: t`Delete the tag ${name}?`, confirmLabel: t`Delete`, danger: true }))
    )
      return;
    await command(api.deleteTag, { tagId });
    onClose();
  }

  return (
    <FormSheet form={form} title={tag?.name ?? t`New tag`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t`Tag name`} maxLength={20} />}
      </form.AppField>
      <form.AppField name="color">
        {(field) => <field.Select label={t`Tag colour`} options={colors} />}
      </form.AppField>
      <SwitchRow
        flush
        label={t`Follow a rule`}
        hint={t`Customers have it while all of the conditions hold.`}
        value={followsRule}
        onChange={setFollowsRule}
      />
      {followsRule && (
        <>
          {typedRule && <HeadCount of={{ rule: typedRule }} />}
          <Row>
            <Stack grow>
              <form.AppField name="phoneMonthsFrom">
                {(field) => <field.Number label={t`Phone's age from (months)`} />}
              </form.AppField>
            </Stack>
            <Stack grow>
              <form.AppField name="phoneMonthsTo">
                {(field) => <field.Number label={t`to (months)`} />}
              </form.AppField>
            </Stack>
          </Row>
          <form.AppField name="brand">
            {(field) => (
              <field.Select
                label={t`Brand bought`}
                options={[any, ...brands.map((brand) => ({ value: brand, label: brand }))]}
              />
            )}
          </form.AppField>
          <form.AppField name="minSpent">
            {(field) => <field.Money label={t`Spent at least`} />}
          </form.AppField>
          <form.AppField name="idleDays">
            {(field) => <field.Number label={t`Days since the last purchase, at least`} />}
          </form.AppField>
          <form.AppField name="source">
            {(field) => <field.Select label={t`Came by`} options={sources} />}
          </form.AppField>
        </>
      )}
      {tag && <Button variant="danger" label={t`Delete`} onPress={() => run(() => remove(tag))} />}
    </FormSheet>
  );
}
