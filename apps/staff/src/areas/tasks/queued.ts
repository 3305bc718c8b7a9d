import { QUEUE_FORMAT, statusAt, type Task, type TaskUpdate } from '@phone-retail/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { newId, till, useCollection, useWorkplace } from '@/data';

/** Every update goes through the device's queue, so it is the same with and without a network. */
export function useUpdateTask({ id: taskId, storeId }: Task) {
  const { company, userId: authorId } = useWorkplace();
  return (update: TaskUpdate) => {
    const about = { id: newId(), taskId, storeId, authorId, deviceTime: till.now() };
    const payload = { format: QUEUE_FORMAT, ...about, ...update } as const;
    return till.outbox.queue(company.code, { kind: 'task', payload });
  };
}

/** The updates that the cache has yet to show, oldest first. */
export function useQueuedUpdates() {
  const entries = useStore(till.outbox.state, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.kind === 'task'), [entries]);
}

/** Brings a task up to what this device knows: its cached copy, and any progress in the queue. */
export function useLatestTask(): (task: Task) => Task {
  const cached = useCollection('tasks');
  const byId = useMemo(() => new Map(cached.map((task) => [task.id, task])), [cached]);
  const queued = useQueuedUpdates();
  return (task) => {
    const known = byId.get(task.id) ?? task;
    const progress = queued.reduce(
      (latest, { payload, refusal }) =>
        payload.taskId === task.id && !refusal ? (payload.progress ?? latest) : latest,
      known.progress,
    );
    return { ...known, progress, status: statusAt(progress) };
  };
}
