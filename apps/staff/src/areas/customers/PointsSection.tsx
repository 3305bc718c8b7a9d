import { useLingui } from '@lingui/react/macro';
import { api, type PointEntry } from '@phone-retail/core';
import { useState } from 'react';
import * as z from 'zod';
import { command, newId, useApiPages, useCan, useDateTime } from '@/data';
import { FormSheet, ListRow, PagedSection, Text, useAppForm } from '@/ui';

export function PointsSection({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const mayAdjust = useCan('customers.manage');
  const [isAdjusting, setAdjusting] = useState(false);
  const pages = useApiPages(api.listPoints, { customerId, limit: 5 });

  const titleOf = ({ kind, points, note }: PointEntry) =>
    ({
      earned: points > 0 ? t`Earned on a sale` : t`Taken back with a return`,
      spent: points < 0 ? t`Spent on a sale` : t`Given back with a return`,
      merged: t`From a merged duplicate`,
      adjusted: note,
    })[kind];
  const adjust = mayAdjust && (
    <ListRow icon="pencil" title={t`Adjust points`} onPress={() => setAdjusting(true)} />
  );
  return (
    <>
      <PagedSection title={t`Points`} pages={pages} empty={t`No points yet`} action={adjust}>
        {(entry) => (
          <ListRow
            title={titleOf(entry)}
            subtitle={dateTime(entry.at)}
            trailing={<Text bold>{entry.points > 0 ? `+${entry.points}` : entry.points}</Text>}
          />
        )}
      </PagedSection>
      {isAdjusting && <AdjustSheet customerId={customerId} onClose={() => setAdjusting(false)} />}
    </>
  );
}

const { points: SignedPoints, note: Note } = api.adjustPoints.input.shape;
const Adjustment = z.object({ points: SignedPoints.min(1), takes: z.boolean(), note: Note });

function AdjustSheet({ customerId, onClose }: { customerId: string; onClose: () => void }) {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useAppForm({
    schema: Adjustment,
    defaultValues: { points: null as number | null, takes: false, note: '' },
    onSubmit: ({ points, takes, note }) =>
      command(api.adjustPoints, { id, customerId, note, points: takes ? -points : points }).then(
        onClose,
      ),
  });
  return (
    <FormSheet form={form} title={t`Adjust points`} onClose={onClose}>
      <form.AppField name="points">{(field) => <field.Number label={t`Points`} />}</form.AppField>
      <form.AppField name="takes">
        {(field) => <field.Switch label={t`Take them away`} />}
      </form.AppField>
      <form.AppField name="note">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
