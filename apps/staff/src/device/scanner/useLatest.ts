import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For callbacks that outlive the render that made them: timers, and listeners set up once. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
