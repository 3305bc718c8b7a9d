import { DEAL_OF_TENDER, type TenderMethod } from '@phone-retail/core';
import type { ComponentType } from 'react';
import { useDeals, type TenderProps } from '@/areas/deals';

export interface OfferedTender {
  method: TenderMethod;
  Sheet: ComponentType<TenderProps>;
}

const TENDERS: OfferedTender[] = [];

export function useTenders(): OfferedTender[] {
  const deals = useDeals();
  return TENDERS.filter(({ method }) => deals.includes(DEAL_OF_TENDER[method]));
}
