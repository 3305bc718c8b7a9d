import { useLingui } from '@lingui/react/macro';
import { isOverdue, type Task } from '@phone-retail/core';
import { useNames, useToday } from '@/data';
import { Badge, Row, sizes, space, Stack } from '@/ui';

export function useStatusNames() {
  const { t } = useLingui();
  return {
    todo: t`To do`,
    doing: t({ message: 'Doing', context: 'task' }),
    done: t({ message: 'Done', context: 'task' }),
    overdue: t({ message: 'Overdue', context: 'task' }),
  };
}

export function useAssigneeName(): (task: Task) => string {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  return ({ assigneeId }) => (assigneeId ? nameOf(assigneeId) : t`Anyone in the store`);
}

const TONES = { todo: 'neutral', doing: 'warning', done: 'success' } as const;

export function TaskBadges({ task }: { task: Task }) {
  const names = useStatusNames();
  return (
    <Row gap="xs">
      {isOverdue(task, useToday()) && <Badge tone="danger" label={names.overdue} />}
      <Badge tone={TONES[task.status]} label={names[task.status]} />
    </Row>
  );
}

/** Always beside its figure, so a screen reader passes it by. */
export function ProgressBar({ progress }: Pick<Task, 'progress'>) {
  return (
    <Stack
      aria-hidden
      background="sunken"
      style={{ alignSelf: 'stretch', borderRadius: sizes.radius, overflow: 'hidden' }}
    >
      <Stack
        background={progress === 100 ? 'success' : 'accent'}
        style={{ width: `${progress}%`, height: space.sm }}
      />
    </Stack>
  );
}
