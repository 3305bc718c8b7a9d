import { useLingui } from '@lingui/react/macro';
import { api, readWebhook, SECOND, type Robot } from '@phone-retail/core';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { command, useApi, useCan, useNames, useWorkplace } from '@/data';
import {
  asOptions,
  Button,
  confirm,
  EmptyState,
  FormSheet,
  IconButton,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  toast,
  useAction,
  useAppForm,
} from '@/ui';

export function RobotsScreen() {
  const { t } = useLingui();
  const query = useApi(api.listRobots, {});
  const [isAdding, setIsAdding] = useState(false);
  const purpose = t`A robot posts requests and decisions to the managers' group, so that they reach a locked phone. It never posts a cost or a margin.`;

  return (
    <Screen
      title={t`Group robots`}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Add a robot`}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="message-square" title={t`No robots yet`} message={purpose} />
          ) : (
            <Section hint={purpose}>
              {items.map((robot) => (
                <RobotRow key={robot.id} robot={robot} />
              ))}
            </Section>
          )
        }
      </Loaded>
      {isAdding && <RobotSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

function RobotRow({ robot: { id: robotId, kind, storeId } }: { robot: Robot }) {
  const { t } = useLingui();
  const storeName = useNames('stores');
  const { busy, run } = useAction();
  const isMine = useCan('stores.all') || storeId !== null;

  async function test() {
    const { works } = await command(api.testRobot, { robotId }, { deadlineMs: 15 * SECOND });
    if (works) toast.success(t`Sent. Look for it in the group.`);
    else
      toast.error(
        t`The robot did not take the message. Check its address and secret, and add it again.`,
      );
  }
  async function remove() {
    if (await confirm({ title: t`Remove this robot?`, confirmLabel: t`Delete`, danger: true })) {
      await command(api.removeRobot, { robotId });
    }
  }
  return (
    <ListRow
      title={kind === 'wecom' ? t`WeCom` : t`DingTalk`}
      subtitle={storeId ? storeName(storeId) : t`All stores`}
      action={
        isMine && (
          <Row gap="xs">
            <Button label={t`Send a test`} loading={busy} onPress={() => run(test)} />
            <IconButton icon="trash" label={t`Delete`} onPress={() => run(remove)} />
          </Row>
        )
      }
    />
  );
}

function RobotSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { stores, storeId } = useWorkplace();
  const hasEveryStore = useCan('stores.all');
  const form = useAppForm({
    schema: api.addRobot.input,
    defaultValues: { webhook: '', signingSecret: '', storeId: hasEveryStore ? null : storeId },
    messages: {
      webhook: t`This is not a WeCom or DingTalk robot's address. Copy all of it again.`,
    },
    onSubmit: (fields) => command(api.addRobot, fields).then(onClose),
  });
  const kind = useSelector(form.store, ({ values }) => readWebhook(values.webhook.trim())?.kind);
  const places = [
    ...(hasEveryStore ? [{ value: null, label: t`All stores` }] : []),
    ...asOptions(stores),
  ];

  return (
    <FormSheet form={form} title={t`Add a robot`} onClose={onClose}>
      <form.AppField name="webhook">
        {(field) => (
          <field.Text
            label={t`Webhook address`}
            hint={t`Add a robot in the settings of a WeCom or DingTalk group, and paste its address here.`}
            inputMode="url"
            autoCapitalize="none"
          />
        )}
      </form.AppField>
      {kind === 'dingtalk' && (
        <form.AppField name="signingSecret">
          {(field) => (
            <field.Text
              label={t`Signing secret`}
              hint={t`Choose signing in the robot's security settings. The secret begins with SEC.`}
              secureTextEntry
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="storeId">
        {(field) => (
          <field.Select<string | null> label={t`Hears of requests from`} options={places} />
        )}
      </form.AppField>
    </FormSheet>
  );
}
