import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { till } from '../instance';
import { PRIVATE_WORK_PREFIX } from '../till';
import { useWorkplace } from './account';

export interface SavedWork<Value> {
  /** Include a version, and change it with the value's shape. */
  name: string;
  initial: Value;
  /** It shows costs, so it is erased when its user leaves the device. */
  private?: boolean;
}

/** Work in progress that survives a reload, kept per user and store and shared by tabs. `value` is null while it loads. */
export function useSavedWork<Value>(work: SavedWork<Value>) {
  const { userId, storeId } = useWorkplace();
  const key = `${work.private ? PRIVATE_WORK_PREFIX : 'work/'}${userId}/${storeId}/${work.name}`;
  const { initial } = work;

  const saved = useMemo(() => {
    const state = createStore<{ value: Value | null }>(() => ({ value: null }));
    const read = () => state.getState().value ?? initial;
    /** Shows the change at once. The promise says whether it has reached the disk. */
    function update(change: (value: Value) => Value): Promise<boolean> {
      const value = change(read());
      state.setState({ value });
      return till.host.storage.write([{ put: key, value }]).then(
        () => {
          till.host.peers.tell('work');
          return true;
        },
        () => false,
      );
    }
    return { state, read, update };
  }, [key, initial]);

  useEffect(() => {
    // Whatever is changed here while the disk is being read is newer than what it holds.
    async function load() {
      const before = saved.state.getState().value;
      const found = await till.host.storage.get<Value>(key).catch(() => undefined);
      saved.state.setState(({ value }) => ({
        value: value === before ? (found ?? value ?? initial) : value,
      }));
    }
    void load();
    return till.otherTabs.subscribe(() => void load());
  }, [key, initial, saved]);

  return {
    value: useStore(saved.state, (state) => state.value),
    read: saved.read,
    update: saved.update,
  };
}
