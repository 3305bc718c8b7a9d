import {
  can,
  dayOf,
  formatDateTime,
  type Permission,
  type Profile,
  type Store,
} from '@phone-retail/core';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { till } from '../instance';
import type { Desk } from '../till';

export const useAccount = () => useStore(till.account.state);

export interface Workplace extends Profile, Desk {
  store: Store;
}

/** Provided by the shell around every signed-in screen. */
export const WorkplaceContext = createContext<Workplace | null>(null);

export function useWorkplace(): Workplace {
  const workplace = use(WorkplaceContext);
  if (!workplace) throw new Error('This screen needs someone signed in to a store');
  return workplace;
}

export const useCan = (permission: Permission): boolean => can(useWorkplace().role, permission);

/** Writes an instant as the company's clocks show it. */
export function useDateTime(): (instant: string) => string {
  const { timeZone } = useWorkplace().company;
  return (instant) => formatDateTime(instant, timeZone);
}

export const useOnline = (): boolean =>
  useStore(till.account.connection.state, (state) => state.online);

/** Why the till is offline, when the server itself has said. */
export const useOutage = () => useStore(till.account.connection.state, (state) => state.outage);

/** The company's day, by the server's clock. */
export const useToday = (): string => dayOf(till.now(), useWorkplace().company.timeZone);
