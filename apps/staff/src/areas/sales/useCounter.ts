import { useMemo } from 'react';
import { useWorkplace } from '@/data';
import { Counter } from './counter';
import { useTicket } from './ticket';

export function useCounter(): Counter {
  const { read, dispatch } = useTicket();
  const workplace = useWorkplace();
  return useMemo(() => new Counter({ read, dispatch }, workplace), [read, dispatch, workplace]);
}
