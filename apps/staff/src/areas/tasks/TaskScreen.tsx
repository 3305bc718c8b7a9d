import { useLingui } from '@lingui/react/macro';
import { api, can, isProblem, maySetProgress, type Task } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { command, useApi, useNames, useRecord, useWorkplace } from '@/data';
import {
  Button,
  Chrome,
  confirm,
  IconButton,
  KeyValue,
  Loaded,
  Pane,
  Row,
  Screen,
  Section,
  Segmented,
  sizes,
  Text,
  useAction,
} from '@/ui';
import { Comments } from './Comments';
import { useLatestTask, useUpdateTask } from './queued';
import { ProgressBar, TaskBadges, useAssigneeName } from './TaskParts';
import { UpdateSheet } from './UpdateSheet';

const STEPS = [0, 25, 50, 75, 100].map((value) => ({ value, label: `${value}%` }));

export function TaskScreen() {
  const { t } = useLingui();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const { userId, role } = useWorkplace();
  const query = useApi(api.getTask, { taskId });
  const cached = useRecord('tasks', taskId);
  const latest = useLatestTask();
  const { run } = useAction();
  const task = isProblem(query.error, 'not_found') ? undefined : (cached ?? query.data);

  async function remove() {
    if (
      await confirm({
        title: t`Delete this task and its comments?`,
        confirmLabel: t`Delete`,
        danger: true,
      })
    ) {
      await command(api.deleteTask, { taskId });
      router.dismissTo('/tasks');
    }
  }
  return (
    <Screen
      title={t`Task`}
      scroll={false}
      actions={
        task?.createdBy === userId &&
        can(role, 'tasks.assign') && (
          <IconButton icon="trash" label={t`Delete the task`} onPress={() => run(remove)} />
        )
      }
    >
      <Loaded query={{ data: task, error: query.error, refetch: query.refetch }}>
        {(known) => <TaskDetail task={latest(known)} />}
      </Loaded>
    </Screen>
  );
}

function TaskDetail({ task }: { task: Task }) {
  const { t } = useLingui();
  const { userId, role } = useWorkplace();
  const nameOf = useNames('colleagues');
  const storeName = useNames('stores');
  const assigneeOf = useAssigneeName();
  const update = useUpdateTask(task);
  const { run } = useAction();
  const [isWriting, setIsWriting] = useState(false);
  const isTheirs = maySetProgress(task, userId, role);

  function setProgress(progress: number) {
    if (progress !== task.progress) run(() => update({ progress }));
  }
  return (
    <Pane
      footer={
        <Button
          variant="primary"
          icon="message-square"
          label={t`Write an update`}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      <Chrome padding="lg" gap="sm" style={{ borderRadius: sizes.radius }}>
        <Text variant="heading" headingLevel={2}>
          {task.title}
        </Text>
        {!!task.detail && (
          <Text muted selectable>
            {task.detail}
          </Text>
        )}
        <Row justify="space-between">
          <Text variant="display" color="accent" testID="task-progress">{`${task.progress}%`}</Text>
          <TaskBadges task={task} />
        </Row>
        <ProgressBar progress={task.progress} />
      </Chrome>
      {isTheirs && (
        <Segmented
          label={t`Progress`}
          options={STEPS}
          value={task.progress}
          onChange={setProgress}
        />
      )}
      <Section>
        <KeyValue label={t`Assignee`} value={`${assigneeOf(task)} · ${storeName(task.storeId)}`} />
        <KeyValue label={t`Due date`} value={task.dueDate} />
        <KeyValue label={t`Assigned by`} value={nameOf(task.createdBy)} />
      </Section>
      <Comments taskId={task.id} />
      {isWriting && (
        <UpdateSheet task={task} withProgress={isTheirs} onClose={() => setIsWriting(false)} />
      )}
    </Pane>
  );
}
