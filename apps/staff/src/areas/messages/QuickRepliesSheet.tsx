import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import * as z from 'zod';
import { command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

export function QuickRepliesSheet({
  replies,
  onClose,
}: {
  replies: readonly string[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: z.object({ lines: z.string() }),
    defaultValues: { lines: replies.join('\n') },
    onSubmit: ({ lines }) =>
      command(api.saveQuickReplies, {
        replies: lines.split('\n').filter((line) => line.trim()),
      }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t`Quick replies`} onClose={onClose}>
      <form.AppField name="lines">
        {(field) => (
          <field.Text
            multiline
            label={t`Quick replies`}
            hint={t`One on each line, and twenty at most.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
