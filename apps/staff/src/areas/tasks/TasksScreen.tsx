import { useLingui } from '@lingui/react/macro';
import { api, passesFilter, type Task, type TaskFilter } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import {
  useApiPages,
  useCan,
  useCollection,
  useNames,
  useOnline,
  useToday,
  useWorkplace,
} from '@/data';
import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  type Column,
} from '@/ui';
import { useLatestTask } from './queued';
import { ProgressBar, TaskBadges, useAssigneeName, useStatusNames } from './TaskParts';

/** This store's tasks from the cache at once and offline, and every store's when the server has answered. */
function useTasks(status: TaskFilter) {
  const pages = useApiPages(api.listTasks, { status });
  const cached = useCollection('tasks');
  const latest = useLatestTask();
  const today = useToday();
  const online = useOnline();

  const tasks =
    online && pages.items.length > 0
      ? pages.items
      : [...cached].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const items = tasks.map(latest).filter((task) => passesFilter(task, status, today));
  return { ...pages, items, error: online ? pages.error : null };
}

export function TasksScreen() {
  const { t } = useLingui();
  const [status, setStatus] = useState<TaskFilter>('open');
  const pages = useTasks(status);
  const online = useOnline();
  const mayAssign = useCan('tasks.assign');
  const hasManyStores = useWorkplace().stores.length > 1;
  const names = useStatusNames();
  const assigneeOf = useAssigneeName();
  const storeName = useNames('stores');

  const filters = [
    { value: 'open' as const, label: t`Not done` },
    ...(['overdue', 'todo', 'doing', 'done'] as const).map((value) => ({
      value,
      label: names[value],
    })),
  ];
  const columns: Column<Task>[] = [
    { title: t`Task`, flex: 2, cell: ({ title }) => title },
    { title: t`Store`, cell: ({ storeId }) => storeName(storeId) },
    { title: t`Assignee`, width: 100, cell: assigneeOf },
    { title: t`Due date`, width: 100, cell: ({ dueDate }) => dueDate },
    {
      title: t`Progress`,
      width: 150,
      cell: ({ progress }) => <ProgressCell progress={progress} />,
    },
    { title: t`Status`, width: 120, cell: (task) => <TaskBadges task={task} /> },
  ];
  function subtitleOf(task: Task) {
    const day = task.dueDate.slice(5);
    return [hasManyStores && storeName(task.storeId), assigneeOf(task), t`due ${day}`]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Screen
      title={t`Tasks`}
      scroll={false}
      actions={<ExportButton list="listTasks" input={{ status }} />}
      header={
        <>
          <Segmented label={t`Status`} options={filters} value={status} onChange={setStatus} />
          {!online && hasManyStores && (
            <Banner
              tone="warning"
              icon="wifi-off"
              message={t`Offline. Only this store's tasks show.`}
            />
          )}
        </>
      }
      footer={
        mayAssign && (
          <Button
            variant="primary"
            icon="plus"
            label={t`Assign a task`}
            onPress={() => router.push('/tasks/new')}
          />
        )
      }
    >
      <PagedList
        label={t`Tasks`}
        pages={pages}
        columns={columns}
        row={(task) => ({
          title: task.title,
          subtitle: subtitleOf(task),
          trailing: (
            <>
              <Text bold>{`${task.progress}%`}</Text>
              <TaskBadges task={task} />
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/tasks/${id}`)}
        empty={
          <EmptyState
            icon="list-checks"
            title={t`No tasks here`}
            message={
              mayAssign
                ? t`Assign a task to one person or to whole stores, and follow its progress here.`
                : t`Tasks from your manager appear here at once.`
            }
          />
        }
      />
    </Screen>
  );
}

function ProgressCell({ progress }: Pick<Task, 'progress'>) {
  return (
    <Row style={{ alignSelf: 'stretch' }}>
      <Stack grow>
        <ProgressBar progress={progress} />
      </Stack>
      <Text align="right" style={{ minWidth: 44 }}>{`${progress}%`}</Text>
    </Row>
  );
}
