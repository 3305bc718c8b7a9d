import { useLingui } from '@lingui/react/macro';
import { addDays, api, TaskFields } from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import { besideFields, command, useCollection, useToday, useWorkplace } from '@/data';
import { asOptions, Button, Screen, Section, toast, useAppForm, useFormLeaveGuard } from '@/ui';

const USUAL_DAYS = 3;

export function NewTaskScreen() {
  const { t } = useLingui();
  const { storeId, stores } = useWorkplace();
  const form = useAppForm({
    schema: TaskFields,
    defaultValues: {
      title: '',
      detail: '',
      dueDate: addDays(useToday(), USUAL_DAYS),
      storeIds: [storeId],
      assigneeId: null as string | null,
    },
    async onSubmit(fields) {
      await command(api.createTasks, fields).catch(besideFields({}));
      toast.success(t`Assigned`);
      router.dismissTo('/tasks');
    },
  });
  useFormLeaveGuard(form);

  const chosenIds = useSelector(form.store, ({ values }) => values.storeIds);
  const onlyStoreId = chosenIds.length === 1 ? chosenIds[0] : undefined;
  const staff = useCollection('colleagues').filter(
    ({ active, allStores, storeIds }) =>
      active && (allStores || storeIds.includes(onlyStoreId ?? '')),
  );
  const assignees = [{ value: null, label: t`Anyone in the store` }, ...asOptions(staff)];

  return (
    <Screen
      title={t`Assign a task`}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Assign`} />
        </form.AppForm>
      }
    >
      <Section padded>
        <form.AppField name="title">
          {(field) => <field.Text label={t`What to do`} />}
        </form.AppField>
        <form.AppField name="detail">
          {(field) => <field.Text label={t`Instructions`} multiline />}
        </form.AppField>
        <form.AppField name="dueDate">{(field) => <field.Day label={t`Due date`} />}</form.AppField>
      </Section>
      <Section
        padded
        hint={
          chosenIds.length > 1
            ? t`Each store gets a task of its own, with its own progress.`
            : undefined
        }
      >
        {stores.length > 1 && (
          <form.AppField
            name="storeIds"
            listeners={{ onChange: () => form.setFieldValue('assigneeId', null) }}
          >
            {(field) => (
              <>
                <field.MultiSelect label={t`Stores`} options={asOptions(stores)} />
                {chosenIds.length < stores.length && (
                  <Button
                    variant="quiet"
                    label={t`Choose every store`}
                    onPress={() => field.handleChange(stores.map((store) => store.id))}
                  />
                )}
              </>
            )}
          </form.AppField>
        )}
        {onlyStoreId && (
          <form.AppField name="assigneeId">
            {(field) => <field.Select<string | null> label={t`Assignee`} options={assignees} />}
          </form.AppField>
        )}
      </Section>
    </Screen>
  );
}
