import { NEW_TICKET, reduceTicket, type Ticket, type TicketEvent } from '@phone-retail/core';
import { createContext, use, useMemo } from 'react';
import { useSavedWork, type SavedWork } from '@/data';

const TICKET: SavedWork<Ticket> = { name: 'ticket-1', initial: NEW_TICKET };

export interface TicketHandle {
  ticket: Ticket;
  /** The ticket as it is now, for code that has waited for something since it was rendered. */
  read: () => Ticket;
  /** Takes effect at once. The promise says whether the new state has reached the disk. */
  dispatch: (event: TicketEvent) => Promise<boolean>;
}

/** Null while the saved ticket is being read. */
export function useSavedTicket(): TicketHandle | null {
  const { value: ticket, read, update } = useSavedWork(TICKET);
  const actions = useMemo(
    () => ({ read, dispatch: (event: TicketEvent) => update((now) => reduceTicket(now, event)) }),
    [read, update],
  );
  return useMemo(() => ticket && { ticket, ...actions }, [ticket, actions]);
}

export const TicketContext = createContext<TicketHandle | null>(null);

export function useTicket(): TicketHandle {
  const handle = use(TicketContext);
  if (!handle) throw new Error('This belongs inside the Sell screen');
  return handle;
}
