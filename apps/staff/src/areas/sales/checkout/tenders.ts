import { DEAL_OF_TENDER, type Order, type TenderMethod } from '@phone-retail/core';
import type { ComponentType } from 'react';
import { CarrierReminder, CarrierTender } from '@/areas/carriers';
import { useDeals, type TenderProps } from '@/areas/deals';
import { DepositReminder, DepositTender } from '@/areas/deposits';
import { SubsidyTender } from '@/areas/subsidies';
import { TradeInTender } from '@/areas/trade-ins';
import { AccountTender } from '@/areas/wholesale';

export interface OfferedTender {
  method: TenderMethod;
  Sheet: ComponentType<TenderProps>;
  /** Stands above the ways to pay, for what the cashier must not overlook. */
  Reminder?: ComponentType<{ order: Order; onOpen: () => void }>;
}

const TENDERS: OfferedTender[] = [
  { method: 'subsidy', Sheet: SubsidyTender },
  { method: 'trade_in', Sheet: TradeInTender },
  { method: 'deposit', Sheet: DepositTender, Reminder: DepositReminder },
  { method: 'carrier', Sheet: CarrierTender, Reminder: CarrierReminder },
  { method: 'account', Sheet: AccountTender },
];

export function useTenders(): OfferedTender[] {
  const deals = useDeals();
  return TENDERS.filter(({ method }) => deals.includes(DEAL_OF_TENDER[method]));
}
