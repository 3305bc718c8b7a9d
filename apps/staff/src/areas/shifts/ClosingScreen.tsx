import { useLingui } from '@lingui/react/macro';
import {
  api,
  ClosingFields,
  drawerOf,
  expectedOf,
  formatMoney,
  Problem,
  type Fen,
  type InHandMethod,
  type OpenShift,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { command, moneyOf, newId, useApi, useUnsent, useWorkplace } from '@/data';
import { Banner, Loaded, Pane, Screen, Section, useAppForm, useFormLeaveGuard } from '@/ui';

export function ClosingScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const query = useApi(api.getOpenShift, { storeId: store.id }, { fresh: true });
  // The count is held against the shift as it is when counting begins, never against an older reply.
  const current = { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
  return (
    <Screen title={t`Count and close`} subtitle={store.name} scroll={false}>
      <Loaded query={current}>
        {(shift) => <ClosingForm shift={shift} reload={async () => (await query.refetch()).data} />}
      </Loaded>
    </Screen>
  );
}

interface ClosingFormProps {
  shift: OpenShift;
  reload: () => Promise<OpenShift | undefined>;
}

function ClosingForm({ shift, reload }: ClosingFormProps) {
  const { t } = useLingui();
  const [seen, setSeen] = useState(() => {
    const { storeId, number, revision } = shift;
    return { id: newId(), storeId, number, revision };
  });
  const [defaultValues] = useState({
    cash: null as Fen | null,
    outside: null as Fen | null,
    leftInDrawer: drawerOf(shift).float,
    note: '',
  });
  const form = useAppForm({
    schema: ClosingFields,
    defaultValues,
    messages: { leftInDrawer: t`Enter an amount no greater than the cash counted.` },
    async onSubmit(count) {
      try {
        await command(api.closeShift, { ...seen, ...count });
        router.replace(`/shifts/${seen.id}`);
      } catch (error) {
        if (error instanceof Problem && error.code === 'drawer_changed')
          setSeen({ ...seen, revision: ((await reload()) ?? shift).revision });
        throw error;
      }
    },
  });
  useFormLeaveGuard(form);

  function hintFor(method: InHandMethod, advice: string) {
    const fen = expectedOf(shift, method);
    if (fen === undefined) return advice;
    const expected = formatMoney(fen);
    return `${advice}\n${t`The books expect ${expected}.`}`;
  }
  return (
    <Pane
      footer={
        <form.AppForm>
          <form.SubmitButton label={t`Close the shift`} />
        </form.AppForm>
      }
    >
      <LooseEnds pending={shift.pendingPayments} />
      <Section padded>
        <form.AppField name="cash">
          {(field) => (
            <field.Money
              autoFocus
              label={t`Cash counted`}
              hint={hintFor('cash', t`All the cash in the drawer, with the float.`)}
            />
          )}
        </form.AppField>
        <form.AppField name="leftInDrawer">
          {(field) => (
            <field.Money label={t`Left for the next shift`} hint={t`The rest is handed over.`} />
          )}
        </form.AppField>
        <form.AppField name="outside">
          {(field) => (
            <field.Money
              label={t`Outside payments counted`}
              hint={hintFor('outside', t`Optional: the slips and transfers, less refunds.`)}
            />
          )}
        </form.AppField>
        <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
      </Section>
    </Pane>
  );
}

/** Money that the books do not have yet. It warns, and never stops a closing. */
function LooseEnds({ pending }: { pending: number }) {
  const { t } = useLingui();
  const unsent = useUnsent().filter((entry) => moneyOf(entry).length > 0).length;
  return (
    <>
      {unsent > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t`Sales not yet sent from this device: ${unsent}`}
          message={t`Count their cash too. It shows as over until they arrive.`}
          action={{ label: t`See the queue`, onPress: () => router.push('/queue') }}
        />
      )}
      {pending > 0 && (
        <Banner
          tone="warning"
          icon="clock"
          title={t`Payments awaiting the provider: ${pending}`}
          message={t`Any that succeed after closing count in the next shift.`}
        />
      )}
    </>
  );
}
