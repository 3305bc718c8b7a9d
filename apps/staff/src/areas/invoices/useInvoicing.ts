import { api, buyerLink, type Api, type ReplyOf } from '@phone-retail/core';
import { useEffect } from 'react';
import { useAccount, useApi, useSavedWork, useWorkplace } from '@/data';

type Invoicing = ReplyOf<Api['getInvoicing']>;

const LAST_KNOWN = { name: 'invoicing-v1', initial: null as Invoicing | null };

/** The company's invoicing, kept on the device so that a receipt printed offline has its link. */
export function useInvoicing(): Invoicing | null {
  const { data } = useApi(api.getInvoicing, {});
  const { value, update } = useSavedWork(LAST_KNOWN);
  useEffect(() => {
    if (data) void update(() => data);
  }, [data, update]);
  return data ?? value;
}

/** Where the buyer asks for this order's invoice, if the company offers that. */
export function useBuyerLink(orderId: string): string | null {
  const invoicing = useInvoicing();
  const { serverUrl } = useAccount();
  const { company } = useWorkplace();
  return invoicing?.buyerLinks
    ? buyerLink(invoicing.publicUrl ?? serverUrl, company.code, orderId)
    : null;
}
