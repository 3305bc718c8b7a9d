import { MINUTE } from '@phone-retail/core';
import { useEffect, useReducer } from 'react';
import { useToday } from '@/data';

/** Today, on a screen that stays open: midnight comes with no sale to announce it. */
export function useLiveDay(): string {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE);
    return () => clearInterval(timer);
  }, []);
  return useToday();
}
